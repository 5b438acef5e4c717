import type {Item} from '@/services/records/records';

import {getBoardFormat} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {measureCoverage} from './arrangePlates';
import {placeCaptionedPlates} from './captions';
import {placePosterFooter} from './footers';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {createPlates} from './plates';

/** The gain in coverage from which landscape counts as cropping clearly less. */
const MIN_LANDSCAPE_GAIN = 0.1;
/** More plates than this cover an upright page too well for that gain. */
const MAX_TURNED_COUNT = 24;

export function isLandscapeBetter(board: BoardDesign, items: Item[]): boolean {
  if (items.length === 0 || items.length > MAX_TURNED_COUNT) return false;
  const plates = createPlates(board, items);
  function measureTurned(landscape: boolean) {
    const format = getBoardFormat({...board, landscape});
    const {gutter, captionBand} = format;
    return measureCoverage(plates, {
      area: getPictureArea(format),
      gutter,
      captionBand,
    });
  }
  return measureTurned(true) - measureTurned(false) >= MIN_LANDSCAPE_GAIN;
}

export function layOutPoster(board: BoardDesign, plates: Plate[]): BoardPage[] {
  const format = getBoardFormat(board);
  const page = mergePageParts([
    placeCaptionedPlates(plates, format, getPictureArea(format)),
    placePosterFooter(board, plates),
  ]);
  return [page];
}
