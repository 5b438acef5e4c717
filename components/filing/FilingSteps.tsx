import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {getTermLabel, ITEM_TYPES, type ItemType} from '@/constants/vocabulary';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import type {Item} from '@/services/records/records';

import CategoryButtons from './CategoryButtons';
import DoubleTapGuard from './DoubleTapGuard';
import TypeButtons from './TypeButtons';

type Props = {item: Item; onFiled: () => void};

/** Type, then category. An item that has a type starts at the second step. */
export default function FilingSteps({item, onFiled}: Props) {
  const {saveItem} = useItemEditor(item);
  // Held here, so that the second step does not wait for the write.
  const [chosenType, setChosenType] = useState<ItemType>();
  const type = chosenType ?? item.type;

  function selectType(nextType: ItemType) {
    setChosenType(nextType);
    saveItem({type: nextType});
  }

  function selectCategory(category: string) {
    saveItem({type, category});
    onFiled();
  }

  return (
    <DoubleTapGuard key={type}>
      {type === null ? (
        <View className="gap-3">
          <AppText role="heading" variant="heading">
            File as
          </AppText>
          <TypeButtons onSelect={selectType} />
        </View>
      ) : (
        <View className="gap-2">
          <BarTextScope>
            <ChipGroup>
              {ITEM_TYPES.map(option => (
                <Chip
                  key={option}
                  label={getTermLabel(option)}
                  selected={option === type}
                  onPress={() => selectType(option)}
                />
              ))}
            </ChipGroup>
          </BarTextScope>
          <CategoryButtons type={type} onSelect={selectCategory} />
        </View>
      )}
    </DoubleTapGuard>
  );
}
