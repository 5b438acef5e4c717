import {View} from 'react-native';

import type {Shutter} from '@/hooks/capture/useShutter';
import {useWindowShape} from '@/hooks/useWindowShape';
import {useCameraStore} from '@/store/cameraStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

import LastShotButton from './LastShotButton';
import LookPicker from './LookPicker';
import RecordingTimer from './RecordingTimer';
import ShutterButton from './ShutterButton';
import TextOption from './TextOption';
import ZoomButton from './ZoomButton';

const MODES = [
  {mode: 'photo', label: 'Photo'},
  {mode: 'video', label: 'Video'},
] as const;

const PORTRAIT_CLASSES = {
  root: 'w-full max-w-[440px] flex-col',
  looks: 'min-h-11',
  shutter: 'flex-row px-8 py-3',
  modes: 'flex-row gap-5',
};

const LANDSCAPE_CLASSES = {
  root: 'h-full max-h-[360px] flex-row',
  looks: 'min-w-28',
  shutter: 'flex-col-reverse py-6',
  modes: 'flex-col px-3',
};

type Props = {shutter: Shutter};

/** Under the thumb: below the viewfinder in portrait, beside it in landscape. */
export default function CameraControls({shutter}: Props) {
  const {isLandscape} = useWindowShape();
  const classes = isLandscape ? LANDSCAPE_CLASSES : PORTRAIT_CLASSES;
  const look = useCameraStore(state => state.look);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const mode = useViewfinderStore(state => state.mode);
  const updateViewfinder = useViewfinderStore(state => state.updateViewfinder);

  return (
    <View className={`grow justify-center self-center ${classes.root}`}>
      <View className={`justify-center ${classes.looks}`}>
        {mode === 'photo' && (
          <LookPicker
            look={look}
            onChange={id => updateOptions({look: id})}
            isVertical={isLandscape}
          />
        )}
        {shutter.isRecording && <RecordingTimer />}
      </View>
      <View className={`items-center justify-between ${classes.shutter}`}>
        <LastShotButton disabled={shutter.isBusy} />
        <ShutterButton mode={mode} shutter={shutter} />
        <ZoomButton />
      </View>
      <View className={`justify-center ${classes.modes}`}>
        {MODES.map(option => (
          <TextOption
            key={option.mode}
            label={option.label}
            selected={option.mode === mode}
            selectedTone="white"
            disabled={shutter.isBusy}
            onPress={() => updateViewfinder({mode: option.mode})}
          />
        ))}
      </View>
    </View>
  );
}
