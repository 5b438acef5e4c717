/** Developing derives the shown file, the thumbnail and the hash of an item. */

import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';

import {updateItems} from '@/services/archive/items';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {removeUnreferencedMedia} from '@/services/media/mediaCleanup';
import {
  getMediaUri,
  getOriginalFile,
  listMediaFiles,
  storeDerivedFile,
  type MediaNames,
} from '@/services/media/mediaFiles';
import type {Item, RecordChange} from '@/services/records/records';
import type {Services} from '@/services/services';
import {findAutoEdits} from '@/services/straighten/autoEdits';

import {hasAdjustments, normalizeEdits, type Adjustments} from './edits';
import {readImageSize} from './readImageSize';
import {renderAdjustments} from './renderAdjustments';
import {createThumbnail} from './thumbnail';

export type DevelopServices = Services<'images' | 'videos' | 'renderPicture'>;

type DevelopedFields = MediaNames & Partial<Item>;

async function developVideo(
  services: DevelopServices,
  item: Item,
  originalUri: string,
): Promise<DevelopedFields> {
  const {uri, width, height, durationSec} =
    await services.device.videos.extractFrame(originalUri);
  try {
    const thumbName = await createThumbnail(services, item.id, uri);
    const {fileName, originalName} = item;
    return {fileName, originalName, thumbName, width, height, durationSec};
  } finally {
    await services.archive.files.remove(uri);
  }
}

async function developAdjustedPhoto(
  services: DevelopServices,
  item: Item,
  originalUri: string,
): Promise<DevelopedFields> {
  const {files} = services.archive;
  const image = await renderAdjustments(services, originalUri, item);
  try {
    return {
      thumbName: await createThumbnail(services, item.id, image.uri),
      fileName: await storeDerivedFile(files, 'developed', item.id, image.uri),
      originalName: getOriginalFile(item).name,
      width: image.width,
      height: image.height,
    };
  } finally {
    await files.remove(image.uri);
  }
}

async function developPlainPhoto(
  services: DevelopServices,
  item: Item,
  originalUri: string,
): Promise<DevelopedFields> {
  // An item that is being reverted still has the size of its developed file.
  const {width, height} =
    item.originalName === null
      ? item
      : await readImageSize(services.archive.files, originalUri);
  return {
    thumbName: await createThumbnail(services, item.id, originalUri),
    fileName: getOriginalFile(item).name,
    originalName: null,
    width,
    height,
  };
}

function selectDeveloper(item: Item) {
  if (item.kind === 'video') return developVideo;
  return hasAdjustments(item) ? developAdjustedPhoto : developPlainPhoto;
}

async function developFiles(services: DevelopServices, item: Item) {
  const {files} = services.archive;
  const uri = getMediaUri(files, getOriginalFile(item));
  return {
    contentHash: item.contentHash ?? (await files.computeHash(uri)),
    ...(await selectDeveloper(item)(services, item, uri)),
  };
}

/** Removes the files that `change` replaced, or without one the new files. */
function removeUnusedFiles(
  {archive}: DevelopServices,
  developed: DevelopedFields,
  change: RecordChange<Item> | undefined,
): Promise<void> {
  const newFiles = listMediaFiles(developed);
  const candidates = change?.previous
    ? differenceBy(listMediaFiles(change.previous), newFiles, 'name')
    : newFiles;
  return removeUnreferencedMedia(
    archive,
    candidates.filter(file => file.directory !== 'originals'),
  );
}

/** The edits of `item`, with the straightening that the camera asked for. */
async function resolveEdits(services: DevelopServices, item: Item) {
  if (!item.edits?.isAutoPending) return item.edits;
  const {edits} = await findAutoEdits(services, item, item.edits);
  return normalizeEdits(edits);
}

/** Develops a queued item. An adjustment or sync made meanwhile wins. */
export async function developItem(
  services: DevelopServices,
  item: Item,
): Promise<void> {
  const edits = await resolveEdits(services, item);
  const developed = await developFiles(services, {...item, edits});
  const isStillQueued = (current: Item) =>
    current.thumbName === null &&
    current.look === item.look &&
    isEqual(current.edits, item.edits);
  const [change] = await updateItems(
    services.archive,
    [item.id],
    current => (isStillQueued(current) ? {...developed, edits} : {}),
    'background',
  );
  await removeUnusedFiles(services, developed, change);
}

/**
 * Develops a photo again from its untouched file. The files come first and the
 * user edit last, so a failure leaves the item as it was.
 */
export async function adjustItem(
  services: DevelopServices,
  item: Item,
  {look, edits}: Adjustments,
): Promise<void> {
  await assertFreeSpace(services.archive.files);
  const developed = await developFiles(services, {...item, look, edits});
  const fields = {...developed, look, edits};
  const [change] = await updateItems(services.archive, [item.id], fields);
  await removeUnusedFiles(services, developed, change);
}
