/** Analyses items from their thumbnails, which every device holds. */

import {notifyDerivedChange} from '@/services/archive/archive';
import {
  listUnanalysedThumbnails,
  storeAnalyses,
  type AnalysisRow,
  type ThumbnailRow,
} from '@/services/database/pictureAnalyses';
import {getMediaUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';
import {logError} from '@/utils/errors';

import {analysePicture, ANALYSIS_EDGE} from './analysePicture';

/** Null while the thumbnail is absent or cannot be decoded. */
async function analyseThumbnail(
  {archive, device}: Services<'images'>,
  row: ThumbnailRow,
): Promise<AnalysisRow | null> {
  const {files} = archive;
  const uri = getMediaUri(files, {
    directory: 'thumbnails',
    name: row.thumbName,
  });
  try {
    return {
      ...row,
      ...analysePicture(await device.images.readPixels(uri, ANALYSIS_EDGE)),
    };
  } catch (error) {
    if (await files.getInfo(uri))
      logError(`Thumbnail ${row.thumbName} was not analysed`, error);
    return null;
  }
}

/**
 * Stores an analysis for those of `itemIds` that need one, and resolves to
 * their number. It stores none if `shouldContinue` resolves to false.
 */
export async function storeMissingAnalyses(
  services: Services<'images'>,
  itemIds: readonly string[],
  shouldContinue = async () => true,
): Promise<number> {
  const {db} = services.archive;
  const analyses: AnalysisRow[] = [];
  for (const row of await listUnanalysedThumbnails(db, itemIds)) {
    if (!(await shouldContinue())) return 0;
    const analysis = await analyseThumbnail(services, row);
    if (analysis) analyses.push(analysis);
  }
  await storeAnalyses(db, analyses);
  return analyses.length;
}

/** Analyses a few items now, ahead of the background task. */
export async function analyseItems(
  services: Services<'images'>,
  itemIds: readonly string[],
): Promise<void> {
  const storedCount = await storeMissingAnalyses(services, itemIds);
  if (storedCount > 0) notifyDerivedChange(services.archive);
}
