/** The names in an exported archive. Every later release must read them. */

import {getMediaPath, type MediaFile} from '@/services/media/mediaFiles';
import {toLocalTimestamp} from '@/utils/dates';
import {removeExtension} from '@/utils/fileNames';

export const RECORDS_FILE_NAME = 'archive.jsonl';
export const ARCHIVE_NAME_PREFIX = 'spolia-archive-';

/** "2026-05-14", in this device's time zone. */
export function getLocalDate(epochMs: number): string {
  return toLocalTimestamp(epochMs).slice(0, 10);
}

/** Adobe's tools look for a sidecar under the file's name less its extension. */
export function getSidecarPath(file: MediaFile): string {
  return `${removeExtension(getMediaPath(file))}.xmp`;
}
