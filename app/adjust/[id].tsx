import {Stack, useLocalSearchParams} from 'expo-router';

import AdjustEditor from '@/components/adjust/AdjustEditor';
import DarkScreen from '@/components/capture/DarkScreen';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {navigateBack} from '@/hooks/navigation';
import {useItem} from '@/hooks/useItem';

// Dragging the slider or the crop must not swipe the screen away.
const SCREEN_OPTIONS = {gestureEnabled: false};

export default function AdjustRoute() {
  const item = useItem(useLocalSearchParams<{id: string}>().id);
  return (
    <DarkScreen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {item?.kind === 'photo' && <AdjustEditor key={item.id} item={item} />}
      {item !== undefined && item?.kind !== 'photo' && (
        <EmptyState
          icon="image-outline"
          title="No photo to adjust"
          message="It may have been deleted on another device."
        >
          <Button label="Back" onPress={navigateBack} />
        </EmptyState>
      )}
    </DarkScreen>
  );
}
