import {create} from 'zustand';

import type {LocationFix} from '@/services/capabilities/capture';
import {pickRunFiling, type KeptRun} from '@/services/intake/capture/keptRun';
import {updateRun} from '@/services/intake/capture/runs';
import type {Item} from '@/services/records/records';

type QuickFileStage = 'sheet' | 'banner' | 'addMore';

type QuickFileState = {
  /** What is shown for the last shot. */
  stage: QuickFileStage | null;
  /** The shot before the last, which "Label for previous" describes. */
  previousShotId: string | null;
  run: KeptRun | null;
  /** Where a run would start. */
  position: LocationFix | null;
  setStage: (stage: QuickFileStage | null) => void;
  setPreviousShotId: (previousShotId: string | null) => void;
  startRun: (
    keptItem: Item,
    presetProjectId: string | null,
    nowMs: number,
  ) => void;
  addRunShot: (itemId: string, nowMs: number) => void;
  removeRunShot: (itemId: string) => void;
  /** Ends the run if it has been idle too long or `position` is too far away. */
  checkRun: (nowMs: number, position: LocationFix | null) => void;
  endRun: () => void;
};

export const useQuickFileStore = create<QuickFileState>(set => ({
  stage: null,
  previousShotId: null,
  run: null,
  position: null,
  setStage: stage => set({stage}),
  setPreviousShotId: previousShotId => set({previousShotId}),
  startRun: (keptItem, presetProjectId, nowMs) =>
    set(({position}) => ({
      run: {
        keptId: keptItem.id,
        shotIds: [],
        filing: pickRunFiling(keptItem),
        presetProjectId,
        lastActivityMs: nowMs,
        origin: position,
      },
    })),
  addRunShot: (itemId, nowMs) =>
    set(({run}) => ({
      run: run && {
        ...run,
        shotIds: [...run.shotIds, itemId],
        lastActivityMs: nowMs,
      },
    })),
  removeRunShot: itemId =>
    set(({run}) => ({
      run: run && {...run, shotIds: run.shotIds.filter(id => id !== itemId)},
    })),
  checkRun: (nowMs, position) =>
    set(({run}) => ({position, run: updateRun(run, nowMs, position)})),
  endRun: () => set({run: null}),
}));
