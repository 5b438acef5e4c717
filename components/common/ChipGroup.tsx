import type {ReactNode} from 'react';
import {View} from 'react-native';

import SectionLabel from './SectionLabel';

type Props = {label?: string; children: ReactNode};

export default function ChipGroup({label, children}: Props) {
  return (
    <View role="group" aria-label={label} className="gap-1">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
