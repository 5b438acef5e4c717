/** Turns items into plates, and plates into pictures on a page. */

import {
  BOARD_COLORS,
  MAX_BOARD_ITEMS,
  MIN_SHARP_PPI,
  POINTS_PER_INCH,
} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';
import type {Item} from '@/services/records/records';

import {getBoardFormat} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {listCaptionParts} from '../text/captionParts';
import {CENTRED, getArea} from './block';
import type {BoardPage, PlacedRule, Plate} from './page';

const PANORAMA_ASPECT = 2;
/** For an item whose size has not been read yet. */
const DEFAULT_ASPECT = 4 / 3;

export function createPlates(
  board: BoardDesign,
  items: Item[],
  drawingIds: string[] = [],
): Plate[] {
  const {kind, ppi} = getBoardFormat(board);
  const sharpScale = Math.min(ppi, MIN_SHARP_PPI) / POINTS_PER_INCH;
  const captionOptions = {...board, showTags: kind === 'paged'};

  return items.slice(0, MAX_BOARD_ITEMS).map((item, index) => {
    const hasSize = item.width > 0 && item.height > 0;
    const aspect = hasSize ? item.width / item.height : DEFAULT_ASPECT;
    const isGraphic =
      item.type === null
        ? drawingIds.includes(item.id)
        : item.type === 'graphic';
    const isWhole =
      isGraphic ||
      Math.max(aspect, 1 / aspect) > PANORAMA_ASPECT ||
      board.wholeIds.includes(item.id);
    return {
      number: index + 1,
      item,
      caption: listCaptionParts(item, captionOptions),
      note: (board.showNotes && item.note) || '',
      aspect,
      sharpArea: hasSize ? getArea(item) / sharpScale ** 2 : Infinity,
      isLarge: board.largeIds.includes(item.id),
      isGraphic,
      isCroppable: board.cropToFill && !isWhole,
      cropPosition: board.cropPositions[item.id] ?? CENTRED,
    };
  });
}

export function keepWhole(plate: Plate): Plate {
  return {...plate, isCroppable: false};
}

/** Outside `frame`, so that a painter can draw the picture before or after it. */
function outlineFrame(frame: Rect, thickness: number): PlacedRule[] {
  const [x, y] = [frame.x - thickness, frame.y - thickness];
  const width = frame.width + 2 * thickness;
  const height = frame.height + 2 * thickness;
  return [
    {x, y, width, height: thickness},
    {x, y: y + height - thickness, width, height: thickness},
    {x, y, width: thickness, height},
    {x: x + width - thickness, y, width: thickness, height},
  ].map(edge => ({frame: edge, color: BOARD_COLORS.outline}));
}

/** Fills `frame` with the plate's crop. A Graphic also gets an outline. */
export function placePicture(
  plate: Plate,
  frame: Rect,
  hairline: number,
): Partial<BoardPage> {
  const cropFactor = frame.width / frame.height / plate.aspect;
  const width = Math.min(1, cropFactor);
  const height = Math.min(1, 1 / cropFactor);
  const {x, y} = plate.cropPosition;
  const crop = {x: (1 - width) * x, y: (1 - height) * y, width, height};
  return {
    pictures: [{plate, frame, crop}],
    rules: plate.isGraphic ? outlineFrame(frame, hairline) : [],
  };
}
