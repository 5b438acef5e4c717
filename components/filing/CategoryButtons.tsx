import chunk from 'lodash/chunk';
import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import {listChildTerms, type ItemType} from '@/constants/vocabulary';

const COLUMN_COUNT = 3;

type Props = {type: ItemType; onSelect: (categoryId: string) => void};

export default function CategoryButtons({type, onSelect}: Props) {
  return (
    <View className="gap-2">
      {chunk(listChildTerms(type), COLUMN_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {row.map(category => (
            <Pressable
              key={category.id}
              role="button"
              onPress={() => onSelect(category.id)}
              className="min-h-[62px] flex-1 items-center justify-center rounded-card bg-stone active:opacity-60"
            >
              <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
                {category.label}
              </AppText>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
