import MlKitText from '@react-native-ml-kit/text-recognition';

import VisionText from '@/modules/text-recognition';
import type {
  ReadingCapabilities,
  TextLine,
} from '@/services/capabilities/reading';

const UNKNOWN_FRAME = {left: 0, top: 0, width: 0, height: 0};

async function recognizeWithMlKit(uri: string): Promise<TextLine[]> {
  const {blocks} = await MlKitText.recognize(uri);
  return blocks
    .flatMap(block => block.lines)
    .map(({text, frame: {left, top, width, height} = UNKNOWN_FRAME}) => ({
      text,
      box: {x: left, y: top, width, height},
    }));
}

export const readingCapabilities: ReadingCapabilities = {
  // Each platform links exactly one recogniser: Vision on iOS, else ML Kit.
  async recognizeText(uri) {
    if (!VisionText) return recognizeWithMlKit(uri);
    const lines = await VisionText.recognizeLines(uri);
    return lines.map(({text, ...box}) => ({text, box}));
  },
};
