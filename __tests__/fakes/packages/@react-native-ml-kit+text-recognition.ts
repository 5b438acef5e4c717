import {Platform} from 'react-native';

import {readPrintedLines} from '../printedText';

async function recognize(uri: string) {
  if (Platform.OS === 'ios') throw new Error('ML Kit is not linked on iOS');
  const blocks = (await readPrintedLines(uri)).map(line => ({
    ...line,
    lines: [{...line, elements: []}],
  }));
  return {text: blocks.map(block => block.text).join('\n'), blocks};
}

export default {recognize};
