import EmptyState from '@/components/common/EmptyState';
import Overlay from '@/components/common/Overlay';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import ItemGrid from '@/components/grid/ItemGrid';

const TITLE = 'Choose a cover';

type Props = {
  projectId: string;
  onPick: (itemId: string) => void;
  onClose: () => void;
};

export default function CoverPicker({projectId, onPick, onClose}: Props) {
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
        <ScreenHeader title={TITLE} onClose={onClose} />
        <ItemGrid
          query={{projectId}}
          onToggleItem={onPick}
          emptyState={
            <EmptyState
              icon="images-outline"
              title="No references yet"
              message="Add references to this project, then choose one as its cover."
            />
          }
        />
      </SafeView>
    </Overlay>
  );
}
