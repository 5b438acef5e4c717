import round from 'lodash/round';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {useZoom} from '@/hooks/capture/useZoom';

export default function ZoomButton() {
  const {zoom, cycleZoom} = useZoom();
  return (
    <Pressable
      role="button"
      accessibilityHint="Changes the zoom"
      isRepeatable
      onPress={cycleZoom}
      className="h-12 w-12 items-center justify-center rounded-full bg-stone active:opacity-60"
    >
      <AppText variant="mono" tone="white">
        {`${round(zoom, 1)}×`}
      </AppText>
    </Pressable>
  );
}
