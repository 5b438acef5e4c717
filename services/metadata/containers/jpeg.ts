import {
  assertInBounds,
  assertPartCount,
  getRangeEnd,
  MalformedFileError,
  skipBytes,
  type ByteReader,
  type ContainerPart,
} from './byteReader';
import {toDataView} from './bytes';

export const JPEG_MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app1: 0xe1,
  app13: 0xed,
} as const;

/** What the payload of an APP1 segment starts with. */
export const JPEG_SIGNATURES = {
  exif: 'Exif\0\0',
  xmp: 'http://ns.adobe.com/xap/1.0/\0',
  extendedXmp: 'http://ns.adobe.com/xmp/extension/\0',
} as const;

const SEARCH_CHUNK_BYTES = 512 * 1024;

/** `marker` is the byte after 0xFF. `payload` follows the length field. */
export type JpegSegment = ContainerPart & {marker: number};

/** False for a stuffed zero, a restart marker and a fill byte. */
function isSegmentMarker(byte: number): boolean {
  return byte >= 0xc0 && byte < 0xff && (byte < 0xd0 || byte > 0xd7);
}

/** Skips entropy-coded data, and the stray bytes that decoders tolerate. */
async function findMarker(reader: ByteReader, startOffset: number) {
  let offset = startOffset;
  let length = 2;
  while (offset + 2 <= reader.size) {
    const bytes = await reader.read({offset, length});
    let index = bytes.indexOf(0xff);
    while (index >= 0) {
      const marker = bytes[index + 1] ?? 0;
      if (isSegmentMarker(marker)) return {marker, offset: offset + index};
      index = bytes.indexOf(0xff, index + 1);
    }
    // One byte overlaps, because a marker can span two chunks.
    offset += length - 1;
    // Growing gradually keeps the cost of a single stray byte small.
    length = Math.min(length * 8, SEARCH_CHUNK_BYTES, reader.size - offset);
  }
  throw new MalformedFileError(`No JPEG marker after offset ${startOffset}`);
}

async function readSegment(
  reader: ByteReader,
  startOffset: number,
): Promise<JpegSegment> {
  const {marker, offset} = await findMarker(reader, startOffset);
  if (marker === JPEG_MARKERS.startOfImage) {
    throw new MalformedFileError(`Nested JPEG image at offset ${offset}`);
  }
  if (marker === JPEG_MARKERS.endOfImage) {
    const range = {offset, length: 2};
    return {marker, range, payload: skipBytes(range, 2)};
  }
  const header = toDataView(await reader.read({offset, length: 4}));
  const range = {offset, length: 2 + header.getUint16(2)};
  const payload = skipBytes(range, 4);
  assertInBounds(payload, reader.size);
  return {marker, range, payload};
}

async function listSegmentsThrough(reader: ByteReader, lastMarker: number) {
  let segment = await readSegment(reader, 2);
  const segments = [segment];
  while (segment.marker !== lastMarker) {
    const next = await readSegment(reader, getRangeEnd(segment.range));
    if (segment.marker === JPEG_MARKERS.startOfScan) {
      segment.range.length = next.range.offset - segment.range.offset;
    }
    assertPartCount(segments.push(next));
    segment = next;
  }
  return segments;
}

/** The segments after SOI, through the first scan header. Reads no pixels. */
export function listJpegHeaderSegments(
  reader: ByteReader,
): Promise<JpegSegment[]> {
  return listSegmentsThrough(reader, JPEG_MARKERS.startOfScan);
}

/**
 * The segments after SOI, through the first image's EOI. The `range` of a scan
 * includes its entropy-coded data.
 */
export function listJpegSegments(reader: ByteReader): Promise<JpegSegment[]> {
  return listSegmentsThrough(reader, JPEG_MARKERS.endOfImage);
}
