/** The running camera, and the settings that end with its screen. */

import {create} from 'zustand';

import type {Camera, CameraMode, Point} from '@/services/capabilities/capture';

type Viewfinder = {
  /** Null until the preview is ready. */
  camera: Camera | null;
  mode: CameraMode;
  /** The zoom during a pinch, which is saved only once the pinch ends. */
  pinchZoom: number | null;
  focusPoint: Point | null;
  exposureBias: number;
};

type ViewfinderState = Viewfinder & {
  updateViewfinder: (viewfinder: Partial<Viewfinder>) => void;
  setCamera: (camera: Camera | null) => void;
};

const CAMERA_DEFAULTS = {pinchZoom: null, focusPoint: null, exposureBias: 0};

export const useViewfinderStore = create<ViewfinderState>(set => ({
  ...CAMERA_DEFAULTS,
  camera: null,
  mode: 'photo',
  updateViewfinder: viewfinder => set(viewfinder),
  setCamera: camera => set({...CAMERA_DEFAULTS, camera}),
}));
