import {Platform} from 'react-native';

import {readPrintedLines} from '../printedText';

const visionText = {
  recognizeLines: async (uri: string) =>
    (await readPrintedLines(uri)).map(({text, box}) => ({text, ...box})),
};

export default Platform.OS === 'ios' ? visionText : null;
