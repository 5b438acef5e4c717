import {createByteCursor} from '../containers/byteCursor';
import {
  MalformedFileError,
  MAX_READ_BYTES,
  skipBytes,
  type ByteReader,
} from '../containers/byteReader';
import {concatBytes, hasSignature} from '../containers/bytes';
import {
  JPEG_MARKERS,
  JPEG_SIGNATURES,
  listJpegHeaderSegments,
  type JpegSegment,
} from '../containers/jpeg';
import type {ContainerContents} from './fields';

/** The markers from 0xC0 to 0xCF that do not start a frame. */
const TABLE_MARKERS = [0xc4, 0xc8, 0xcc];

/** The signature is followed by a GUID, the total length and an offset. */
const EXTENDED_XMP_HEADER_BYTES = JPEG_SIGNATURES.extendedXmp.length + 40;

async function readFrameSize(reader: ByteReader, segments: JpegSegment[]) {
  const frame = segments.find(
    ({marker}) => marker <= 0xcf && !TABLE_MARKERS.includes(marker),
  );
  if (!frame) throw new MalformedFileError('JPEG has no frame header');
  const cursor = createByteCursor(
    await reader.read(skipBytes(frame.payload, 1)),
  );
  return {height: cursor.readUint(2), width: cursor.readUint(2)};
}

export async function readJpegContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  const segments = await listJpegHeaderSegments(reader);
  const size = await readFrameSize(reader, segments);
  const exifSegments: Uint8Array[] = [];
  const xmpPackets: Uint8Array[] = [];
  const extendedXmpParts: Uint8Array[] = [];

  for (const {marker, range} of segments) {
    const isMetadata =
      marker === JPEG_MARKERS.app1 || marker === JPEG_MARKERS.app13;
    if (!isMetadata || range.offset > MAX_READ_BYTES) continue;
    const segment = await reader.read(range);
    const payload = segment.subarray(4);
    if (hasSignature(payload, JPEG_SIGNATURES.xmp)) {
      xmpPackets.push(payload.subarray(JPEG_SIGNATURES.xmp.length));
    } else if (hasSignature(payload, JPEG_SIGNATURES.extendedXmp)) {
      extendedXmpParts.push(payload.subarray(EXTENDED_XMP_HEADER_BYTES));
    } else {
      exifSegments.push(segment);
    }
  }
  if (extendedXmpParts.length > 0) {
    xmpPackets.push(concatBytes(extendedXmpParts));
  }
  if (exifSegments.length === 0) return {size, xmpPackets};

  const startOfImage = Uint8Array.of(0xff, JPEG_MARKERS.startOfImage);
  const exifBlock = concatBytes([startOfImage, ...exifSegments]);
  return {size, xmpPackets, exifBlock};
}
