import MlKitText from '@react-native-ml-kit/text-recognition';

import VisionText from '@/modules/text-recognition';
import type {Point} from '@/services/capabilities/capture';
import type {OcrCapabilities, TextLine} from '@/services/capabilities/ocr';

const ORIGIN = {x: 0, y: 0};

/** `cornerPoints` run clockwise from the text's own top left. */
type NativeLine = {text: string; cornerPoints?: readonly Point[]};

const getDistance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

/** The upright bounding box of a tilted line would overstate its type size. */
function toTextLine({text, cornerPoints = []}: NativeLine): TextLine {
  const [topLeft = ORIGIN, topRight = ORIGIN, bottomRight = ORIGIN] =
    cornerPoints;
  const width = getDistance(topLeft, topRight);
  const height = getDistance(topRight, bottomRight);
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  return {text, box: {...topLeft, width, height}, angle};
}

/** Each platform links exactly one recogniser: Vision on iOS, else ML Kit. */
async function recognizeLines(uri: string): Promise<NativeLine[]> {
  if (VisionText) return VisionText.recognizeLines(uri);
  const {blocks} = await MlKitText.recognize(uri);
  return blocks.flatMap(block => block.lines);
}

export const ocrCapabilities: OcrCapabilities = {
  recognizeText: async uri => (await recognizeLines(uri)).map(toTextLine),
};
