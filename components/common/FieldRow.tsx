import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useFontScale} from '@/hooks/useFontScale';

import AppText from './AppText';

const LABEL_WIDTH = 70;
const MAX_INLINE_FONT_SCALE = 1.4;

type Props = {label: string; children: ReactNode};

/** A label beside its field, or above it in large text. The field names itself. */
export default function FieldRow({label, children}: Props) {
  const fontScale = useFontScale();
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE;

  return (
    <View className={isInline ? 'flex-row items-start gap-3' : 'flex-col'}>
      <AppText
        aria-hidden
        tone="soft"
        className={isInline ? 'py-3.5' : '-mb-2.5 pt-3'}
        style={{minWidth: LABEL_WIDTH * fontScale}}
      >
        {label}
      </AppText>
      <View className={isInline ? 'flex-1' : ''}>{children}</View>
    </View>
  );
}
