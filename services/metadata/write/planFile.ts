import type {PlanPart} from '@/services/capabilities/exports';

import {getRangeEnd, type ByteReader} from '../containers/byteReader';
import {concatBytes} from '../containers/bytes';
import type {Format} from '../formats';
import type {Metadata} from '../readMetadata';
import {UncleanableFileError, type OutputMetadata} from './outputMetadata';
import {planJpeg} from './planJpeg';
import {planPng} from './planPng';
import {planVideo} from './video/planVideo';

/** The formats that can be rewritten without decoding them. */
const MIME_TYPES = {
  jpeg: 'image/jpeg',
  png: 'image/png',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
};

type WritableFormat = keyof typeof MIME_TYPES;

export function isWritableFormat(format: Format): format is WritableFormat {
  return format in MIME_TYPES;
}

function joinParts(first: PlanPart, second: PlanPart): PlanPart[] {
  if ('buffer' in first && 'buffer' in second) {
    return [concatBytes([first, second])];
  }
  const isAdjacent =
    'offset' in first &&
    'offset' in second &&
    getRangeEnd(first) === second.offset;
  return isAdjacent
    ? [{offset: first.offset, length: first.length + second.length}]
    : [first, second];
}

/** Each part costs a write, and a video has thousands of adjacent chunks. */
function mergeAdjacentParts(parts: PlanPart[]) {
  const merged: PlanPart[] = [];
  for (const part of parts) {
    const last = merged.pop();
    merged.push(...(last ? joinParts(last, part) : [part]));
  }
  return merged;
}

function getGeometry({width, height, orientation}: Metadata) {
  const isSideways = orientation >= 5;
  return isSideways
    ? {width: height, height: width, orientation}
    : {width, height, orientation};
}

/** Plans a copy of the file in `reader` whose only metadata is `metadata`. */
export async function planFile(
  reader: ByteReader,
  source: Metadata,
  metadata: OutputMetadata,
): Promise<{parts: PlanPart[]; mimeType: string}> {
  const {format} = source;
  if (!isWritableFormat(format)) {
    throw new UncleanableFileError(`Format ${format} has no writer`);
  }
  const planStill = format === 'png' ? planPng : planJpeg;
  const parts =
    format === 'mov' || format === 'mp4'
      ? await planVideo(reader, metadata, format)
      : await planStill(reader, metadata, getGeometry(source));
  return {parts: mergeAdjacentParts(parts), mimeType: MIME_TYPES[format]};
}
