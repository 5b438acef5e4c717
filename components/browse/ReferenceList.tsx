import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import SavedSearchList from '@/components/search/SavedSearchList';
import {SINGLE_BATCH_PROPS} from '@/constants/lists';
import type {ReferenceTree, TreeRow} from '@/services/browse/referenceTree';
import {useTreeStore} from '@/store/treeStore';

import ReferenceRow from './ReferenceRow';
import ToFileRow from './ToFileRow';

type Props = {tree: ReferenceTree};

export default function ReferenceList({tree}: Props) {
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const highlightedIndex = useTreeStore(({highlightedId}) =>
    tree.rows.findIndex(row => row.id === highlightedId),
  );

  useEffect(() => {
    if (!isLoaded || highlightedIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }, [isLoaded, highlightedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={tree.rows}
      renderItem={({item}) => <ReferenceRow row={item} query={tree.query} />}
      overrideProps={SINGLE_BATCH_PROPS}
      keyExtractor={row => row.id}
      ListHeaderComponent={
        <View className="pt-2">
          <SavedSearchList className="mx-1.5 mt-3" />
          {tree.unfiledCount > 0 && <ToFileRow itemCount={tree.unfiledCount} />}
        </View>
      }
      ListFooterComponent={<SafeView edges={['bottom']} className="mt-4" />}
      maintainVisibleContentPosition={{disabled: true}}
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
    />
  );
}
