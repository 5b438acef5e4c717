/** Stages an inspected file and makes its thumbnail, before any row exists. */

import type {Archive} from '@/services/archive/archive';
import {assertFreeSpace} from '@/services/archive/freeSpace';
import {removeUnreferencedMedia} from '@/services/archive/mediaCleanup';
import {
  createTemporaryUri,
  listMediaFiles,
} from '@/services/archive/mediaFiles';
import type {Item} from '@/services/archive/records';
import type {ImageFile, RenderOptions} from '@/services/capabilities/media';
import {FORMATS} from '@/services/metadata/formats';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import {createThumbnail} from '@/services/pictures/thumbnail';
import type {Services} from '@/services/services';
import {UserFacingError} from '@/utils/errors';

import {createPendingItem, type PendingItem, type StagedFile} from '../addItem';
import type {InspectedFile} from './inspectFile';

/** The extension follows the content, because video players go by it. */
async function stageFile(
  archive: Archive,
  file: InspectedFile,
  temporaryUris: Set<string>,
): Promise<StagedFile> {
  const {extension} = FORMATS[file.metadata.format];
  const uri = createTemporaryUri(archive, `.${extension}`);
  temporaryUris.add(uri);
  if (file.isTemporary) {
    await archive.files.move(file.uri, uri);
  } else {
    await assertFreeSpace(archive.files, file.size);
    await archive.files.copy(file.uri, uri);
  }
  return {uri, extension};
}

/** Making the thumbnail is also the test that this device decodes the file. */
async function createPreview(
  {archive, device}: Services<'images' | 'videos'>,
  itemId: string,
  {uri, metadata}: InspectedFile,
  temporaryUris: Set<string>,
): Promise<Pick<Item, 'thumbName' | 'durationSec'>> {
  const {kind, label} = FORMATS[metadata.format];

  async function trackDecode<File extends ImageFile>(decode: Promise<File>) {
    const imageFile = await decode.catch((cause: unknown) => {
      const reason = `This device cannot open this ${label} file`;
      throw new UserFacingError(reason, {cause});
    });
    temporaryUris.add(imageFile.uri);
    return imageFile;
  }

  const frame =
    kind === 'video'
      ? await trackDecode(enqueueDecode(() => device.videos.extractFrame(uri)))
      : null;
  const renderJpeg = (imageUri: string, options: RenderOptions) =>
    trackDecode(device.images.renderJpeg(imageUri, options));
  const thumbName = await createThumbnail(
    {archive, device: {images: {renderJpeg}}},
    itemId,
    frame?.uri ?? uri,
  );
  return {thumbName, durationSec: frame?.durationSec ?? null};
}

export async function prepareItem(
  services: Services<'images' | 'videos'>,
  file: InspectedFile,
  fields: Partial<Item> & Pick<Item, 'source'>,
  temporaryUris: Set<string>,
): Promise<PendingItem> {
  const {archive} = services;
  const {format, width, height} = file.metadata;
  const id = archive.createId();
  const staged = await stageFile(archive, file, temporaryUris);
  const stagedFile = {...file, uri: staged.uri};
  const preview = await createPreview(services, id, stagedFile, temporaryUris);
  return createPendingItem(archive, staged, {
    id,
    kind: FORMATS[format].kind,
    contentHash: file.contentHash,
    capturedAt: file.capturedAt,
    width,
    height,
    ...file.metadata.position,
    ...preview,
    ...fields,
  });
}
