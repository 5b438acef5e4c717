import {create} from 'zustand';

import {createControlStore} from './createControlStore';

/** In degrees: clockwise from portrait, and upwards from the horizon. */
export const useTiltControls = createControlStore('tilt', {roll: 0, pitch: 0});

type CameraControls = {
  /** The object URL of a picture that replaces the webcam and drawn scene. */
  sceneUrl: string | null;
  hapticTickCount: number;
};

export const useCameraControls = create<CameraControls>(() => ({
  sceneUrl: null,
  hapticTickCount: 0,
}));
