/** What the archive takes on this device. */

import orderBy from 'lodash/orderBy';

import {getItem} from '@/services/archive/items';
import {DATABASE_NAME} from '@/services/archive/openArchive';
import {listTrashedIds} from '@/services/archive/trash';
import {SNAPSHOT_NAME} from '@/services/backup/recovery/snapshot';
import {
  measureLocalMedia,
  type MeasuredFile,
} from '@/services/media/mediaSizes';
import {findItemIdByFile, getMediaStem} from '@/services/media/mediaTracking';
import {FORMATS} from '@/services/metadata/formats';
import {isActiveRecord, type Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import type {JobOptions} from '@/utils/cancellation';
import {getExtension} from '@/utils/uri';

const LARGEST_FILE_COUNT = 5;

const VIDEO_EXTENSIONS: string[] = Object.values(FORMATS)
  .filter(({kind}) => kind === 'video')
  .map(({extension}) => extension);

export type StorageKind =
  'photos' | 'videos' | 'developed' | 'thumbnails' | 'trash' | 'database';

export type StorageUsage = {
  bytesByKind: Record<StorageKind, number>;
  largestItems: {item: Item; size: number}[];
  freeBytes: number;
};

function getKind(
  {directory, name}: MeasuredFile,
  trashedIds: Set<string>,
): StorageKind {
  if (trashedIds.has(getMediaStem(name))) return 'trash';
  if (directory !== 'originals') return directory;
  return VIDEO_EXTENSIONS.includes(getExtension(name)) ? 'videos' : 'photos';
}

export async function measureStorage(
  {archive, device: {databaseFiles}}: Services<'databaseFiles'>,
  options?: JobOptions,
): Promise<StorageUsage> {
  const files = await measureLocalMedia(archive, options);
  const trashedIds = new Set(await listTrashedIds(archive));
  const bytesByKind = {
    photos: 0,
    videos: 0,
    developed: 0,
    thumbnails: 0,
    trash: 0,
    database: 0,
  };
  for (const file of files) bytesByKind[getKind(file, trashedIds)] += file.size;
  for (const name of [DATABASE_NAME, SNAPSHOT_NAME]) {
    bytesByKind.database += (await databaseFiles.getSize(name)) ?? 0;
  }

  const originals = files.filter(({directory}) => directory === 'originals');
  const largestItems: StorageUsage['largestItems'] = [];
  for (const file of orderBy(originals, 'size', 'desc')) {
    if (largestItems.length === LARGEST_FILE_COUNT) break;
    if (getKind(file, trashedIds) === 'trash') continue;
    const item = await getItem(
      archive,
      await findItemIdByFile(archive.db, file),
    );
    if (item && isActiveRecord(item))
      largestItems.push({item, size: file.size});
  }
  return {
    bytesByKind,
    largestItems,
    freeBytes: await archive.files.getFreeBytes(),
  };
}
