/** Everything that is known about a file before it is stored or decoded. */

import type {Archive} from '@/services/archive/archive';
import type {IncomingFile} from '@/services/capabilities/imports';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import type {DateSource} from '@/services/metadata/read/captureDate';
import {readMetadata, type Metadata} from '@/services/metadata/readMetadata';
import type {Item} from '@/services/records/records';
import {toLocalTimestamp} from '@/utils/dates';
import {UserFacingError} from '@/utils/errors';

import type {ImportEntry} from './companions';
import {parseFileNameDate} from './fileNameDate';
import {REASONS} from './outcomes';
import {readSidecars} from './sidecars';
import {assertSizeLimit} from './sources/sourceFile';
import type {StagingArea} from './stagingArea';

const MAX_PIXEL_COUNT = 200_000_000;

export type ImportedDate = Pick<Item, 'capturedAt' | 'isDateEstimated'> & {
  dateSource: DateSource | 'name' | 'file';
};

export type InspectedFile = IncomingFile & {
  size: number;
  metadata: Metadata;
  contentHash: string;
  date: ImportedDate;
};

async function findDate(
  archive: Archive,
  file: IncomingFile,
  {capturedAt, dateSource}: Metadata,
): Promise<ImportedDate> {
  if (capturedAt && dateSource)
    return {capturedAt, dateSource, isDateEstimated: false};
  const nameDate = parseFileNameDate(file.name, archive.getTime());
  if (nameDate) {
    return {
      capturedAt: nameDate.capturedAt,
      dateSource: 'name',
      isDateEstimated: !nameDate.hasTime,
    };
  }
  // Providers report an unknown date as 0.
  const modifiedAtMs =
    file.modifiedAtMs || (await archive.files.getInfo(file.uri))?.modifiedAtMs;
  return {
    capturedAt: toLocalTimestamp(modifiedAtMs || archive.getTime()),
    dateSource: 'file',
    isDateEstimated: true,
  };
}

export async function inspectFile(
  archive: Archive,
  {source, sidecars}: ImportEntry,
  staging: StagingArea,
): Promise<InspectedFile> {
  const {files} = archive;
  assertSizeLimit(source.copySize);
  const file = await source.open(staging);
  const reader = await openByteReader(files, file.uri);
  if (reader.size === 0) throw new UserFacingError(REASONS.empty);
  assertSizeLimit(reader.size);

  const metadata = await readMetadata(
    reader,
    await readSidecars(files, sidecars, staging),
  );
  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw new UserFacingError(REASONS.tooManyPixels);
  }

  return {
    ...file,
    size: reader.size,
    metadata,
    contentHash: await files.computeHash(file.uri),
    date: await findDate(archive, file, metadata),
  };
}
