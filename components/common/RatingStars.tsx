import {View} from 'react-native';

import {formatCount} from '@/utils/format';

import Icon from './Icon';
import Pressable from './Pressable';
import {getToggleProps} from './toggleProps';

const RATINGS = [1, 2, 3, 4, 5];

type Props = {
  label?: string;
  rating: number;
  onChange: (rating: number) => void;
};

/** Tapping the current rating clears it. */
export default function RatingStars({
  label = 'Rating',
  rating,
  onChange,
}: Props) {
  return (
    <View role="group" aria-label={label} className="-ml-2.5 flex-row">
      {RATINGS.map(value => (
        <Pressable
          key={value}
          role="button"
          aria-label={formatCount(value, 'star')}
          {...getToggleProps(value === rating)}
          onPress={() => onChange(value === rating ? 0 : value)}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name={value <= rating ? 'star' : 'star-outline'} size={23} />
        </Pressable>
      ))}
    </View>
  );
}
