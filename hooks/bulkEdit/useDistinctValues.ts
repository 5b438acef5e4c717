import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {
  listDistinctValues,
  type SummaryField,
} from '@/services/editing/selectionSummary';

/** The values of `field` in a selection. Empty while loading. */
export function useDistinctValues<Field extends SummaryField>(
  itemIds: string[],
  field: Field,
) {
  return (
    useSnapshotQuery(archive => listDistinctValues(archive, itemIds, field)) ??
    []
  );
}
