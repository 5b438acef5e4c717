import {ScrollView} from 'react-native';

import {getLook, LOOKS} from '@/constants/looks';

import TextOption from './TextOption';

type Props = {
  look: string | null;
  onChange: (look: string | null) => void;
  isVertical?: boolean;
};

export default function LookPicker({look, onChange, isVertical}: Props) {
  return (
    <ScrollView
      role="group"
      aria-label="Look"
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow justify-between px-2.5"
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
