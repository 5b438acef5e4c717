import {router} from 'expo-router';

import PhotoPicker from '@/components/boards/PhotoPicker';
import {useCreateBoards} from '@/hooks/boards/useCreateBoards';

export default function NewBoardRoute() {
  const createBoards = useCreateBoards(href => router.replace(href));
  return <PhotoPicker existingIds={[]} onConfirm={createBoards} />;
}
