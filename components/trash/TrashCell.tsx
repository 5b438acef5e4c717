import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import ItemCell from '@/components/grid/ItemCell';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {TrashedItem} from '@/services/archive/trash';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {formatCount} from '@/utils/format';

type Props = TrashedItem & {isSelected: boolean; onPress: () => void};

export default function TrashCell({item, remainingDays, ...cellProps}: Props) {
  const {enabledFields} = useEnabledFields();

  return (
    <>
      <View className="aspect-square">
        <ItemCell
          item={hideDisabledFields(item, enabledFields)}
          {...cellProps}
        />
      </View>
      <AppText variant="mono" tone="soft" className="pb-2 pt-1 text-center">
        {item.isRestorePending
          ? 'Waiting for original'
          : `${formatCount(remainingDays, 'day')} left`}
      </AppText>
    </>
  );
}
