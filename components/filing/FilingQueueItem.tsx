import {ScrollView, View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import ItemMedia from '@/components/item/ItemMedia';
import type {FilingQueue} from '@/hooks/filing/useFilingQueue';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {Item} from '@/services/records/records';

import FilingQueueBar from './FilingQueueBar';
import FilingSteps from './FilingSteps';

type Props = {item: Item; queue: FilingQueue};

/** The buttons are under the picture, or beside it in landscape. */
export default function FilingQueueItem({item, queue}: Props) {
  const {isLandscape} = useWindowShape();
  const bar = <FilingQueueBar item={item} queue={queue} />;

  return (
    <View className={`flex-1 gap-3 ${isLandscape ? 'flex-row' : ''}`}>
      <SafeView edges={isLandscape ? ['bottom'] : []} className="flex-1">
        <View className="flex-1">
          <ItemMedia key={item.id} item={item} />
        </View>
        {isLandscape && bar}
      </SafeView>
      <SafeView
        edges={['bottom']}
        className={`rounded-t-sheet bg-sheet ${isLandscape ? 'mr-3 w-[390px] max-w-[55%]' : 'max-h-[70%]'}`}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName={`grow justify-center px-5 ${isLandscape ? 'pt-2' : 'pb-1 pt-4'}`}
        >
          <FilingSteps key={item.id} item={item} onFiled={queue.showNext} />
        </ScrollView>
        {!isLandscape && bar}
      </SafeView>
    </View>
  );
}
