import {router} from 'expo-router';
import {memo, useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import Button from '@/components/common/Button';
import KeyboardSafeView from '@/components/common/KeyboardSafeView';
import SafeView from '@/components/common/SafeView';
import SectionLabel from '@/components/common/SectionLabel';
import ConflictNotice from '@/components/conflicts/ConflictNotice';
import BlankTiles from '@/components/grid/BlankTiles';
import {useBoardEditor} from '@/hooks/boards/useBoardEditor';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {BoardContent} from '@/services/boards/boardContent';
import {
  listBoardNotices,
  listCroppedPlates,
} from '@/services/boards/boardNotices';
import type {BoardLayout} from '@/services/boards/layout/page';
import type {FeedOptions} from '@/services/boards/output/feedImages';
import {formatCount} from '@/utils/format';

import BoardNotices from './BoardNotices';
import BoardOptions from './BoardOptions';
import OtherExports from './OtherExports';
import {CroppedIdsContext} from './PlateCell';
import PlateGrid from './PlateGrid';

type Props = Pick<FeedOptions, 'captureFeedImage'> & {
  content: BoardContent;
  layout: BoardLayout;
  onSelect: (itemId: string) => void;
};

function EditorPane({content, layout, captureFeedImage, onSelect}: Props) {
  const {id, board, items} = content;
  const editor = useBoardEditor(id);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // Rendering 48 plates is slow, so the rest is painted first.
  const gridItems = useDeferredValue<typeof items | null>(items, null);
  const croppedIds = useMemo(
    () => listCroppedPlates(layout).map(plate => plate.item.id),
    [layout],
  );
  const {hasLargeText} = useWindowShape();
  const reorderHint =
    items.length > 1 && !hasLargeText ? ' · drag to reorder' : '';

  return (
    <KeyboardSafeView>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      >
        <View className="gap-4 px-5 pb-2">
          <View>
            <ConflictNotice type="board" id={id} className="my-3" />
            <View className="flex-row items-center">
              <View className="flex-1">
                <SectionLabel>
                  {formatCount(items.length, 'photo') + reorderHint}
                </SectionLabel>
              </View>
              <Button
                label="Add photos"
                variant="link"
                onPress={() => router.navigate(`/boards/${id}/add`)}
                className="-mr-2"
              />
            </View>
            <CroppedIdsContext value={croppedIds}>
              {gridItems ? (
                <PlateGrid
                  items={gridItems}
                  scrollRef={scrollRef}
                  onSelect={onSelect}
                  onMove={editor.moveItem}
                />
              ) : (
                <BlankTiles className="h-64" />
              )}
            </CroppedIdsContext>
          </View>
          <BoardOptions board={board} onChange={editor.setFields} />
          <BoardNotices notices={listBoardNotices(layout, items.length)} />
          {items.length > 0 && (
            <OtherExports
              content={content}
              captureFeedImage={captureFeedImage}
            />
          )}
          <SafeView edges={['bottom']} />
        </View>
      </Animated.ScrollView>
    </KeyboardSafeView>
  );
}

export default memo(EditorPane);
