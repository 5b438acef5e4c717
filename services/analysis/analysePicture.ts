import type {RgbaImage} from '@/services/capabilities/media';

import {detectDrawing} from './drawings';
import {findMainColours} from './mainColours';

/** The long edge, in pixels, of the image that `analysePicture` expects. */
export const ANALYSIS_EDGE = 400;

export function analysePicture(image: RgbaImage) {
  return {colours: findMainColours(image), isDrawing: detectDrawing(image)};
}
