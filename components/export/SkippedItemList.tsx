import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import type {SkippedItem} from '@/services/export/skippedItems';
import {formatNumber} from '@/utils/format';

const MAX_LISTED_COUNT = 50;

type Props = {items: SkippedItem[]};

export default function SkippedItemList({items}: Props) {
  return (
    <>
      {items.slice(0, MAX_LISTED_COUNT).map(({id, name, reason}) => (
        <View key={id} className="gap-0.5 border-t border-rule pt-3">
          <AppText variant="control" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="note" tone="soft">
            {reason}
          </AppText>
        </View>
      ))}
      {items.length > MAX_LISTED_COUNT && (
        <AppText variant="note" tone="soft">
          And {formatNumber(items.length - MAX_LISTED_COUNT)} more.
        </AppText>
      )}
    </>
  );
}
