import {create} from 'zustand';

type MediaState = {
  /** Increases when media files arrive, so views of missing files retry. */
  revision: number;
  incrementRevision: () => void;
};

export const useMediaStore = create<MediaState>(set => ({
  revision: 0,
  incrementRevision: () => set(state => ({revision: state.revision + 1})),
}));
