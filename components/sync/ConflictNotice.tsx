import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import {useConflict} from '@/hooks/sync/useConflict';

type Props = {
  /** The id of an item, a project or a Board. */
  recordId: string;
  className?: string;
};

export default function ConflictNotice({recordId, className}: Props) {
  const conflict = useConflict(recordId);
  if (!conflict) return null;

  return (
    <View className={className}>
      <Card>
        <View className="flex-row gap-3 py-3.5">
          <Icon name="swap-horizontal-outline" tone="accent" />
          <View className="flex-1 gap-1">
            <AppText role="heading" variant="strong">
              Also edited on another device
            </AppText>
            <AppText variant="note" tone="soft">
              That edit replaced what you set here:
            </AppText>
            {conflict.lostValues.map(({label, value}) => (
              <AppText key={label} variant="note" numberOfLines={4}>
                {label}: {value}
              </AppText>
            ))}
          </View>
        </View>
        <View className="-mx-2 flex-row flex-wrap justify-end gap-x-3 py-0.5">
          <Button
            label="Discard mine"
            variant="plain"
            onPress={conflict.discardValues}
          />
          <Button
            label="Bring mine back"
            variant="link"
            onPress={conflict.restoreValues}
          />
        </View>
      </Card>
    </View>
  );
}
