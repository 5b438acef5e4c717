import {View} from 'react-native';

import OriginalDownload from '@/components/sync/OriginalDownload';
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
      {uri === null && <OriginalDownload itemId={item.id} />}
    </View>
  );
}
