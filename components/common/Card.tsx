import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CARD_SHADOW} from '@/constants/theme';

import RowList from './RowList';
import SectionLabel from './SectionLabel';

type Props = {label?: string; children: ReactNode};

export default function Card({label, children}: Props) {
  return (
    <View className="gap-2">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View
        className="rounded-card bg-sheet px-4"
        style={{boxShadow: CARD_SHADOW}}
      >
        <RowList>{children}</RowList>
      </View>
    </View>
  );
}
