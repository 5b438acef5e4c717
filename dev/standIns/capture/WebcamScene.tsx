import {CameraView} from 'expo-camera';
import {useEffect, useState, type ReactNode} from 'react';

import type {Scene} from './frames';

type Props = {
  onLoad: (scene: Scene) => void;
  /** Shown where there is no webcam, or the browser refuses it. */
  fallback: ReactNode;
};

async function detectWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(device => device.kind === 'videoinput');
}

/** Like iOS, crops stills to the shape of the preview. */
function toScene(element: HTMLVideoElement): Scene {
  const {videoWidth, videoHeight, clientWidth, clientHeight} = element;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  return {
    element,
    sourceSize: {width: videoWidth, height: videoHeight},
    photoSize: {
      width: Math.round(clientWidth * scale),
      height: Math.round(clientHeight * scale),
    },
  };
}

export default function WebcamScene({onLoad, fallback}: Props) {
  const [hasWebcam, setHasWebcam] = useState<boolean>();

  useEffect(() => {
    void detectWebcam().then(setHasWebcam);
  }, []);

  if (hasWebcam === undefined) return null;
  if (!hasWebcam) return fallback;
  return (
    <div
      style={{display: 'flex', height: '100%'}}
      // `onCameraReady` comes before the first frame.
      onLoadedDataCapture={event =>
        onLoad(toScene(event.target as HTMLVideoElement))
      }
    >
      <CameraView style={{flex: 1}} onMountError={() => setHasWebcam(false)} />
    </div>
  );
}
