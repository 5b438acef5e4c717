/** A stored marker tells the next launch that the app closed during an import. */

import type {Archive} from '@/services/archive/archive';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {logError} from '@/utils/errors';

/** Its value is the `editorId` of the launch that is importing, or ''. */
const MARKER_KEY = 'runningImport';

export async function runWithImportMarker<Result>(
  {db, editorId}: Archive,
  work: () => Promise<Result>,
): Promise<Result> {
  await setLocalValue(db, MARKER_KEY, editorId);
  try {
    return await work();
  } finally {
    await setLocalValue(db, MARKER_KEY, '').catch((error: unknown) =>
      logError(`Clearing ${MARKER_KEY} failed`, error),
    );
  }
}

/** True, once, if an earlier launch left an import unfinished. */
export async function takeStaleImportMarker({
  db,
  editorId,
}: Archive): Promise<boolean> {
  const marker = await getLocalValue(db, MARKER_KEY);
  if (!marker || marker === editorId) return false;
  await setLocalValue(db, MARKER_KEY, '');
  return true;
}
