/** A selection is a set of item ids, in the order they were selected. */

export type Selection = ReadonlySet<string>;

/** Ids that are already selected keep their index. */
export function setSelected(
  selection: Selection,
  itemIds: readonly string[],
  isSelected: boolean,
): Selection {
  const nextSelection = new Set(selection);
  for (const id of itemIds) {
    if (isSelected) nextSelection.add(id);
    else nextSelection.delete(id);
  }
  return nextSelection;
}

/**
 * Selects `resultIds` from `startIndex` to `endIndex` inclusive, in that
 * direction. A range that starts on a selected item deselects.
 */
export function toggleRange(
  selection: Selection,
  resultIds: readonly string[],
  startIndex: number,
  endIndex: number,
): Selection {
  const rangeIds =
    startIndex <= endIndex
      ? resultIds.slice(startIndex, endIndex + 1)
      : resultIds.slice(endIndex, startIndex + 1).reverse();
  const [firstId] = rangeIds;
  if (firstId === undefined) return selection;
  return setSelected(selection, rangeIds, !selection.has(firstId));
}
