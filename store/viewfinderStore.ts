/** The running camera, and the settings that end with its screen. */

import {create} from 'zustand';

import type {Camera, CameraMode, Point} from '@/services/capabilities/capture';

type Viewfinder = {
  /** Null until the preview is ready. */
  camera: Camera | null;
  mode: CameraMode;
  zoom: number;
  isTorchOn: boolean;
  focusPoint: Point | null;
  exposureBias: number;
};

type ViewfinderState = Viewfinder & {
  updateViewfinder: (viewfinder: Partial<Viewfinder>) => void;
  setCamera: (camera: Camera | null) => void;
  resetViewfinder: () => void;
};

const SCREEN_DEFAULTS = {mode: 'photo', zoom: 1, isTorchOn: false} as const;
const CAMERA_DEFAULTS = {focusPoint: null, exposureBias: 0};

export const useViewfinderStore = create<ViewfinderState>(set => ({
  ...SCREEN_DEFAULTS,
  ...CAMERA_DEFAULTS,
  camera: null,
  updateViewfinder: viewfinder => set(viewfinder),
  setCamera: camera => set({...CAMERA_DEFAULTS, camera}),
  resetViewfinder: () => set(SCREEN_DEFAULTS),
}));
