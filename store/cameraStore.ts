import {create} from 'zustand';

type CameraState = {projectId: string | null};

export const useCameraStore = create<CameraState>(() => ({projectId: null}));
