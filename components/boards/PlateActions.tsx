import {View} from 'react-native';

import BarButton from '@/components/common/BarButton';
import BarTextScope from '@/components/common/BarTextScope';
import SafeView from '@/components/common/SafeView';
import type {BoardEditor} from '@/hooks/boards/useBoardEditor';
import type {Item} from '@/services/records/records';

type Props = {
  items: Item[];
  itemId: string;
  editor: BoardEditor;
  onClose: () => void;
};

/** The buttons that move a plate without dragging, and remove it. */
export default function PlateActions({items, itemId, editor, onClose}: Props) {
  const index = items.findIndex(item => item.id === itemId);
  const previousItem = items[index - 1];
  const nextItem = items[index + 1];

  function removePlate() {
    editor.removeItem(itemId);
    onClose();
  }

  return (
    <BarTextScope>
      <SafeView edges={['bottom']} className="border-t border-rule bg-paper">
        <View
          role="toolbar"
          aria-label={`Plate ${index + 1}`}
          className="flex-row flex-wrap px-2 py-1"
        >
          <BarButton
            label="Move earlier"
            isRepeatable
            icon="arrow-back-outline"
            disabled={!previousItem}
            onPress={() =>
              previousItem && editor.moveItem(itemId, previousItem.id)
            }
          />
          <BarButton
            label="Move later"
            isRepeatable
            icon="arrow-forward-outline"
            disabled={!nextItem}
            onPress={() => nextItem && editor.moveItem(itemId, nextItem.id)}
          />
          <BarButton
            label="Remove"
            icon="remove-circle-outline"
            onPress={removePlate}
          />
        </View>
      </SafeView>
    </BarTextScope>
  );
}
