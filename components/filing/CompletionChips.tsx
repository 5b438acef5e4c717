import {Keyboard, View} from 'react-native';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {useCompletions} from '@/hooks/filing/useCompletions';
import type {CompletionField} from '@/services/editing/completion';

import ScrollTarget from './ScrollTarget';

type Props = {
  field: CompletionField;
  text: string;
  excludedItemId?: string;
  onSelect: (value: string) => void;
};

export default function CompletionChips({
  field,
  text,
  excludedItemId,
  onSelect,
}: Props) {
  const completions = useCompletions(field, text, excludedItemId);
  if (completions.length === 0) return null;

  return (
    <ScrollTarget enabled={Keyboard.isVisible()}>
      <View className="pb-1.5">
        <ChipGroup>
          {completions.map(value => (
            <Chip key={value} label={value} onPress={() => onSelect(value)} />
          ))}
        </ChipGroup>
      </View>
    </ScrollTarget>
  );
}
