import pLimit from 'p-limit';

import type {BytePlan} from '@/services/capabilities/exports';
import type {FileStore} from '@/services/capabilities/storage';
import {
  getDisplayFile,
  getMediaUri,
  getOriginalFile,
} from '@/services/media/mediaFiles';
import {
  MalformedFileError,
  openByteReader,
} from '@/services/metadata/containers/byteReader';
import {FORMATS, UnsupportedFormatError} from '@/services/metadata/formats';
import {readMetadata} from '@/services/metadata/readMetadata';
import {
  UncleanableFileError,
  type ItemMetadata,
} from '@/services/metadata/write/outputMetadata';
import {isWritableFormat, planFile} from '@/services/metadata/write/planFile';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {isDiskFullError} from '@/utils/errors';
import {createYielder} from '@/utils/timeSlicing';

import type {TextFilter} from './location/sharedItem';

const CONVERSION_OPTIONS = {quality: 0.95};

const CONTENT_ERRORS = [
  MalformedFileError,
  UnsupportedFormatError,
  UncleanableFileError,
];

export type ItemPlan = {plan: BytePlan; extension: string; mimeType: string};

/** True where the file's content, and not the device, stopped the export. */
export function isContentError(error: unknown): boolean {
  return CONTENT_ERRORS.some(errorClass => error instanceof errorClass);
}

const planQueue = pLimit(1);
const yieldIfDue = createYielder();

/**
 * Planning occupies the JavaScript thread. Interleaved plans would all finish
 * together, with no write running and no touch served until then.
 */
const enqueuePlan: typeof planFile = (...args) =>
  planQueue(async () => {
    await yieldIfDue();
    return planFile(...args);
  });

async function openSource(files: FileStore, uri: string) {
  const reader = await openByteReader(files, uri);
  return {uri, reader, metadata: await readMetadata(reader)};
}

async function convertToJpeg({device}: Services<'images'>, uri: string) {
  try {
    const render = () => device.images.renderJpeg(uri, CONVERSION_OPTIONS);
    return (await enqueueDecode(render)).uri;
  } catch (cause) {
    if (isDiskFullError(cause)) throw cause;
    throw new UncleanableFileError(`Cannot decode ${uri}`, {cause});
  }
}

/** Plans the exported file. The plan is valid until `consumePlan` settles. */
export async function planItem<Result>(
  services: Services<'images'>,
  item: Item,
  {metadata, filterCredit}: {metadata: ItemMetadata; filterCredit: TextFilter},
  consumePlan: (itemPlan: ItemPlan) => Promise<Result>,
): Promise<Result> {
  const {files} = services.archive;
  const display = await openSource(
    files,
    getMediaUri(files, getDisplayFile(item)),
  );
  // Developing drops all metadata, so the credits come from the original.
  const original = item.originalName
    ? await openSource(files, getMediaUri(files, getOriginalFile(item)))
    : display;
  const {photographer = null, copyright = null} = original.metadata;
  const convertedUri = isWritableFormat(display.metadata.format)
    ? null
    : await convertToJpeg(services, display.uri);
  try {
    const source = convertedUri
      ? await openSource(files, convertedUri)
      : display;
    const {parts, mimeType} = await enqueuePlan(
      source.reader,
      source.metadata,
      {
        ...metadata,
        photographer: filterCredit(photographer),
        copyright: filterCredit(copyright),
      },
    );
    const {extension} = FORMATS[source.metadata.format];
    const plan = {sourceUri: source.uri, parts};
    return await consumePlan({plan, extension, mimeType});
  } finally {
    if (convertedUri) await files.remove(convertedUri);
  }
}
