import {useLocalSearchParams} from 'expo-router';

import Presentation from '@/components/boards/Presentation';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {listItemIds} from '@/services/search/timeline';

export default function PresentProjectRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const {data: itemIds} = useArchiveQuery(['presentedIds', id], archive =>
    listItemIds(archive, {projectId: id}),
  );
  return <Presentation itemIds={itemIds} />;
}
