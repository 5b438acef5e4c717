import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import {getTermLabel} from '@/constants/vocabulary';
import type {FilingQueue} from '@/hooks/filing/useFilingQueue';
import type {Item} from '@/services/records/records';
import {formatDate} from '@/utils/dates';

type Props = {item: Item; queue: FilingQueue};

export default function FilingQueueBar({item, queue}: Props) {
  return (
    <BarTextScope>
      <View className="flex-row items-center px-3 py-1">
        <Button
          label="Previous"
          variant="plain"
          disabled={queue.index === 0}
          onPress={queue.showPrevious}
        />
        <AppText variant="mono" tone="soft" className="flex-1 text-center">
          {item.category
            ? `Filed as ${getTermLabel(item.category)}`
            : formatDate(item.capturedAt)}
        </AppText>
        <Button
          label={item.category ? 'Next' : 'Skip'}
          variant="link"
          onPress={queue.showNext}
        />
      </View>
    </BarTextScope>
  );
}
