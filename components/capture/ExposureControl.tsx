import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Pressable from '@/components/common/Pressable';
import {changeExposureBias, useExposureBias} from '@/hooks/capture/useMetering';
import {useViewfinderStore} from '@/store/viewfinderStore';
import {formatSignedNumber} from '@/utils/formatSignedNumber';

const STEP_EV = 1 / 3;

/** Shows the exposure bias, and opens the buttons that do what a drag does. */
export default function ExposureControl() {
  const [isOpen, setIsOpen] = useState(false);
  const bias = useExposureBias();
  const limits = useViewfinderStore(state => state.camera?.limits);
  if (!limits || limits.minExposureBias === limits.maxExposureBias) return null;
  const reading = `${formatSignedNumber(bias)} EV`;

  return (
    <View pointerEvents="box-none" className="items-end gap-1">
      <Pressable
        role="button"
        aria-label={`Exposure ${reading}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-w-11 items-end py-1.5 active:opacity-60"
      >
        <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-neutral-800/80 px-2">
          <Icon name="sunny-outline" size={16} tone="white" />
          {(isOpen || bias !== 0) && (
            <AppText variant="mono" tone="white">
              {reading}
            </AppText>
          )}
        </View>
      </Pressable>
      {isOpen && (
        <View className="rounded-full bg-neutral-800/80">
          <IconButton
            label="Brighter"
            icon="add"
            isRepeatable
            onPress={() => changeExposureBias(STEP_EV)}
          />
          <IconButton
            label="Darker"
            icon="remove"
            isRepeatable
            onPress={() => changeExposureBias(-STEP_EV)}
          />
        </View>
      )}
    </View>
  );
}
