import {useLocalSearchParams} from 'expo-router';

import BoardUnavailable from '@/components/boards/BoardUnavailable';
import Presentation from '@/components/boards/Presentation';
import {useBoardContent} from '@/hooks/boards/useBoardContent';

export default function PresentBoardRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const content = useBoardContent(id);
  if (content === null) return <BoardUnavailable isLoading={false} />;
  return (
    <Presentation
      itemIds={content?.items.map(item => item.id)}
      captionOptions={content?.board}
    />
  );
}
