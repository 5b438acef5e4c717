import {Stack} from 'expo-router';

import CameraControls from '@/components/capture/CameraControls';
import CameraRefused from '@/components/capture/CameraRefused';
import CameraToolbar from '@/components/capture/CameraToolbar';
import DarkScreen from '@/components/capture/DarkScreen';
import ProjectLinkDialog from '@/components/capture/ProjectLinkDialog';
import ShotSheets from '@/components/capture/ShotSheets';
import Viewfinder from '@/components/capture/Viewfinder';
import {useCapture} from '@/hooks/capture/useCapture';
import {useWindowShape} from '@/hooks/useWindowShape';

// A swipe back would unmount the preview under a recording.
const SCREEN_OPTIONS = {gestureEnabled: false};

export default function CaptureRoute() {
  const {isRefused, isRunning, shutter, closeCamera} = useCapture();
  const {isLandscape} = useWindowShape();

  if (isRefused) return <CameraRefused onClose={closeCamera} />;
  return (
    <>
      <DarkScreen className={isLandscape ? 'flex-row' : 'flex-col'}>
        <Stack.Screen options={SCREEN_OPTIONS} />
        <CameraToolbar onClose={closeCamera} />
        <Viewfinder
          isRunning={isRunning}
          isTakingPhoto={shutter.isBusy && !shutter.isRecording}
        />
        <CameraControls shutter={shutter} />
      </DarkScreen>
      <ShotSheets />
      <ProjectLinkDialog />
    </>
  );
}
