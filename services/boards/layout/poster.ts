import type {BoardDesign} from '../boardDesign';
import {getBoardFormat} from '../boardDescription';
import {arrangePlates, measureCoverage} from './arrangePlates';
import type {BlockSpace} from './block';
import {
  fitCaptionLines,
  getCaptionWidth,
  placeNumberedCaption,
} from './captions';
import {placePosterFooter} from './footers';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {placePicture} from './plates';

/** The gain in coverage from which landscape counts as cropping clearly less. */
const MIN_LANDSCAPE_GAIN = 0.1;

function getBlockSpace(board: BoardDesign): BlockSpace {
  const format = getBoardFormat(board);
  const {gutter, captionBand} = format;
  return {area: getPictureArea(format), gutter, captionBand};
}

export function isLandscapeBetter(
  board: BoardDesign,
  plates: Plate[],
): boolean {
  const getCoverage = (landscape: boolean) =>
    measureCoverage(plates, getBlockSpace({...board, landscape}));
  return getCoverage(true) - getCoverage(false) >= MIN_LANDSCAPE_GAIN;
}

export function layOutPoster(board: BoardDesign, plates: Plate[]): BoardPage[] {
  const {captionSize, hairline} = getBoardFormat(board);
  const plateParts = arrangePlates(plates, getBlockSpace(board)).map(
    ({plate, frame}) => {
      const captionWidth = getCaptionWidth(frame, captionSize);
      const lines = board.showCaptions
        ? fitCaptionLines(plate.item, captionSize, captionWidth)
        : [];
      return {
        ...placePicture(plate, frame, hairline),
        texts: placeNumberedCaption(plate, frame, lines, captionSize),
      };
    },
  );
  return [mergePageParts([...plateParts, placePosterFooter(board, plates)])];
}
