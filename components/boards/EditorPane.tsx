import {router} from 'expo-router';
import {useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import SectionLabel from '@/components/common/SectionLabel';
import ConflictNotice from '@/components/conflicts/ConflictNotice';
import BlankTiles from '@/components/grid/BlankTiles';
import {useBoardEditor} from '@/hooks/boards/useBoardEditor';
import type {BoardContent} from '@/services/boards/boardContent';
import {formatCount} from '@/utils/format';

import BoardNotices from './BoardNotices';
import BoardOptions from './BoardOptions';
import PlateActions from './PlateActions';
import PlateGrid from './PlateGrid';

type Props = {content: BoardContent; notices: string[]};

export default function EditorPane({
  content: {id, board, items},
  notices,
}: Props) {
  const editor = useBoardEditor(id);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = items.find(item => item.id === selectedId);
  // Mounting 48 draggable plates is slow, so the options are painted first.
  const isGridMounted = useDeferredValue(true, false);
  const reorderHint = items.length > 1 ? ' · drag to reorder' : '';

  return (
    <View className="flex-1">
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      >
        <View className="px-5 pb-5 pt-3">
          <ConflictNotice type="board" id={id} className="mb-4" />
          <BoardOptions board={board} onChange={editor.setFields} />
          <BoardNotices notices={notices} />
          <View className="flex-row items-center pt-1">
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
          {isGridMounted ? (
            <PlateGrid
              items={items}
              selectedId={selectedId}
              scrollRef={scrollRef}
              onSelect={setSelectedId}
              onMove={editor.moveItem}
            />
          ) : (
            <BlankTiles className="h-64" />
          )}

          <SafeView edges={['bottom']} />
        </View>
      </Animated.ScrollView>
      {selectedItem && (
        <PlateActions
          items={items}
          itemId={selectedItem.id}
          editor={editor}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}
