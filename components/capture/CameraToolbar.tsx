import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import Pressable from '@/components/common/Pressable';
import {ASPECTS, SENSOR_ASPECT} from '@/constants/aspects';
import {useTorch} from '@/hooks/capture/useTorch';
import {useWindowShape} from '@/hooks/useWindowShape';
import {useCameraStore} from '@/store/cameraStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

import ToolbarToggle from './ToolbarToggle';

type Props = {onClose: () => void};

export default function CameraToolbar({onClose}: Props) {
  const {isLandscape} = useWindowShape();
  const isGridOn = useCameraStore(state => state.isGridOn);
  const isLevelOn = useCameraStore(state => state.isLevelOn);
  const isStraightenOn = useCameraStore(state => state.isStraightenOn);
  const aspect = useCameraStore(state => state.aspect);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const isPhotoMode = useViewfinderStore(state => state.mode === 'photo');
  const hasTorch = useViewfinderStore(state => state.camera?.limits.hasTorch);
  const {isTorchOn, switchTorch} = useTorch();
  const nextAspect = ASPECTS[ASPECTS.indexOf(aspect) + 1] ?? SENSOR_ASPECT;

  return (
    <View
      className={`items-center ${isLandscape ? 'flex-col px-1.5 py-2.5' : 'flex-row px-2.5 py-1.5'}`}
    >
      <IconButton
        label="Close"
        icon="close-outline"
        tone="white"
        onPress={onClose}
      />
      <View className="flex-1" />
      {hasTorch && (
        <ToolbarToggle
          label="Torch"
          icon="flashlight-outline"
          isOn={isTorchOn}
          onChange={switchTorch}
        />
      )}
      <ToolbarToggle
        label="Grid"
        icon="grid-outline"
        isOn={isGridOn}
        onChange={isOn => updateOptions({isGridOn: isOn})}
      />
      <ToolbarToggle
        label="Level"
        icon="remove-circle-outline"
        isOn={isLevelOn}
        onChange={isOn => updateOptions({isLevelOn: isOn})}
      />
      {isPhotoMode && (
        <ToolbarToggle
          label="Straighten"
          icon="color-wand-outline"
          isOn={isStraightenOn}
          onChange={isOn => updateOptions({isStraightenOn: isOn})}
        />
      )}
      {isPhotoMode && (
        <Pressable
          role="button"
          accessibilityHint={`Changes the aspect to ${nextAspect}`}
          isRepeatable
          onPress={() => updateOptions({aspect: nextAspect})}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <AppText variant="mono" tone="white">
            {aspect}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
