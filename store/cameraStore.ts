/** What the camera remembers between launches. */

import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {SENSOR_ASPECT, type Aspect} from '@/constants/aspects';

import {getPersistOptions} from './persistence';

type CameraOptions = {
  isGridOn: boolean;
  isLevelOn: boolean;
  isStraightenOn: boolean;
  aspect: Aspect;
  look: string | null;
  zoom: number;
  /** When the torch was last known to be lit. Null while it is switched off. */
  torchLitAtMs: number | null;
  /** The project that new shots go into. */
  projectId: string | null;
  lastShotId: string | null;
  /** The shot that "Same as last" and "Keep" copy. */
  lastFiledId: string | null;
};

type CameraState = CameraOptions & {
  updateOptions: (options: Partial<CameraOptions>) => void;
};

export const useCameraStore = create<CameraState>()(
  persist(
    set => ({
      isGridOn: true,
      isLevelOn: true,
      isStraightenOn: false,
      aspect: SENSOR_ASPECT,
      look: null,
      zoom: 1,
      torchLitAtMs: null,
      projectId: null,
      lastShotId: null,
      lastFiledId: null,
      updateOptions: options => set(options),
    }),
    getPersistOptions('camera'),
  ),
);
