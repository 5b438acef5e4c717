import union from 'lodash/union';

import {useItem} from '@/hooks/useItem';
import {useServices} from '@/hooks/useServices';
import {getRunFields} from '@/services/intake/capture/keptRun';
import type {Item} from '@/services/records/records';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useCaptureProject} from './useCaptureProject';
import {useShotLocator} from './useShotLocator';

export type ShotCapture = (fields: Partial<Item>) => Promise<Item>;

/** A shot that a run has already filed needs no sheet. */
function showSavedShot(item: Item, nowMs: number) {
  const {lastShotId, updateOptions} = useCameraStore.getState();
  const quickFile = useQuickFileStore.getState();
  updateOptions({lastShotId: item.id});
  quickFile.setPreviousShotId(item.kind === 'photo' ? lastShotId : null);
  quickFile.setStage(item.type === null ? 'sheet' : 'banner');
  quickFile.addRunShot(item.id, nowMs);
}

/** Gives each shot its project, location and run, then offers Quick File. */
export function useShotSaver(isActive: boolean) {
  const {archive} = useServices();
  const locator = useShotLocator(isActive);
  const project = useCaptureProject();
  const keptId = useQuickFileStore(state => state.run?.keptId ?? null);
  const keptItem = useItem(keptId);
  const isInRun = keptId !== null;
  const checkRun = useQuickFileStore(state => state.checkRun);

  // Checked at the shutter too, because timers stop while the device sleeps.
  function getShotFields(): Partial<Item> {
    checkRun(archive.getTime(), locator.getRecentFix());
    const {run} = useQuickFileStore.getState();
    const fields = run ? getRunFields(run, keptItem ?? null) : {};
    return {
      ...fields,
      projectIds: union(fields.projectIds, project && [project.id]),
    };
  }

  async function saveShot(capture: ShotCapture) {
    const fields = getShotFields();
    const item = await locator.locateShot(coordinates =>
      capture({...fields, ...coordinates}),
    );
    showSavedShot(item, archive.getTime());
  }

  return {
    saveShot,
    isInRun,
    isLoaded: project !== undefined && !(isInRun && keptItem === undefined),
  };
}
