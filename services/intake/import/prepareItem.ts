/** Stages an inspected file and renders its thumbnail, before any row exists. */

import {toImportedId} from '@/services/archive/importedItems';
import type {MediaCapabilities} from '@/services/capabilities/media';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {listJpegSegments} from '@/services/metadata/containers/jpeg';
import {FORMATS} from '@/services/metadata/formats';
import type {Metadata} from '@/services/metadata/readMetadata';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import {renderThumbnail} from '@/services/pictures/thumbnail';
import {assertValidRecord, type Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {UserFacingError} from '@/utils/errors';

import {createPendingItem, type PendingItem} from '../addItem';
import type {InspectedFile} from './inspectFile';
import type {StagingArea} from './stagingArea';

export type PreparedItem = PendingItem & {thumbnailUri: string};

/** This is also the test that the device can decode the file. */
async function renderPreview(
  {images, videos}: MediaCapabilities,
  metadata: Metadata,
  uri: string,
  {temporaryUris}: StagingArea,
) {
  const frame =
    FORMATS[metadata.format].kind === 'video'
      ? await enqueueDecode(() => videos.extractFrame(uri))
      : null;
  if (frame) temporaryUris.add(frame.uri);
  const thumbnail = await renderThumbnail(
    images,
    frame?.uri ?? uri,
    frame ?? metadata,
  );
  temporaryUris.add(thumbnail.uri);
  return {thumbnailUri: thumbnail.uri, durationSec: frame?.durationSec ?? null};
}

export async function prepareItem(
  {archive, device}: Services<'images' | 'videos'>,
  file: InspectedFile,
  fields: Partial<Item> & Pick<Item, 'source'>,
  staging: StagingArea,
): Promise<PreparedItem> {
  const {contentHash} = file;
  const {capturedAt, isDateEstimated} = file.date;
  const {format, width, height} = file.metadata;
  const {kind, extension, label} = FORMATS[format];
  // The extension follows the content, because video players go by it.
  const uri = await staging.stageFile(file, `.${extension}`);
  const preview = await renderPreview(
    device,
    file.metadata,
    uri,
    staging,
  ).catch(async (cause: unknown) => {
    // Only the headers have been read so far. This rejects if the end is missing.
    if (format === 'jpeg')
      await listJpegSegments(await openByteReader(archive.files, uri));
    const reason = `This device cannot open this ${label} file`;
    throw new UserFacingError(reason, {cause});
  });
  const {thumbnailUri, durationSec} = preview;
  const pendingItem = createPendingItem(
    archive,
    {uri, extension},
    {
      ...fields,
      id: toImportedId(contentHash),
      kind,
      contentHash,
      capturedAt,
      isDateEstimated: fields.isDateEstimated ?? isDateEstimated,
      width,
      height,
      durationSec,
    },
  );
  // An invalid record fails here, alone, and not in the commit of its batch.
  assertValidRecord(pendingItem.item);
  return {...pendingItem, thumbnailUri};
}
