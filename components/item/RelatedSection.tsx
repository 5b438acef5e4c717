import {router, useIsFocused} from 'expo-router';
import {Pressable, View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';
import Thumbnail from '@/components/common/Thumbnail';
import {useRelatedItems} from '@/hooks/item/useRelatedItems';
import {describeItem} from '@/services/records/itemDescription';
import {useResultsStore} from '@/store/resultsStore';

type Props = {itemId: string};

// A related item may be outside the current results, so it opens among all items.
function openItem(id: string) {
  useResultsStore.getState().setQuery({});
  router.push(`/item/${id}`);
}

export default function RelatedSection({itemId}: Props) {
  const isFocused = useIsFocused();
  const relatedItems = useRelatedItems(itemId);
  if (!relatedItems?.length) return null;

  return (
    <View role="group" aria-label="Related" className="mt-1 gap-2">
      <SectionLabel>Related</SectionLabel>
      <View className="-m-px flex-row flex-wrap">
        {relatedItems.map(item => (
          <Pressable
            key={item.id}
            role="button"
            aria-label={describeItem(item)}
            // Or a double tap would push the screen twice.
            disabled={!isFocused}
            onPress={() => openItem(item.id)}
            className="w-1/4 p-px active:opacity-60"
          >
            <Thumbnail thumbName={item.thumbName} className="aspect-square" />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
