/** Stages an inspected file and renders its thumbnail, before any row exists. */

import type {MediaCapabilities} from '@/services/capabilities/media';
import {FORMATS} from '@/services/metadata/formats';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import {renderThumbnail} from '@/services/pictures/thumbnail';
import {assertValidRecord, type Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {UserFacingError} from '@/utils/errors';

import {createPendingItem, type PendingItem} from '../addItem';
import {toImportedId} from './duplicates';
import type {InspectedFile} from './inspectFile';
import type {StagingArea} from './stagingArea';

export type PreparedItem = PendingItem & {thumbnailUri: string};

/** This is also the test that the device can decode the file. */
async function renderPreview(
  {images, videos}: MediaCapabilities,
  kind: Item['kind'],
  uri: string,
  {temporaryUris}: StagingArea,
) {
  const frame =
    kind === 'video'
      ? await enqueueDecode(() => videos.extractFrame(uri))
      : null;
  if (frame) temporaryUris.add(frame.uri);
  const thumbnail = await renderThumbnail(images, frame?.uri ?? uri);
  temporaryUris.add(thumbnail.uri);
  return {thumbnailUri: thumbnail.uri, durationSec: frame?.durationSec ?? null};
}

export async function prepareItem(
  {archive, device}: Services<'images' | 'videos'>,
  file: InspectedFile,
  fields: Partial<Item> & Pick<Item, 'source'>,
  staging: StagingArea,
): Promise<PreparedItem> {
  const {contentHash, capturedAt} = file;
  const {format, width, height, position} = file.metadata;
  const {kind, extension, label} = FORMATS[format];
  // The extension follows the content, because video players go by it.
  const uri = await staging.stageFile(file, `.${extension}`);
  const preview = await renderPreview(device, kind, uri, staging).catch(
    (cause: unknown) => {
      const reason = `This device cannot open this ${label} file`;
      throw new UserFacingError(reason, {cause});
    },
  );
  const {thumbnailUri, durationSec} = preview;
  const pendingItem = createPendingItem(
    archive,
    {uri, extension},
    {
      ...fields,
      ...position,
      id: toImportedId(contentHash),
      kind,
      contentHash,
      capturedAt,
      width,
      height,
      durationSec,
    },
  );
  // An invalid record fails here, alone, and not in the commit of its batch.
  assertValidRecord(pendingItem.item);
  return {...pendingItem, thumbnailUri};
}
