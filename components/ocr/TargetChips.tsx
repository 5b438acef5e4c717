import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import Thumbnail from '@/components/common/Thumbnail';
import {useItem} from '@/hooks/useItem';
import {isActiveRecord} from '@/services/records/records';

type Props = {
  sourceItemId: string;
  targetItemId: string;
  onChange: (targetItemId: string) => void;
};

/** For a label, chooses between filling in the label and its subject. */
export default function TargetChips({
  sourceItemId,
  targetItemId,
  onChange,
}: Props) {
  const label = useItem(sourceItemId);
  const subject = useItem(label?.labelForId ?? null);
  if (!label || !subject || !isActiveRecord(subject)) return null;
  const target = targetItemId === subject.id ? subject : label;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ChipGroup label="Fill in">
          <Chip
            label="This label"
            selected={target === label}
            onPress={() => onChange(label.id)}
          />
          <Chip
            label="Its subject"
            selected={target === subject}
            onPress={() => onChange(subject.id)}
          />
        </ChipGroup>
      </View>
      <Thumbnail thumbName={target.thumbName} className="h-14 w-14" />
    </View>
  );
}
