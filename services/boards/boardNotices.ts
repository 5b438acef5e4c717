/** What the composer says about a Board before it is exported. */

import {MAX_BOARD_ITEMS, POINTS_PER_INCH} from '@/constants/boardFormats';
import {formatCount} from '@/utils/format';

import type {BoardContent} from './boardContent';
import {listUncaptionedPlates} from './layout/feed';
import {
  listPictures,
  type BoardLayout,
  type PlacedPicture,
  type Plate,
} from './layout/page';

const MIN_SHARP_PPI = 150;

/** "Plate 3", "Plates 3, 5 and 8" */
export function formatPlateNumbers(plates: Plate[]): string {
  const numbers = plates.map(plate => plate.number);
  const last = numbers.pop();
  return numbers.length === 0
    ? `Plate ${last}`
    : `Plates ${numbers.join(', ')} and ${last}`;
}

function getSourcePpi({plate, frame, crop}: PlacedPicture): number {
  return (plate.item.width * crop.width * POINTS_PER_INCH) / frame.width;
}

function describeLowResolution(layout: BoardLayout): string | null {
  const plates = listPictures(layout)
    .filter(picture => getSourcePpi(picture) < MIN_SHARP_PPI)
    .map(({plate}) => plate);
  if (plates.length === 0) return null;
  return `${formatPlateNumbers(plates)} will print at under ${MIN_SHARP_PPI} ppi and may look soft up close.`;
}

function describeMissingCaptions(
  {board}: BoardContent,
  layout: BoardLayout,
): string | null {
  const plates = listPictures(layout).map(({plate}) => plate);
  const uncaptioned = listUncaptionedPlates(board, plates);
  if (uncaptioned.length === 0) return null;
  const subject =
    uncaptioned.length > plates.length / 2
      ? 'The plates'
      : formatPlateNumbers(uncaptioned);
  return `${subject} will have no caption: too narrow at this size. Fewer photos make wider plates.`;
}

/** Restoring deleted items can take a Board that was refilled past its limit. */
function describeOverflow({items}: BoardContent): string | null {
  const excessCount = items.length - MAX_BOARD_ITEMS;
  if (excessCount <= 0) return null;
  return `Only the first ${MAX_BOARD_ITEMS} photos fit on a Board. Remove ${formatCount(excessCount, 'photo')}.`;
}

export function listBoardNotices(
  content: BoardContent,
  layout: BoardLayout,
): string[] {
  return [
    describeOverflow(content),
    layout.format.kind === 'feed'
      ? describeMissingCaptions(content, layout)
      : describeLowResolution(layout),
  ].filter(notice => notice !== null);
}
