import type {Rect} from './media';

/** `box` is in pixels of the image, from its top left corner. */
export type TextLine = {text: string; box: Rect};

export type ReadingCapabilities = {
  /** Reads an upright JPEG on the device. Lines come in any order. */
  recognizeText: (uri: string) => Promise<TextLine[]>;
};
