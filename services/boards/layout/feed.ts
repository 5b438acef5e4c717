import {formatCaption} from '@/services/records/caption';

import {getBoardFormat} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {arrangePlates, type FramedPlate} from './arrangePlates';
import {fitInlineCaption} from './captions';
import {placeFeedFooter} from './footers';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {placePicture} from './plates';
import {placeSpans} from './textLines';

const MIN_CAPTION_WIDTH_EM = 6;
const CAPTION_BASELINE_EM = 1.3;
/** With only the gutter between them, two captions would read as one. */
const CAPTION_END_GAP_EM = 0.5;

type FeedPlates = {framed: FramedPlate[]; captioned: FramedPlate[]};

function needsCaption(board: BoardDesign, {item}: Plate): boolean {
  return board.showCaptions && Boolean(item.title || formatCaption(item));
}

function arrangeFeedPlates(board: BoardDesign, plates: Plate[]): FeedPlates {
  const format = getBoardFormat(board);
  const {gutter, captionBand, captionSize} = format;
  const space = {area: getPictureArea(format), gutter, captionBand};
  const neededCount = plates.filter(plate => needsCaption(board, plate)).length;

  if (neededCount > 0) {
    const framed = arrangePlates(plates, space);
    const captioned = framed.filter(
      ({plate, frame}) =>
        needsCaption(board, plate) &&
        frame.width >= MIN_CAPTION_WIDTH_EM * captionSize,
    );
    if (captioned.length > neededCount / 2) return {framed, captioned};
  }
  // Caption bands that would be mostly empty go to the pictures instead.
  const framed = arrangePlates(plates, {...space, captionBand: 0});
  return {framed, captioned: []};
}

/** The plates of a feed image that are too narrow for their captions. */
export function listUncaptionedPlates(
  board: BoardDesign,
  plates: Plate[],
): Plate[] {
  const {captioned} = arrangeFeedPlates(board, plates);
  return plates.filter(
    plate =>
      needsCaption(board, plate) &&
      !captioned.some(other => other.plate === plate),
  );
}

function placeCaption({plate, frame}: FramedPlate, fontSize: number) {
  const width = frame.width - CAPTION_END_GAP_EM * fontSize;
  const baseline = frame.y + frame.height + CAPTION_BASELINE_EM * fontSize;
  const spans = fitInlineCaption(plate.item, fontSize, width);
  return placeSpans(spans, fontSize, {x: frame.x, baseline, width});
}

export function layOutFeed(board: BoardDesign, plates: Plate[]): BoardPage[] {
  const {captionSize, hairline} = getBoardFormat(board);
  const {framed, captioned} = arrangeFeedPlates(board, plates);
  const pictureParts = framed.map(({plate, frame}) =>
    placePicture(plate, frame, hairline),
  );
  const texts = captioned.map(plate => placeCaption(plate, captionSize));
  return [mergePageParts([...pictureParts, {texts}, placeFeedFooter(board)])];
}
