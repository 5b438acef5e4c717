import {create} from 'zustand';

import type {LocationFix} from '@/services/capabilities/capture';
import {updateRun, type Run} from '@/services/intake/capture/runs';

type QuickFileStage = 'sheet' | 'banner' | 'addMore';

type QuickFileState = {
  /** What is shown for the last shot. */
  stage: QuickFileStage | null;
  /** The shot before the last, which "Label for previous" describes. */
  previousShotId: string | null;
  run: Run | null;
  /** Where a run would start. */
  position: LocationFix | null;
  setStage: (stage: QuickFileStage | null) => void;
  setPreviousShotId: (previousShotId: string | null) => void;
  startRun: (nowMs: number) => void;
  extendRun: (nowMs: number) => void;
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
  startRun: nowMs =>
    set(({position}) => ({run: {lastActivityMs: nowMs, origin: position}})),
  extendRun: nowMs =>
    set(({run}) => ({run: run && {...run, lastActivityMs: nowMs}})),
  checkRun: (nowMs, position) =>
    set(({run}) => ({position, run: updateRun(run, nowMs, position)})),
  endRun: () => set({run: null}),
}));
