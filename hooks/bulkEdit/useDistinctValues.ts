import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {listDistinctValues} from '@/services/archive/itemColumns';
import type {Item} from '@/services/records/records';

/** The values of `field` in a selection. Empty while loading. */
export function useDistinctValues<Field extends keyof Item>(
  itemIds: string[],
  field: Field,
): Item[Field][] {
  return (
    useSnapshotQuery(archive => listDistinctValues(archive, itemIds, field)) ??
    []
  );
}
