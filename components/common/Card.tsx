import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {CARD_SHADOW} from '@/constants/theme';

import SectionLabel from './SectionLabel';

type Props = {label?: string; children: ReactNode};

/** A group of rows with a hairline between them. */
export default function Card({label, children}: Props) {
  return (
    <View className="gap-2">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View
        className="rounded-card bg-sheet px-4"
        style={{boxShadow: CARD_SHADOW}}
      >
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="h-px bg-rule" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
