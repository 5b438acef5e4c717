import {View} from 'react-native';

import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import FilterScope from '@/components/search/FilterScope';
import SearchBar from '@/components/search/SearchBar';
import {usePhotoPicker} from '@/hooks/boards/usePhotoPicker';

import PickerGrid from './PickerGrid';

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
      <FilterScope>
        <View className="py-2">
          <SearchBar label="Search" fillClassName="bg-sheet" />
        </View>
        <View className="flex-1 bg-sheet">
          <PickerGrid
            selectedIds={picker.selectedIds}
            onToggleItem={picker.toggleItem}
          />
        </View>
      </FilterScope>
    </SafeView>
  );
}
