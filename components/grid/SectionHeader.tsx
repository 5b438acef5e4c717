import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import {formatNumber} from '@/utils/format';

type Props = {
  label: string;
  itemCount: number;
  /** True for a header that its sticky copy always covers. */
  isCovered: boolean;
  /** Buttons before the count. */
  children: ReactNode;
};

export default function SectionHeader({
  label,
  itemCount,
  isCovered,
  children,
}: Props) {
  return (
    <BarTextScope>
      <View
        aria-hidden={isCovered}
        className="min-h-[52px] flex-row items-center gap-1 bg-sheet px-5"
      >
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {label}
        </AppText>
        {!isCovered && children}
        <AppText variant="mono" tone="soft">
          {formatNumber(itemCount)}
        </AppText>
      </View>
    </BarTextScope>
  );
}
