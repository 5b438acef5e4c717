/** What the composer says about a Board before it is exported. */

import groupBy from 'lodash/groupBy';

import {
  MAX_BOARD_ITEMS,
  MIN_SHARP_PPI,
  POINTS_PER_INCH,
} from '@/constants/boardFormats';
import {formatCount} from '@/utils/format';

import {getArea} from './layout/block';
import {
  listPictures,
  type BoardLayout,
  type PlacedPicture,
  type Plate,
} from './layout/page';

const MIN_KEPT_FRACTION = 0.75;

/** "3", "3, 5 and 8" */
function joinWithAnd(values: (string | number)[]): string {
  return [values.slice(0, -1).join(', '), values.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** "Plate 3", "Plates 3, 5 and 8" */
export function formatPlateNumbers(plates: Plate[]): string {
  const noun = plates.length === 1 ? 'Plate' : 'Plates';
  return `${noun} ${joinWithAnd(plates.map(plate => plate.number))}`;
}

function namePlates(plates: Plate[], layout: BoardLayout): string {
  const isEveryPlate =
    plates.length > 1 && plates.length === listPictures(layout).length;
  return isEveryPlate ? 'All plates' : formatPlateNumbers(plates);
}

function filterPlates(
  layout: BoardLayout,
  matches: (picture: PlacedPicture) => boolean,
) {
  return listPictures(layout)
    .filter(matches)
    .map(({plate}) => plate);
}

/** The plates that lose over a quarter of their picture. */
export function listCroppedPlates(layout: BoardLayout): Plate[] {
  return filterPlates(layout, ({crop}) => getArea(crop) < MIN_KEPT_FRACTION);
}

function describeCrops(layout: BoardLayout): string | null {
  const plates = listCroppedPlates(layout);
  if (plates.length === 0) return null;
  return `${namePlates(plates, layout)} will be cropped by over a quarter. Tap a plate to move its crop or show it whole.`;
}

function getSourcePpi({plate, frame, crop}: PlacedPicture): number {
  return (plate.item.width * crop.width * POINTS_PER_INCH) / frame.width;
}

function describeLowResolution(layout: BoardLayout): string | null {
  const plates = filterPlates(
    layout,
    picture => getSourcePpi(picture) < MIN_SHARP_PPI,
  );
  if (layout.format.kind === 'feed' || plates.length === 0) return null;
  return `${namePlates(plates, layout)} will print at under ${MIN_SHARP_PPI} ppi and may look soft up close.`;
}

/** "Left out for lack of room: the year and place of plates 2 and 3; the subtitle." */
function describeOmissions(layout: BoardLayout): string | null {
  const omissions = layout.pages.flatMap(page => page.omissions);
  if (omissions.length === 0) return null;

  const subjects = Object.entries(groupBy(omissions, 'name')).map(
    ([name, group]) => {
      const plates = group.flatMap(({plate}) => plate ?? []);
      const owner =
        plates.length > 0
          ? ` of ${namePlates(plates, layout).toLowerCase()}`
          : '';
      return {name, owner};
    },
  );
  const clauses = Object.entries(groupBy(subjects, 'owner')).map(
    ([owner, group]) =>
      `the ${joinWithAnd(group.map(({name}) => name))}${owner}`,
  );
  return `Left out for lack of room: ${clauses.join('; ')}. Use fewer photos or shorter text.`;
}

/** Restoring deleted items can take a Board that was refilled past its limit. */
function describeOverflow(itemCount: number): string | null {
  const excessCount = itemCount - MAX_BOARD_ITEMS;
  if (excessCount <= 0) return null;
  return `Only the first ${MAX_BOARD_ITEMS} photos fit on a Board. Remove ${formatCount(excessCount, 'photo')}.`;
}

export function listBoardNotices(
  layout: BoardLayout,
  itemCount: number,
): string[] {
  return [
    describeOverflow(itemCount),
    describeOmissions(layout),
    describeCrops(layout),
    describeLowResolution(layout),
  ].filter(notice => notice !== null);
}
