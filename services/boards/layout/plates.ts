/** Turns items into plates, and plates into pictures on a page. */

import {BOARD_COLORS, MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';
import type {Item} from '@/services/records/records';

import type {BoardDesign} from '../boardDesign';
import type {BoardPage, PlacedRule, Plate} from './page';

/** A crop changes an aspect by at most this factor, so it keeps half. */
export const MAX_CROP_FACTOR = 2;

const PANORAMA_ASPECT = 2;
/** For an item whose size has not been read yet. */
const DEFAULT_ASPECT = 4 / 3;

export function createPlates(board: BoardDesign, items: Item[]): Plate[] {
  return items.slice(0, MAX_BOARD_ITEMS).map((item, index) => {
    const hasSize = item.width > 0 && item.height > 0;
    const aspect = hasSize ? item.width / item.height : DEFAULT_ASPECT;
    const isPanorama = Math.max(aspect, 1 / aspect) > PANORAMA_ASPECT;
    return {
      number: index + 1,
      item: {
        ...item,
        placeName: board.showPlaces ? item.placeName : null,
        note: board.showNotes ? item.note : null,
      },
      aspect,
      isCroppable: board.cropToFill && item.type !== 'graphic' && !isPanorama,
    };
  });
}

function outlineFrame(frame: Rect, thickness: number): PlacedRule[] {
  const {x, y, width, height} = frame;
  return [
    {x, y, width, height: thickness},
    {x, y: y + height - thickness, width, height: thickness},
    {x, y, width: thickness, height},
    {x: x + width - thickness, y, width: thickness, height},
  ].map(edge => ({frame: edge, color: BOARD_COLORS.outline}));
}

/** Fills `frame` with a centred crop. A Graphic also gets an outline. */
export function placePicture(
  plate: Plate,
  frame: Rect,
  hairline: number,
): Partial<BoardPage> {
  const cropFactor = frame.width / frame.height / plate.aspect;
  const width = Math.min(1, cropFactor);
  const height = Math.min(1, 1 / cropFactor);
  const crop = {x: (1 - width) / 2, y: (1 - height) / 2, width, height};
  return {
    pictures: [{plate, frame, crop}],
    rules: plate.item.type === 'graphic' ? outlineFrame(frame, hairline) : [],
  };
}
