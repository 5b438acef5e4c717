import ProjectSheet from '@/components/filing/ProjectSheet';
import type {BulkFormProps} from '@/hooks/bulkEdit/useBulkActions';
import {useDistinctValues} from '@/hooks/bulkEdit/useDistinctValues';
import {
  applyProjectChanges,
  type ProjectChanges,
} from '@/services/editing/projectEdits';
import {getCoverage} from '@/services/editing/selectionSummary';

export default function BulkProjectSheet({
  itemIds,
  onApply,
  onClose,
}: BulkFormProps) {
  const projectIdLists = useDistinctValues(itemIds, 'projectIds');

  function applyChanges(changes: ProjectChanges) {
    const isRemoval = !Object.values(changes).includes(true);
    onApply(
      item => applyProjectChanges(item, changes),
      isRemoval ? 'Took out' : undefined,
    );
  }

  return (
    <ProjectSheet
      isSelected={id =>
        getCoverage(
          projectIdLists.map(ids => ids.includes(id)),
          true,
        )
      }
      onChange={applyChanges}
      closeLabel="Cancel"
      onClose={onClose}
    />
  );
}
