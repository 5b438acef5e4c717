import {useLocalSearchParams} from 'expo-router';

import BoardComposer from '@/components/board/BoardComposer';
import BoardUnavailable from '@/components/board/BoardUnavailable';
import {useBoardContent} from '@/hooks/board/useBoardContent';

export default function BoardRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const content = useBoardContent(id);
  if (!content) return <BoardUnavailable isLoading={content === undefined} />;
  return <BoardComposer content={content} />;
}
