import {router, useLocalSearchParams} from 'expo-router';

import BoardUnavailable from '@/components/boards/BoardUnavailable';
import PhotoPicker from '@/components/boards/PhotoPicker';
import {useBoardContent} from '@/hooks/boards/useBoardContent';
import {useBoardEditor} from '@/hooks/boards/useBoardEditor';

export default function AddPhotosRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const content = useBoardContent(id);
  const editor = useBoardEditor(id);
  if (!content) return <BoardUnavailable isLoading={content === undefined} />;

  return (
    <PhotoPicker
      existingIds={content.items.map(item => item.id)}
      onConfirm={itemIds => {
        editor.addItems(itemIds);
        router.dismissTo(`/boards/${id}`);
      }}
    />
  );
}
