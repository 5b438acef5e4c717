import {router} from 'expo-router';
import {View} from 'react-native';

import Pressable from '@/components/common/Pressable';
import Thumbnail from '@/components/common/Thumbnail';
import {useActiveItem} from '@/hooks/capture/useActiveItem';
import {useCameraStore} from '@/store/cameraStore';
import {useResultsStore} from '@/store/resultsStore';

type Props = {disabled: boolean};

export default function LastShotButton({disabled}: Props) {
  const item = useActiveItem(useCameraStore(state => state.lastShotId));
  const setQuery = useResultsStore(state => state.setQuery);

  if (!item) return <View className="h-12 w-12 rounded-lg bg-paper" />;
  return (
    <Pressable
      role="button"
      aria-label="Last shot"
      disabled={disabled}
      onPress={() => {
        setQuery({});
        router.navigate(`/item/${item.id}`);
      }}
      className="active:opacity-60"
    >
      <Thumbnail thumbName={item.thumbName} className="h-12 w-12 rounded-lg" />
    </Pressable>
  );
}
