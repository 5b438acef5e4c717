import {View} from 'react-native';

import Pressable from '@/components/common/Pressable';
import {getToggleProps} from '@/components/common/toggleProps';
import type {Shutter} from '@/hooks/capture/useShutter';
import type {CameraMode} from '@/services/capabilities/capture';

const STATES = {
  photo: {
    classes: 'h-[62px] w-[62px] rounded-full bg-white',
    hint: 'Takes a photo',
  },
  video: {
    classes: 'h-[62px] w-[62px] rounded-full bg-red-500',
    hint: 'Starts recording',
  },
  recording: {
    classes: 'h-8 w-8 rounded-md bg-red-500',
    hint: 'Stops recording',
  },
};

type Props = {mode: CameraMode; shutter: Shutter};

export default function ShutterButton({mode, shutter}: Props) {
  const {isReady, isRecording, isBurstAllowed, pressShutter} = shutter;
  const {classes, hint} = STATES[isRecording ? 'recording' : mode];
  return (
    <Pressable
      role="button"
      aria-label="Shutter"
      accessibilityHint={hint}
      {...getToggleProps(mode === 'video' ? isRecording : undefined)}
      disabled={!isReady}
      isRepeatable={isBurstAllowed}
      onPress={pressShutter}
      className={`h-[76px] w-[76px] items-center justify-center rounded-full border-[3px] border-white active:opacity-60 ${isReady ? '' : 'opacity-40'}`}
    >
      <View className={classes} />
    </Pressable>
  );
}
