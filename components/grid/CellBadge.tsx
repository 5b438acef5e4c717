import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import type {GridItem} from '@/services/search/cells';
import {formatDuration} from '@/utils/format';

type Props = {
  item: GridItem;
  /** Shows icons, where words would cover the picture. */
  isCompact: boolean;
};

/** Marks a video, and an item that is not filed yet. */
export default function CellBadge({item, isCompact}: Props) {
  const isVideo = item.kind === 'video';
  const isUnfiled = item.status !== 'filed';
  if (!isVideo && !isUnfiled) return null;

  if (isCompact) {
    return (
      <View className="absolute bottom-0.5 left-0.5 flex-row gap-1 rounded-full bg-black/70 p-1">
        {isVideo && <Icon name="play" size={10} tone="white" />}
        {isUnfiled && <Icon name="pricetag-outline" size={10} tone="white" />}
      </View>
    );
  }
  const videoLabel =
    item.durationSec === null ? 'Video' : formatDuration(item.durationSec);
  return (
    <View className="absolute bottom-1.5 left-1.5 max-w-[90%] rounded-full bg-black/70 px-1.5 py-0.5">
      <AppText
        variant="badge"
        tone="white"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {[isVideo && videoLabel, isUnfiled && 'To file']
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </View>
  );
}
