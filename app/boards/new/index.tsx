import {router} from 'expo-router';

import PhotoPicker from '@/components/board/PhotoPicker';
import {useCreateBoards} from '@/hooks/board/useCreateBoards';

export default function NewBoardRoute() {
  const createBoards = useCreateBoards(href => router.replace(href));
  return <PhotoPicker existingIds={[]} onConfirm={createBoards} />;
}
