/** The data source for InDesign's Data Merge. */

import {textEncode} from '@borewit/text-codec';
import {unparse} from 'papaparse';

import type {Item} from '@/services/records/records';
import {normalizeLine} from '@/utils/normalizeLine';

import {formatPlateNumber} from '../layout/captions';
import {joinCaptionGroup, listCaptionParts} from '../text/captionParts';

export type CaptionRow = {
  plateNumber: number;
  pictureName: string;
  /** As shared: without whatever the location setting withholds. */
  item: Item;
  ownCaption: string | null;
};

const PART_COLUMNS = [
  'Title',
  'Category',
  'Author',
  'Year',
  'Place',
  'Materials',
  'Concepts',
  'Credit',
  'Source',
];
const ALL_PARTS = {
  captions: {},
  showCaptions: true,
  showPlaces: true,
  showCredits: true,
  showTags: true,
};
const BYTE_ORDER_MARK = '\uFEFF';
const ZERO_WIDTH_SPACE = '\u200B';

/** The usual apostrophe would keep a formula as text too, but InDesign prints it. */
function escapeFormula(text: string): string {
  return /^[=+\-@]/.test(text) ? ZERO_WIDTH_SPACE + text : text;
}

function listFields({plateNumber, pictureName, item, ownCaption}: CaptionRow) {
  const parts = listCaptionParts(item, ALL_PARTS);
  const caption =
    normalizeLine(ownCaption ?? '') || joinCaptionGroup(parts, 'details');
  const partTexts = PART_COLUMNS.map(
    column =>
      parts.find(part => part.name === column.toLowerCase())?.text ?? '',
  );
  return [
    formatPlateNumber(plateNumber),
    pictureName,
    caption,
    ...partTexts,
  ].map(escapeFormula);
}

/** Tab-delimited UTF-16 with a byte order mark: "Unicode" to InDesign and Excel. */
export function encodeCaptionTable(rows: CaptionRow[]): Uint8Array {
  const header = ['Plate', '@Picture', 'Caption', ...PART_COLUMNS];
  const text = unparse([header, ...rows.map(listFields)], {delimiter: '\t'});
  return textEncode(BYTE_ORDER_MARK + text, 'utf-16le');
}
