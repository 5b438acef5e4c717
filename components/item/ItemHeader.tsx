import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import IconButton from '@/components/common/IconButton';
import ShareButton from '@/components/export/ShareButton';
import DeleteDialog from '@/components/trash/DeleteDialog';
import {navigateBack} from '@/hooks/navigation';
import type {Item} from '@/services/records/records';
import {formatDate, formatDateTime} from '@/utils/dates';

type Props = {item: Item; onDelete: () => void};

export default function ItemHeader({item, onDelete}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <BarTextScope>
      <View className="min-h-[60px] flex-row items-center px-2 pb-1 pt-2">
        <IconButton label="Back" icon="chevron-back" onPress={navigateBack} />
        <AppText variant="mono" tone="soft" className="flex-1 text-center">
          {item.isDateEstimated
            ? `${formatDate(item.capturedAt)} · estimated`
            : formatDateTime(item.capturedAt)}
        </AppText>
        <ShareButton item={item} />
        <IconButton
          label="Delete"
          icon="trash-outline"
          onPress={() => setIsConfirming(true)}
        />
        {isConfirming && (
          <DeleteDialog
            itemCount={1}
            onConfirm={onDelete}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </View>
    </BarTextScope>
  );
}
