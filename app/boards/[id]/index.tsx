import {useLocalSearchParams} from 'expo-router';

import BoardComposer from '@/components/boards/BoardComposer';
import BoardUnavailable from '@/components/boards/BoardUnavailable';
import {useBoardContent} from '@/hooks/boards/useBoardContent';

export default function BoardRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const content = useBoardContent(id);
  if (!content) return <BoardUnavailable isLoading={content === undefined} />;
  return <BoardComposer content={content} />;
}
