import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useWindowShape} from '@/hooks/useWindowShape';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

export default function EmptyState({icon, title, message, children}: Props) {
  const {isShort, isNarrow} = useWindowShape();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-5"
    >
      <View className="w-full max-w-[340px] items-center gap-2">
        {!isShort && !isNarrow && (
          <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-stone">
            <Icon name={icon} size={28} tone="soft" />
          </View>
        )}
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText tone="soft" className="text-center">
          {message}
        </AppText>
        <View className="mt-4 gap-3 self-stretch">{children}</View>
      </View>
    </ScrollView>
  );
}
