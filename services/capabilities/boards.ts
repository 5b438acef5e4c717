import type {View} from 'react-native';

import type {BoardFontWeight} from '@/constants/boardFormats';

import type {ImageFile, Size} from './media';

/** Inter's TrueType files, in base64. */
export type PrintFonts = Record<BoardFontWeight, string>;

/** Android's WebView drops a document of over 20 MiB in base64, and prints a blank page. */
const MAX_PRINT_HTML_BYTES = 15_000_000;

/** `html` is ASCII, so its length is its size. */
export function assertPrintable(html: string): void {
  if (html.length < MAX_PRINT_HTML_BYTES) return;
  throw new RangeError(
    `html has ${html.length} bytes, and the limit is ${MAX_PRINT_HTML_BYTES}`,
  );
}

export type Printer = {
  readFonts(): Promise<PrintFonts>;
  /**
   * Prints self-contained HTML without margins and returns the URI of a PDF in
   * the cache directory. `pageSize` is in whole points. Never settles if the
   * system kills the web process, so the caller sets a timeout. Rejects `html`
   * that fails `assertPrintable`.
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
