import type {ReactNode} from 'react';
import {View} from 'react-native';

import {navigateBack} from '@/hooks/navigation';

import AppText from './AppText';
import BarTextScope from './BarTextScope';
import IconButton from './IconButton';

type Props = {
  title?: string;
  titleVariant?: 'heading' | 'title';
  /** Shows Close in place of Back. */
  onClose?: () => void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
};

export default function ScreenHeader({
  title,
  titleVariant = 'heading',
  onClose,
  children,
}: Props) {
  return (
    <BarTextScope>
      <View className="min-h-[60px] flex-row items-center gap-1 pb-1 pl-2 pr-5 pt-2">
        {onClose ? (
          <IconButton label="Close" icon="close" onPress={onClose} />
        ) : (
          <IconButton label="Back" icon="chevron-back" onPress={navigateBack} />
        )}
        <View className="flex-1">
          {title !== undefined && (
            <AppText role="heading" variant={titleVariant} numberOfLines={2}>
              {title}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </BarTextScope>
  );
}
