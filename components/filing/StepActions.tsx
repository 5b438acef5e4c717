import type {ReactNode} from 'react';
import {View} from 'react-native';

import BarTextScope from '@/components/common/BarTextScope';

type Props = {children: ReactNode};

/** The row of links under a step's pictures. */
export default function StepActions({children}: Props) {
  return (
    <BarTextScope>
      <View className="flex-row flex-wrap items-center justify-between px-3">
        {children}
      </View>
    </BarTextScope>
  );
}
