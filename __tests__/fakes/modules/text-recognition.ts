import {Platform} from 'react-native';

import {readPrintedLines} from '../printedText';

const visionText = {recognizeLines: readPrintedLines};

export default Platform.OS === 'ios' ? visionText : null;
