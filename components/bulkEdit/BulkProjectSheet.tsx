import ProjectSheet from '@/components/filing/ProjectSheet';
import {useDistinctValues} from '@/hooks/bulkEdit/useDistinctValues';

import type {BulkSheetProps} from './bulkSheetProps';

export default function BulkProjectSheet({
  itemIds,
  onApply,
  onClose,
}: BulkSheetProps) {
  const projectIds = useDistinctValues(itemIds, 'projectId');
  return (
    <ProjectSheet
      currentIds={projectIds}
      onSelect={projectId => onApply({projectId})}
      onClose={onClose}
    />
  );
}
