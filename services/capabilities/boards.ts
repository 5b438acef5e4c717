import type {View} from 'react-native';

import type {BoardFontWeight} from '@/constants/boardFormats';

import type {ImageFile, Size} from './media';

/** Inter's TrueType files, in base64. */
export type PrintFonts = Record<BoardFontWeight, string>;

export type Printer = {
  readFonts(): Promise<PrintFonts>;
  /**
   * Prints self-contained HTML without margins and returns the URI of a PDF in
   * the cache directory. `pageSize` is in whole points. Never settles if the
   * system kills the web process, so the caller sets a timeout.
   */
  printToPdf(html: string, pageSize: Size): Promise<string>;
};

export type BoardCapabilities = {
  printer: Printer;
  /**
   * Saves a mounted view as a JPEG of exactly `pixelSize`. The view must be
   * laid out at `pixelSize` divided by the screen's pixel ratio.
   */
  captureView: (view: View, pixelSize: Size) => Promise<ImageFile>;
};
