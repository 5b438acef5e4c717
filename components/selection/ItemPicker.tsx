import EmptyState from '@/components/common/EmptyState';
import Overlay from '@/components/common/Overlay';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import ItemGrid from '@/components/grid/ItemGrid';
import type {ItemQuery} from '@/services/search/itemQuery';

type Props = {
  title: string;
  query: ItemQuery;
  emptyMessage: string;
  onPick: (itemId: string) => void;
  onClose: () => void;
};

/** A full-screen grid in which one tap picks an item. */
export default function ItemPicker({
  title,
  query,
  emptyMessage,
  onPick,
  onClose,
}: Props) {
  return (
    <Overlay label={title} onClose={onClose}>
      <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
        <ScreenHeader title={title} onClose={onClose} />
        <ItemGrid
          query={query}
          onToggleItem={onPick}
          emptyState={
            <EmptyState
              icon="images-outline"
              title="No references yet"
              message={emptyMessage}
            />
          }
        />
      </SafeView>
    </Overlay>
  );
}
