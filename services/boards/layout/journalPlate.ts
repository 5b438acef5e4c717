/** One plate of the journal, with its caption and note, inside a slot. */

import clamp from 'lodash/clamp';

import {BOARD_FORMATS} from '@/constants/boardFormats';
import {getTermLabel} from '@/constants/vocabulary';
import type {Rect} from '@/services/capabilities/media';
import type {Item} from '@/services/records/records';

import type {BoardDesign} from '../boardDesign';
import {wrapText} from '../text/fitText';
import type {Font} from '../text/measureText';
import {
  fitCaptionLines,
  getCaptionWidth,
  placeNumberedCaption,
} from './captions';
import type {BoardPage, Plate, TextSpan} from './page';
import {MAX_CROP_FACTOR, placePicture} from './plates';
import {LINE_HEIGHT_EM} from './textLines';

const {captionBand, captionSize, hairline} = BOARD_FORMATS.a4journal;
const FONT: Font = {weight: 'regular', size: captionSize};
const LINE_HEIGHT = LINE_HEIGHT_EM * captionSize;

/** The caption band holds this many lines. Further lines shrink the picture. */
const BAND_LINE_COUNT = 4;
const MAX_TAG_LINE_COUNT = 2;
/** Longer lines are hard to read. */
const MAX_NOTE_WIDTH = 44 * captionSize;
/** A note takes at most this fraction of its slot's height. */
const MAX_NOTE_FRACTION = 0.55;

/** "Brick, Timber · Rhythm, Threshold" */
function formatTags({tags}: Item): string {
  return ['material', 'concept']
    .map(facet =>
      tags
        .filter(tag => tag.facet === facet)
        .map(tag => getTermLabel(tag.value))
        .join(', '),
    )
    .filter(Boolean)
    .join(' · ');
}

function wrapLines(text: string, width: number, maxCount: number): TextSpan[] {
  return wrapText(text, FONT, width, maxCount).map(line => ({
    // A line break separates the parts, so a dot beside it would be stray.
    text: line.replace(/^· | ·$/g, ''),
    weight: FONT.weight,
  }));
}

/** The lines under a picture in `frame`, in a slot `slotHeight` high. */
function listJournalLines(
  board: BoardDesign,
  {item}: Plate,
  frame: Rect,
  slotHeight: number,
): TextSpan[] {
  const width = getCaptionWidth(frame, captionSize);
  const captionLines = board.showCaptions
    ? [
        ...fitCaptionLines(item, captionSize, width),
        ...wrapLines(formatTags(item), width, MAX_TAG_LINE_COUNT),
      ]
    : [];
  const noteLines = wrapLines(
    item.note ?? '',
    Math.min(width, MAX_NOTE_WIDTH),
    Math.floor((MAX_NOTE_FRACTION * slotHeight) / LINE_HEIGHT),
  );
  return captionLines.length > 0 && noteLines.length > 0
    ? [...captionLines, {text: '', weight: FONT.weight}, ...noteLines]
    : [...captionLines, ...noteLines];
}

function getCaptionHeight(lineCount: number): number {
  return captionBand + Math.max(0, lineCount - BAND_LINE_COUNT) * LINE_HEIGHT;
}

/** The height under `plate` when its picture is as wide as `slot`. */
export function measureCaptionHeight(
  board: BoardDesign,
  plate: Plate,
  slot: Rect,
): number {
  return getCaptionHeight(
    listJournalLines(board, plate, slot, slot.height).length,
  );
}

/** The largest frame at the top left of `slot` above `lineCount` lines. */
function fitFrame(plate: Plate, slot: Rect, lineCount: number): Rect {
  const maxHeight = slot.height - getCaptionHeight(lineCount);
  const cropFactor = plate.isCroppable ? MAX_CROP_FACTOR : 1;
  const aspect = clamp(
    slot.width / maxHeight,
    plate.aspect / cropFactor,
    plate.aspect * cropFactor,
  );
  const width = Math.min(slot.width, maxHeight * aspect);
  return {x: slot.x, y: slot.y, width, height: width / aspect};
}

export function placeJournalPlate(
  board: BoardDesign,
  plate: Plate,
  slot: Rect,
  lineCount = BAND_LINE_COUNT,
): Partial<BoardPage> {
  const frame = fitFrame(plate, slot, lineCount);
  const lines = listJournalLines(board, plate, frame, slot.height);
  // A smaller picture has a narrower caption, which may need more lines again.
  if (lines.length > lineCount) {
    return placeJournalPlate(board, plate, slot, lines.length);
  }
  return {
    ...placePicture(plate, frame, hairline),
    texts: placeNumberedCaption(plate, frame, lines, captionSize),
  };
}
