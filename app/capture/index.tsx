import {Stack} from 'expo-router';

import CameraControls from '@/components/camera/CameraControls';
import CameraRefused from '@/components/camera/CameraRefused';
import CameraToolbar from '@/components/camera/CameraToolbar';
import DarkScreen from '@/components/camera/DarkScreen';
import ProjectLinkDialog from '@/components/camera/ProjectLinkDialog';
import ShotSheets from '@/components/camera/ShotSheets';
import Viewfinder from '@/components/camera/Viewfinder';
import {useCapture} from '@/hooks/camera/useCapture';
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
