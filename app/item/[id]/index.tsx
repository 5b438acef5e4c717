import {Stack} from 'expo-router';

import ItemDetail from '@/components/item/ItemDetail';
import ItemPlaceholder from '@/components/item/ItemPlaceholder';
import {useItemDetail} from '@/hooks/item/useItemDetail';

// On iOS only the screen's edge swipes back, since a swipe changes the item.
const SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export default function ItemRoute() {
  const {pages, isMissing, deleteItem} = useItemDetail();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {pages ? (
        <ItemDetail pages={pages} onDelete={deleteItem} />
      ) : (
        <ItemPlaceholder isMissing={isMissing} />
      )}
    </>
  );
}
