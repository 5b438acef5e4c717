import {FlashList} from '@shopify/flash-list';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Dialog from '@/components/common/Dialog';
import EmptyState from '@/components/common/EmptyState';
import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {useBoardActions} from '@/hooks/boards/useBoardActions';
import {getBoardTitle} from '@/services/boards/boardDescription';
import type {Board} from '@/services/records/records';

import BoardCard from './BoardCard';

const MAX_CARD_WIDTH = 280;
/** With a card's own margin, this makes the 20 pt side margin. */
const LIST_PADDING = 14;

type Props = {boards: Board[]};

export default function BoardList({boards}: Props) {
  const {width, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const {boardToDelete, setBoardToDelete, confirmDelete, startDuplicate} =
    useBoardActions();

  if (boards.length === 0) {
    return (
      <EmptyState
        icon="albums-outline"
        title="No Boards yet"
        message="A Board turns references into a poster, a journal or an image to post. Tap New Board, or select photos in your archive and tap Make Board."
      />
    );
  }

  return (
    <>
      <FlashList
        data={boards}
        keyExtractor={board => board.id}
        numColumns={Math.ceil(width / (MAX_CARD_WIDTH * fontScale))}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{
          padding: LIST_PADDING,
          paddingBottom: LIST_PADDING + insets.bottom,
        }}
        renderItem={({item}) => (
          <BoardCard
            board={item}
            onDuplicate={startDuplicate}
            onDelete={setBoardToDelete}
          />
        )}
      />
      {boardToDelete && (
        <Dialog
          title={`Delete “${getBoardTitle(boardToDelete)}”?`}
          message={`Its photos stay in your archive. Recently deleted keeps the Board for ${TRASH_RETENTION_DAYS} days.`}
          actions={[
            {
              label: 'Delete Board',
              variant: 'danger',
              onPress: () => confirmDelete(boardToDelete),
            },
          ]}
          onClose={() => setBoardToDelete(null)}
        />
      )}
    </>
  );
}
