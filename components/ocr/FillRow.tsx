import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Thumbnail from '@/components/common/Thumbnail';
import {useFontScale} from '@/hooks/useFontScale';

const MIN_TEXT_WIDTH = 90;

type Props = {
  /** Of the reference that the button fills in. */
  thumbName: string | null;
  text: string;
  children: ReactNode;
};

export default function FillRow({thumbName, text, children}: Props) {
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
      <Thumbnail thumbName={thumbName} className="h-9 w-9" />
      <AppText
        variant="note"
        tone="soft"
        className="shrink grow"
        style={{flexBasis: minTextWidth}}
      >
        {text}
      </AppText>
      {children}
    </View>
  );
}
