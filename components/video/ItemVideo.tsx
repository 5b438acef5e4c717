import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import {useIsScreenActive} from '@/hooks/capture/useIsScreenActive';
import {useOriginalUri} from '@/hooks/capture/useOriginalUri';
import {useServices} from '@/hooks/useServices';
import type {Item} from '@/services/records/records';

type Props = {item: Item};

/** Fills its parent. */
export default function ItemVideo({item}: Props) {
  const {VideoPlayer} = useServices().device;
  const uri = useOriginalUri(item);
  const isScreenActive = useIsScreenActive();

  return (
    <View className="h-full w-full items-center justify-center gap-2 bg-black">
      {uri && <VideoPlayer uri={uri} isActive={isScreenActive} />}
      {uri === null && (
        <>
          <Icon name="hourglass-outline" tone="white" />
          <AppText variant="note" tone="white">
            Waiting for this video to sync
          </AppText>
        </>
      )}
    </View>
  );
}
