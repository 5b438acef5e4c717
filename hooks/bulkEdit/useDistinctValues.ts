import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {listDistinctFields} from '@/services/archive/itemColumns';
import type {Item} from '@/services/records/records';

/** The values of `field` in a selection. Empty while loading. */
export function useDistinctValues<Field extends keyof Item>(
  itemIds: string[],
  field: Field,
): Item[Field][] {
  const rows = useSnapshotQuery(archive =>
    listDistinctFields(archive, itemIds, [field]),
  );
  return rows?.map(row => row[field]) ?? [];
}
