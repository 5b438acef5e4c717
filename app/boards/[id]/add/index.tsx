import {router, useLocalSearchParams} from 'expo-router';

import BoardUnavailable from '@/components/board/BoardUnavailable';
import PhotoPicker from '@/components/board/PhotoPicker';
import {useBoardContent} from '@/hooks/board/useBoardContent';
import {useBoardEditor} from '@/hooks/board/useBoardEditor';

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
