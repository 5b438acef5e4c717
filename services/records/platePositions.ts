/** A Board's order as a number for each plate, which can be merged by plate. */

import sortBy from 'lodash/sortBy';

import type {Board} from './records';

export function sortPlateIds({itemIds, platePositions}: Board): string[] {
  return sortBy(itemIds, [id => platePositions[id], id => id]);
}

/** Positions under which `itemIds` is in order. Appending moves no other plate. */
export function assignPlatePositions(
  itemIds: string[],
  platePositions: Board['platePositions'],
): Board['platePositions'] {
  const positions = {...platePositions};
  const lastPosition = Math.max(0, ...Object.values(platePositions));
  let nextPosition = lastPosition;
  const values = itemIds.map(id => (positions[id] ??= nextPosition += 1));
  const isInOrder = values.every(
    (value, index) => value > (values[index - 1] ?? 0),
  );
  if (isInOrder) return positions;

  // Within the old range, so that a plate appended on another device stays last.
  itemIds.forEach((id, index) => {
    positions[id] = ((index + 1) * lastPosition) / itemIds.length;
  });
  return positions;
}
