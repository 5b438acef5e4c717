import chunk from 'lodash/chunk';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {listChildTerms, type ItemType} from '@/constants/vocabulary';
import {useWindowShape} from '@/hooks/useWindowShape';

const MIN_THREE_COLUMN_WIDTH = 300;

type Props = {
  type: ItemType;
  /** Shows this category's values in place of the type's categories. */
  category?: string | null;
  onSelect: (termId: string) => void;
};

export default function CategoryButtons({type, category, onSelect}: Props) {
  const {scaledWidth, isNarrow, isShort} = useWindowShape();
  const columnCount = scaledWidth < MIN_THREE_COLUMN_WIDTH ? 2 : 3;

  return (
    <View className="gap-2">
      {chunk(listChildTerms(category ?? type), columnCount).map(
        (row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {row.map(term => (
              <Pressable
                key={term.id}
                role="button"
                onPress={() => onSelect(term.id)}
                className={`flex-1 items-center justify-center rounded-card bg-stone px-0.5 active:opacity-60 ${isShort ? 'min-h-14' : 'min-h-[62px]'}`}
              >
                <AppText
                  variant={isNarrow ? 'control' : 'strong'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {term.label}
                </AppText>
              </Pressable>
            ))}
          </View>
        ),
      )}
    </View>
  );
}
