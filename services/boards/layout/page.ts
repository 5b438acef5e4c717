/** What the layout gives the painters. Lengths are in the format's unit. */

import type {BoardFontWeight, BoardFormat} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';
import type {Item} from '@/services/records/records';

export type Plate = {
  /** Counted from 1. */
  number: number;
  /** Without the fields that the Board must not print. */
  item: Item;
  /** Width divided by height. */
  aspect: number;
  isCroppable: boolean;
};

export type PlacedPicture = {
  plate: Plate;
  frame: Rect;
  /** The part of the picture that shows, in fractions of its size. */
  crop: Rect;
};

export type TextSpan = {text: string; weight: BoardFontWeight};

/** One line, flush left and centred vertically in its frame. */
export type PlacedText = {frame: Rect; fontSize: number; spans: TextSpan[]};

/** A filled rectangle, painted over the pictures. */
export type PlacedRule = {frame: Rect; color: string};

export type BoardPage = {
  pictures: PlacedPicture[];
  texts: PlacedText[];
  rules: PlacedRule[];
  /** The frames of the app mark's arch. */
  marks: Rect[];
};

export type BoardLayout = {format: BoardFormat; pages: BoardPage[]};

export function mergePageParts(parts: Partial<BoardPage>[]): BoardPage {
  return {
    pictures: parts.flatMap(part => part.pictures ?? []),
    texts: parts
      .flatMap(part => part.texts ?? [])
      .filter(({spans}) => spans.some(span => span.text !== '')),
    rules: parts.flatMap(part => part.rules ?? []),
    marks: parts.flatMap(part => part.marks ?? []),
  };
}

export function listPictures({pages}: BoardLayout): PlacedPicture[] {
  return pages.flatMap(page => page.pictures);
}

/** Pages with an even `pageNumber` are left-hand pages. */
export function getPictureArea(format: BoardFormat, pageNumber = 1): Rect {
  const {size, margins, footerHeight} = format;
  return {
    x: pageNumber % 2 === 0 ? margins.right : margins.left,
    y: margins.top,
    width: size.width - margins.left - margins.right,
    height: size.height - margins.top - margins.bottom - footerHeight,
  };
}
