import {View} from 'react-native';

import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import SearchField from '@/components/common/SearchField';
import ItemGrid from '@/components/grid/ItemGrid';
import {usePhotoPicker} from '@/hooks/boards/usePhotoPicker';

type Props = {
  /** The items that are on the Board already. */
  existingIds: string[];
  onConfirm: (pickedIds: string[]) => void;
};

export default function PhotoPicker({existingIds, onConfirm}: Props) {
  const picker = usePhotoPicker(existingIds);
  const pickedCount = picker.pickedIds.length;

  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader title="Add photos">
        <Button
          label={pickedCount === 0 ? 'Add' : `Add ${pickedCount}`}
          disabled={pickedCount === 0}
          onPress={() => onConfirm(picker.pickedIds)}
        />
      </ScreenHeader>
      <SearchField
        label="Search"
        value={picker.searchText}
        onChangeText={picker.setSearchText}
        className="mx-5 mb-3 mt-2 bg-sheet"
      />
      <View className="flex-1 bg-sheet">
        <ItemGrid
          query={picker.query}
          selectedIds={picker.selectedIds}
          onToggleItem={picker.toggleItem}
        />
      </View>
    </SafeView>
  );
}
