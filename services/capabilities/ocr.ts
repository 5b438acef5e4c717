import type {Rect} from './media';

/**
 * `box` has the line's own top left corner, length and height, in pixels from
 * the image's top left. It is turned about that corner by `angle`, in clockwise
 * radians.
 */
export type TextLine = {text: string; box: Rect; angle: number};

export type OcrCapabilities = {
  /** Reads an upright JPEG on the device. Lines come in any order. */
  recognizeText: (uri: string) => Promise<TextLine[]>;
};
