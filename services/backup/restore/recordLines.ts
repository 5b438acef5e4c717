/** Reads archive.jsonl a chunk at a time. */

import {z} from 'zod';

import type {FileStore} from '@/services/capabilities/storage';
import {RECORDS_FILE_NAME} from '@/services/export/archiveLayout';
import type {ArchiveRecord} from '@/services/records/records';
import {
  NewerFormatError,
  upgradeRecord,
} from '@/services/records/upgradeRecord';
import {UserFacingError} from '@/utils/errors';

const CHUNK_BYTES = 256 * 1024;
const MAX_LINE_LENGTH = 4 * 1024 * 1024;

// A CR that ends a chunk may be half of a CRLF, so it waits for the next one.
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

const PATH_SEPARATOR = z.string().regex(/[/\\]/);
const ESCAPING_RECORD = z.union(
  ['id', 'fileName', 'originalName', 'thumbName'].map(field =>
    z.object({[field]: PATH_SEPARATOR}),
  ),
);

function createLineError(lineNumber: number, fault: string) {
  return new UserFacingError(
    `Line ${lineNumber} of ${RECORDS_FILE_NAME} ${fault}. Choose another copy, or remove that line to restore the rest.`,
  );
}

function describeFault(value: unknown, cause: unknown) {
  if (ESCAPING_RECORD.safeParse(value).success) {
    return 'names a file outside the archive';
  }
  const field = cause instanceof z.ZodError && cause.issues[0]?.path[0];
  return field
    ? `is damaged: “${String(field)}” is missing or invalid`
    : 'is damaged: it is not one whole JSON record';
}

function parseLine(line: string, lineNumber: number): ArchiveRecord {
  let value: unknown;
  let record: ArchiveRecord;
  try {
    value = JSON.parse(line);
    record = upgradeRecord(value);
  } catch (cause) {
    if (cause instanceof NewerFormatError) {
      throw new UserFacingError(
        'This archive comes from a newer version of Spolia. Update the app, then try again.',
      );
    }
    throw createLineError(lineNumber, describeFault(value, cause));
  }
  if (record.record === 'item' && !record.deleted && record.fileName === '') {
    throw createLineError(lineNumber, 'is damaged: it names no file');
  }
  return record;
}

function createChunkDecoder() {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  return (bytes: Uint8Array, isLast: boolean) => {
    try {
      return decoder.decode(bytes, {stream: !isLast});
    } catch (cause) {
      throw new UserFacingError(
        `${RECORDS_FILE_NAME} is damaged or is not UTF-8 text. Save it as UTF-8, or choose another copy.`,
        {cause},
      );
    }
  };
}

/** Rejects with a message for users at the first line that is not a record. */
export async function forEachRecordBatch(
  files: FileStore,
  uri: string,
  visitBatch: (records: ArchiveRecord[]) => Promise<void>,
): Promise<void> {
  const decodeChunk = createChunkDecoder();
  let lineCount = 0;
  let partialLine = '';
  for (let offset = 0, isLast = false; !isLast; offset += CHUNK_BYTES) {
    const bytes = await files.readBytes(uri, {offset, length: CHUNK_BYTES});
    isLast = bytes.length < CHUNK_BYTES;
    const lines = (partialLine + decodeChunk(bytes, isLast)).split(LINE_BREAK);
    partialLine = isLast ? '' : (lines.pop() ?? '');
    const records = lines.flatMap((line, index) =>
      line.trim() ? parseLine(line.trim(), lineCount + index + 1) : [],
    );
    lineCount += lines.length;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw createLineError(lineCount + 1, 'is too long');
    }
    if (records.length > 0) await visitBatch(records);
  }
}
