import {ScrollView} from 'react-native';

import {getLook, LOOKS} from '@/constants/looks';
import {useFontScale} from '@/hooks/useFontScale';

import TextOption from './TextOption';

type Props = {
  look: string | null;
  onChange: (look: string | null) => void;
  isVertical?: boolean;
};

export default function LookPicker({look, onChange, isVertical}: Props) {
  // Larger text overflows the row, which leaves no spare width between looks.
  const spacing = useFontScale() > 1 ? 'gap-x-3 px-3.5' : '';

  return (
    <ScrollView
      role="group"
      aria-label="Look"
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName={`grow justify-between min-[360px]:px-3.5 ${spacing}`}
    >
      {LOOKS.map(option => (
        <TextOption
          key={option.label}
          label={option.label}
          selected={option === getLook(look)}
          onPress={() => onChange(option.id)}
        />
      ))}
    </ScrollView>
  );
}
