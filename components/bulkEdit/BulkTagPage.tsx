import {ActivityIndicator} from 'react-native';

import Overlay from '@/components/common/Overlay';
import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {usePalette} from '@/hooks/usePalette';
import {summarizeSelection} from '@/services/editing/selectionSummary';
import {formatCount} from '@/utils/format';

import type {BulkSheetProps} from './bulkSheetProps';
import BulkTagForm from './BulkTagForm';
import FormPage from './FormPage';

/** Full screen, since a bottom sheet cannot hold text fields. */
export default function BulkTagPage({
  itemIds,
  onApply,
  onClose,
}: BulkSheetProps) {
  const palette = usePalette();
  const summary = useSnapshotQuery(archive =>
    summarizeSelection(archive, itemIds),
  );
  const title = `Tag ${formatCount(itemIds.length, 'reference')}`;

  return (
    <Overlay label={title} onClose={onClose}>
      {summary ? (
        <BulkTagForm
          title={title}
          summary={summary}
          onApply={onApply}
          onClose={onClose}
        />
      ) : (
        <FormPage title={title} onClose={onClose}>
          <ActivityIndicator
            aria-label="Reading tags"
            color={palette.soft}
            className="py-16"
          />
        </FormPage>
      )}
    </Overlay>
  );
}
