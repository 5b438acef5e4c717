import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {listCaptionLines} from '@/services/browse/cellCaption';
import type {GridItem} from '@/services/search/cells';

type Props = {
  /** Undefined while it loads. Blank lines then keep the height. */
  item?: GridItem;
};

export default function CellCaption({item}: Props) {
  const [title = ' ', detail = ' '] = item ? listCaptionLines(item) : [];
  return (
    <View className="pb-2.5 pt-1.5">
      <AppText variant="control" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="note" tone="soft" numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  );
}
