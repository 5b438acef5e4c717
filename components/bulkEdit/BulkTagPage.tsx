import {ActivityIndicator} from 'react-native';

import Overlay from '@/components/common/Overlay';
import type {BulkFormProps} from '@/hooks/bulkEdit/useBulkActions';
import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {usePalette} from '@/hooks/usePalette';
import {listItemPreviews} from '@/services/archive/itemColumns';
import {summarizeSelection} from '@/services/editing/selectionSummary';
import {formatCount} from '@/utils/format';

import BulkTagForm from './BulkTagForm';
import FormPage from './FormPage';

const MAX_PREVIEW_COUNT = 11;

type Props = BulkFormProps & {isVisit?: boolean};

/** Full screen, since a bottom sheet cannot hold text fields. */
export default function BulkTagPage({
  itemIds,
  onApply,
  onClose,
  isVisit = false,
}: Props) {
  const palette = usePalette();
  const selection = useSnapshotQuery(async archive => ({
    summary: await summarizeSelection(archive, itemIds),
    previews: await listItemPreviews(
      archive,
      itemIds.slice(0, MAX_PREVIEW_COUNT),
    ),
  }));
  const title = isVisit
    ? 'Name this visit'
    : `Tag ${formatCount(itemIds.length, 'reference')}`;

  return (
    <Overlay label={title} onClose={onClose}>
      {selection ? (
        <BulkTagForm
          title={title}
          {...selection}
          isVisit={isVisit}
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
