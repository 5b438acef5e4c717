import {router} from 'expo-router';

import NoMatches from '@/components/browse/NoMatches';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import ItemGrid from '@/components/grid/ItemGrid';
import {useScopedQuery} from '@/hooks/browse/useActiveQuery';
import {useArchiveItemCount} from '@/hooks/browse/useGridResults';
import type {Selection} from '@/services/browse/selection';

type Props = {selectedIds: Selection; onToggleItem: (itemId: string) => void};

/** The photos that match the picker's search and filters. */
export default function PickerGrid(props: Props) {
  const query = useScopedQuery();
  const isArchiveEmpty = useArchiveItemCount() === 0;

  if (isArchiveEmpty) {
    return (
      <EmptyState
        icon="images-outline"
        title="No references yet"
        message="A Board is made from your archive. Capture or import some photos first."
      >
        <Button
          label="Go to the archive"
          variant="secondary"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    );
  }
  return <ItemGrid query={query} emptyState={<NoMatches />} {...props} />;
}
