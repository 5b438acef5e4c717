/** What the layout gives the painters. Lengths are in the format's unit. */

import type {BoardFormat} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';
import type {Item} from '@/services/records/records';

import type {CaptionPart} from '../text/captionParts';
import type {TextSpan} from '../text/flowPhrases';
import type {Cell} from './row';

export type Plate = Cell & {
  /** Counted from 1. */
  number: number;
  item: Item;
  /** `caption` and `note` hold only what the Board's switches let it print. */
  caption: CaptionPart[];
  note: string;
  isGraphic: boolean;
  isCroppable: boolean;
  /** How the cropped-off part is shared between the edges. 0.5 is centred. */
  cropPosition: {x: number; y: number};
};

export type PlacedPicture = {
  plate: Plate;
  frame: Rect;
  /** The part of the picture that shows, in fractions of its size. */
  crop: Rect;
};

/** One line, flush left and centred vertically in its frame. */
export type PlacedText = {frame: Rect; fontSize: number; spans: TextSpan[]};

/** A filled rectangle. */
export type PlacedRule = {frame: Rect; color: string};

/** Text that has no room on its page. `plate` is null for the Board's own. */
export type Omission = {name: string; plate: Plate | null};

export type BoardPage = {
  pictures: PlacedPicture[];
  texts: PlacedText[];
  rules: PlacedRule[];
  /** The frames of the app mark's arch. */
  marks: Rect[];
  omissions: Omission[];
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
    omissions: parts.flatMap(part => part.omissions ?? []),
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

/** The lowest edge of any of `elements`. */
export function getBottom(elements: {frame: Rect}[]): number {
  return Math.max(...elements.map(({frame}) => frame.y + frame.height));
}

export function getAreaBelow(area: Rect, y: number): Rect {
  return {...area, y, height: area.y + area.height - y};
}
