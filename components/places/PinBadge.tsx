import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {formatNumber} from '@/utils/format';

// Pins are spaced in points. The list below the map has the counts at any size.
const MAX_FONT_SCALE = 1.3;

type Props = {itemCount: number};

export default function PinBadge({itemCount}: Props) {
  return (
    <View
      collapsable={false}
      className="h-[34px] min-w-[34px] items-center justify-center rounded-full border-2 border-sheet bg-accent px-1.5"
    >
      <AppText
        variant="mono"
        tone="paper"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatNumber(itemCount)}
      </AppText>
    </View>
  );
}
