import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import {getTermLabel} from '@/constants/vocabulary';
import type {FilingQueue, StepContent} from '@/hooks/filing/useFilingQueue';
import {formatDate} from '@/utils/dates';

export type StepProps = {queue: FilingQueue; content: StepContent};

export default function FilingQueueBar({queue, content}: StepProps) {
  const [item, ...otherItems] = content.targetItems;
  const date = item && otherItems.length === 0 && formatDate(item.capturedAt);

  return (
    <BarTextScope>
      <View className="flex-row items-center px-3 py-1">
        <Button
          label="Previous"
          variant="plain"
          isRepeatable
          disabled={queue.index === 0}
          onPress={() => queue.showStep(queue.index - 1)}
        />
        <AppText variant="mono" tone="soft" className="flex-1 text-center">
          {item?.category ? `Filed as ${getTermLabel(item.category)}` : date}
        </AppText>
        <Button
          label={item?.category ? 'Next' : 'Skip'}
          variant="link"
          isRepeatable
          onPress={() => queue.showStep(queue.index + 1)}
        />
      </View>
    </BarTextScope>
  );
}
