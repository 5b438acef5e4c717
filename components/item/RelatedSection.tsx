import {useIsFocused} from 'expo-router';
import {View} from 'react-native';

import Pressable from '@/components/common/Pressable';
import SectionLabel from '@/components/common/SectionLabel';
import Thumbnail from '@/components/common/Thumbnail';
import {openItem} from '@/hooks/item/openItem';
import {useRelatedItems} from '@/hooks/item/useRelatedItems';
import {describeItem} from '@/services/records/itemDescription';

type Props = {itemId: string};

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
