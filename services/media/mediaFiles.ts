/** Where an item's files live. Records store names, never paths. */

import type {Archive} from '@/services/archive/archive';
import type {FileStore} from '@/services/capabilities/storage';
import type {Item} from '@/services/records/records';
import {NAME_HASH_LENGTH} from '@/services/records/recordText';
import {joinUri} from '@/utils/uri';

const MEDIA_DIRECTORIES = ['originals', 'developed', 'thumbnails'] as const;
const TEMPORARY_DIRECTORY = 'spolia-temporary';

export type MediaDirectory = (typeof MEDIA_DIRECTORIES)[number];
export type MediaFile = {directory: MediaDirectory; name: string};
export type MediaNames = Pick<Item, 'fileName' | 'originalName' | 'thumbName'>;

export function getMediaDirectoryUri(
  files: FileStore,
  directory: MediaDirectory,
): string {
  return joinUri(files.documentUri, directory);
}

/** The path within the archive, which also identifies the file. */
export function getMediaPath({directory, name}: MediaFile): string {
  return `${directory}/${name}`;
}

export function getMediaUri(files: FileStore, file: MediaFile): string {
  return joinUri(getMediaDirectoryUri(files, file.directory), file.name);
}

/** The untouched file, as it was captured or imported. */
export function getOriginalFile(item: MediaNames): MediaFile {
  return {directory: 'originals', name: item.originalName ?? item.fileName};
}

/** The full-size file that is shown and exported. */
export function getDisplayFile(item: MediaNames): MediaFile {
  return item.originalName === null
    ? getOriginalFile(item)
    : {directory: 'developed', name: item.fileName};
}

export function getThumbnailFile({
  thumbName,
}: Pick<Item, 'thumbName'>): MediaFile | null {
  return thumbName === null ? null : {directory: 'thumbnails', name: thumbName};
}

/** The names of `item` before developing, which makes its other files again. */
export function getUndevelopedNames(item: MediaNames): MediaNames {
  return {
    fileName: getOriginalFile(item).name,
    originalName: null,
    thumbName: null,
  };
}

/** Every file that `item` names. A tombstone names none. */
export function listMediaFiles(item: MediaNames): MediaFile[] {
  if (item.fileName === '') return [];
  const developedFile = item.originalName ? getDisplayFile(item) : null;
  return [getOriginalFile(item), developedFile, getThumbnailFile(item)].filter(
    file => file !== null,
  );
}

/** An unused URI in a directory that is emptied at every launch. */
export function createTemporaryUri(archive: Archive, suffix = ''): string {
  const name = archive.createId() + suffix;
  return joinUri(archive.files.cacheUri, TEMPORARY_DIRECTORY, name);
}

/**
 * Moves a rendered JPEG into the archive as `<itemId>.<hash>.jpg` and returns
 * that name. A name never changes content, so caches and sync can trust it.
 */
export async function storeDerivedFile(
  files: FileStore,
  directory: Exclude<MediaDirectory, 'originals'>,
  itemId: string,
  sourceUri: string,
): Promise<string> {
  const hash = await files.computeHash(sourceUri);
  const name = `${itemId}.${hash.slice(0, NAME_HASH_LENGTH)}.jpg`;
  await files.move(sourceUri, getMediaUri(files, {directory, name}));
  return name;
}

export async function prepareDirectories(files: FileStore): Promise<void> {
  const temporaryUri = joinUri(files.cacheUri, TEMPORARY_DIRECTORY);
  await files.remove(temporaryUri);
  await files.createDirectory(temporaryUri);
  for (const directory of MEDIA_DIRECTORIES) {
    await files.createDirectory(getMediaDirectoryUri(files, directory));
  }
}

/** Every media file on this device, whether or not an item names it. */
export async function listLocalMedia(files: FileStore): Promise<MediaFile[]> {
  const listings = await Promise.all(
    MEDIA_DIRECTORIES.map(async directory => {
      const names = await files.listNames(
        getMediaDirectoryUri(files, directory),
      );
      return names.map(name => ({directory, name}));
    }),
  );
  return listings.flat();
}
