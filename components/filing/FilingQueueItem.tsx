import {ScrollView, useWindowDimensions, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ItemMedia from '@/components/item/ItemMedia';
import type {FilingQueue} from '@/hooks/filing/useFilingQueue';
import {getTermLabel} from '@/constants/vocabulary';
import type {Item} from '@/services/archive/records';
import {formatDate} from '@/utils/dates';

import FilingSteps from './FilingSteps';

type Props = {item: Item; queue: FilingQueue};

/** The buttons are under the picture, or beside it in a wide window. */
export default function FilingQueueItem({item, queue}: Props) {
  const {width, height} = useWindowDimensions();
  const isWide = width > height;

  return (
    <View className={`flex-1 gap-3 ${isWide ? 'flex-row' : ''}`}>
      <View className="flex-1">
        <ItemMedia key={item.id} item={item} />
      </View>
      <SafeView
        edges={['bottom']}
        className={`bg-sheet ${isWide ? 'w-[390px] max-w-[55%] rounded-tl-sheet' : 'max-h-[70%] rounded-t-sheet'}`}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center px-5 pt-4"
        >
          <FilingSteps key={item.id} item={item} onFiled={queue.showNext} />
        </ScrollView>
        <View className="flex-row items-center px-3 py-2">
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
      </SafeView>
    </View>
  );
}
