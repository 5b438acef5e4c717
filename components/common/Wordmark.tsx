import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {
  APP_NAME,
  MARK_ARCH_PATH,
  MARK_KEYSTONE_PATH,
  MARK_VIEW_BOX,
} from '@/constants/mark';
import {usePalette} from '@/hooks/usePalette';

import AppText from './AppText';

export default function Wordmark() {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2">
      <Svg aria-hidden width={22} height={22} viewBox={MARK_VIEW_BOX}>
        <Path d={MARK_ARCH_PATH} fill={palette.ink} />
        <Path d={MARK_KEYSTONE_PATH} fill={palette.accent} />
      </Svg>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        {APP_NAME}
      </AppText>
    </View>
  );
}
