import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import ToastSlot from '@/components/common/ToastSlot';
import {useWindowShape} from '@/hooks/useWindowShape';

import FilingQueueBar, {type StepProps} from './FilingQueueBar';

type Props = StepProps & {controls: ReactNode; children: ReactNode};

/** `controls` are under the pictures, or beside them in landscape. */
export default function StepLayout({controls, children, ...stepProps}: Props) {
  const {isLandscape} = useWindowShape();
  const bar = <FilingQueueBar {...stepProps} />;

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row gap-3' : ''}`}>
      <SafeView edges={isLandscape ? ['bottom'] : []} className="flex-1">
        {children}
        <ToastSlot />
        {isLandscape && bar}
      </SafeView>
      <SafeView
        edges={['bottom']}
        className={`rounded-t-sheet bg-sheet ${isLandscape ? 'mr-3 w-[390px] max-w-[55%]' : 'max-h-[62%]'}`}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName={`grow justify-center gap-3 px-5 ${isLandscape ? 'py-2' : 'pb-1 pt-4'}`}
        >
          {controls}
        </ScrollView>
        {!isLandscape && bar}
      </SafeView>
    </View>
  );
}
