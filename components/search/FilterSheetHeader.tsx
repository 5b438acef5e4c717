import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import {useChoices} from '@/hooks/search/useChoices';
import type {FilterSheetView} from '@/hooks/search/useFilterSheetView';

type Props = {view: FilterSheetView; onClose: () => void};

export default function FilterSheetHeader({view, onClose}: Props) {
  const {isNegating, setIsNegating} = view;
  const {choices, clearChoices} = useChoices();
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <AppText role="heading" variant="heading" className="mr-3">
        Filter
      </AppText>
      <View className="grow items-start">
        <Chip
          label="Not"
          selected={isNegating}
          onPress={() => setIsNegating(!isNegating)}
        />
      </View>
      <Button
        label="Clear filters"
        variant="link"
        disabled={choices.length === 0}
        onPress={clearChoices}
      />
      <Button label="Done" variant="link" onPress={onClose} className="-mr-2" />
    </View>
  );
}
