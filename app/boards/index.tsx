import {router} from 'expo-router';

import BoardList from '@/components/boards/BoardList';
import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import {useBoards} from '@/hooks/boards/useBoards';

export default function BoardsRoute() {
  const boards = useBoards();
  return (
    <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
      <ScreenHeader title="Boards" titleVariant="title">
        <Button
          label="New Board"
          variant="compact"
          onPress={() => router.navigate('/boards/new')}
        />
      </ScreenHeader>
      {boards && <BoardList boards={boards} />}
    </SafeView>
  );
}
