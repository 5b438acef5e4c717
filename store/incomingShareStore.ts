import {create} from 'zustand';

import type {Progress} from '@/utils/cancellation';

export type IncomingShare =
  {status: 'saving'; progress: Progress} | {status: 'saved'; itemIds: string[]};

type IncomingShareState = {
  /** The latest share, until the user has filed it or chosen Later. */
  share: IncomingShare | null;
  /** Counts shares, so that an earlier one cannot update a later one's sheet. */
  shareId: number;
  openShare: (fileCount: number) => number;
  /** False when that share's sheet is no longer open. */
  updateShare: (shareId: number, share: IncomingShare | null) => boolean;
  closeShare: () => void;
};

export const useIncomingShareStore = create<IncomingShareState>((set, get) => ({
  share: null,
  shareId: 0,
  openShare(fileCount) {
    const shareId = get().shareId + 1;
    const progress = {completed: 0, total: fileCount};
    set({shareId, share: {status: 'saving', progress}});
    return shareId;
  },
  updateShare(shareId, share) {
    const isOpen = get().shareId === shareId && get().share !== null;
    if (isOpen) set({share});
    return isOpen;
  },
  closeShare: () => set({share: null}),
}));
