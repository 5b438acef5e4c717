import {useState} from 'react';
import {View} from 'react-native';

import AddToBoardSheet from '@/components/boards/AddToBoardSheet';
import Button from '@/components/common/Button';
import SaveToPhotosButton from '@/components/export/SaveToPhotosButton';
import LabelLinkButton from '@/components/ocr/LabelLinkButton';
import type {Item} from '@/services/records/records';

type Props = {item: Item};

/** The actions that are too rare for the first screen. */
export default function ItemActions({item}: Props) {
  const [isAddingToBoard, setIsAddingToBoard] = useState(false);

  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <Button
        label="Add to Board"
        icon="albums-outline"
        variant="compact"
        onPress={() => setIsAddingToBoard(true)}
      />
      <SaveToPhotosButton itemIds={[item.id]} />
      <LabelLinkButton item={item} />
      {isAddingToBoard && (
        <AddToBoardSheet
          itemIds={[item.id]}
          onClose={() => setIsAddingToBoard(false)}
        />
      )}
    </View>
  );
}
