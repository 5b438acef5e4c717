import ProjectSheet from '@/components/filing/ProjectSheet';
import {useDistinctValues} from '@/hooks/bulkEdit/useDistinctValues';

import type {BulkSheetProps} from './bulkSheetProps';

export default function BulkProjectSheet({
  itemIds,
  onApply,
  onClose,
}: BulkSheetProps) {
  const projectIds = useDistinctValues(itemIds, 'projectIds');
  return (
    <ProjectSheet
      currentIds={projectIds.map(([id]) => id ?? null)}
      onSelect={id => onApply({projectIds: id ? [id] : []})}
      onClose={onClose}
    />
  );
}
