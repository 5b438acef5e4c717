import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

type Props = {children: ReactNode};

/** One line of chips that scrolls sideways. */
export default function ChipRow({children}: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="min-h-11 items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
