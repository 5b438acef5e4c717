import {router} from 'expo-router';
import {useMemo} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import Pressable from '@/components/common/Pressable';
import {CARD_SHADOW} from '@/constants/theme';
import {useBoardContent} from '@/hooks/boards/useBoardContent';
import {usePageScale} from '@/hooks/boards/usePageScale';
import {
  getBoardFormat,
  getBoardTitle,
  summarizeBoard,
} from '@/services/boards/boardDescription';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';
import type {Board} from '@/services/records/records';

import PagePreview from './PagePreview';

const PAGE_MARGIN = 12;

type Props = {
  board: Board;
  onDuplicate: (board: Board) => void;
  onDelete: (board: Board) => void;
};

export default function BoardCard({board, onDuplicate, onDelete}: Props) {
  const content = useBoardContent(board.id);
  const layout = useMemo(
    () =>
      content && layOutBoard(content.board, content.items, content.drawingIds),
    [content],
  );
  const {fitScale, onLayout} = usePageScale(
    getBoardFormat(board).size,
    PAGE_MARGIN,
  );
  const title = getBoardTitle(board);
  const summary = summarizeBoard(
    board,
    (content?.items ?? board.itemIds).length,
  );

  return (
    <View
      role="group"
      aria-label={title}
      className="m-1.5 flex-1 rounded-card bg-sheet"
      style={{boxShadow: CARD_SHADOW}}
    >
      <Pressable
        role="button"
        aria-label={`${title}, ${summary}`}
        onPress={() => router.navigate(`/boards/${board.id}`)}
        className="grow active:opacity-60"
      >
        <View
          onLayout={onLayout}
          className="aspect-[4/5] items-center justify-center rounded-t-card bg-stone"
        >
          <View className="absolute">
            {layout && fitScale > 0 && (
              <PagePreview layout={layout} scale={fitScale} />
            )}
          </View>
        </View>
        <View className="px-3 pt-2.5">
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="note" tone="soft">
            {summary}
          </AppText>
        </View>
      </Pressable>
      <View className="flex-row justify-end">
        <IconButton
          label="Duplicate"
          icon="copy-outline"
          tone="soft"
          onPress={() => onDuplicate(board)}
        />
        <IconButton
          label="Delete"
          icon="trash-outline"
          tone="soft"
          onPress={() => onDelete(board)}
        />
      </View>
    </View>
  );
}
