import {router} from 'expo-router';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {getBoardTitle} from '@/services/boards/boardDescription';
import {
  listItemBoards,
  listProjectBoards,
} from '@/services/boards/boardRecords';

type Props = ({itemId: string} | {projectId: string}) & {className?: string};

/** The Boards that use a photo or draw on a project. Nothing if there are none. */
export default function BoardLinks({className, ...owner}: Props) {
  const {data: boards = []} = useArchiveQuery(['boards', owner], archive =>
    'itemId' in owner
      ? listItemBoards(archive, owner.itemId)
      : listProjectBoards(archive, owner.projectId),
  );
  if (boards.length === 0) return null;

  return (
    <View className={className}>
      <ChipGroup label="Boards">
        {boards.map(board => (
          <Chip
            key={board.id}
            label={getBoardTitle(board)}
            icon="albums-outline"
            numberOfLines={1}
            onPress={() => router.navigate(`/boards/${board.id}`)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
