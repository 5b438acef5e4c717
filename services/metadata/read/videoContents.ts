/** MOV and MP4. Only box headers and small boxes are read, never samples. */

import type {Size} from '@/services/capabilities/media';
import {logError} from '@/utils/errors';

import {createByteCursor} from '../containers/byteCursor';
import {
  MalformedFileError,
  readPrefix,
  skipBytes,
  type ByteReader,
} from '../containers/byteReader';
import {hasSignature} from '../containers/bytes';
import {
  findBox,
  listBoxes,
  listChildBoxes,
  readFullBox,
  requireBox,
  XMP_BOX_UUID,
  type IsoBox,
} from '../containers/isoBoxes';
import {UnsupportedFormatError} from '../formats';
import type {ContainerContents} from './fields';
import {readVideoFields} from './videoFields';

const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);

/** A track header ends with a 3×3 matrix, the width and the height. */
const TRACK_GEOMETRY_BYTES = 44;

async function readUprightSize(
  reader: ByteReader,
  movieBoxes: IsoBox[],
): Promise<Size> {
  for (const track of movieBoxes.filter(box => box.type === 'trak')) {
    const box = requireBox(await listChildBoxes(reader, track), 'tkhd');
    const header = await reader.read(box.payload);
    const cursor = createByteCursor(header.subarray(-TRACK_GEOMETRY_BYTES));
    // The matrix starts with the cosine of the rotation.
    const isSideways = cursor.readUint(4) === 0;
    cursor.readBytes(32);
    const width = cursor.readUint(4) >>> 16;
    const height = cursor.readUint(4) >>> 16;
    if (width === 0 || height === 0) continue;
    return isSideways ? {width: height, height: width} : {width, height};
  }
  throw new UnsupportedFormatError('The moov box has no video track');
}

/** Undefined where the writer had no clock and left the time at an epoch. */
async function readCreationTime(reader: ByteReader, movieBoxes: IsoBox[]) {
  const box = requireBox(movieBoxes, 'mvhd');
  const {version, cursor} = await readFullBox(reader, box);
  const seconds = cursor.readUint(version === 1 ? 8 : 4);
  const createdAtMs = QUICKTIME_EPOCH_MS + seconds * 1000;
  return createdAtMs > 0 && seconds < 2 ** 32 ? createdAtMs : undefined;
}

async function readXmpPackets(reader: ByteReader, boxes: IsoBox[]) {
  for (const {type, payload} of boxes) {
    if (type === 'XMP_') return [await reader.read(payload)];
    if (type !== 'uuid') continue;
    const uuid = await readPrefix(reader, payload, XMP_BOX_UUID.length);
    if (hasSignature(uuid, XMP_BOX_UUID)) {
      return [await reader.read(skipBytes(payload, uuid.length))];
    }
  }
  return [];
}

/** Some cameras fill `udta` with data that is not boxes. Their video still plays. */
async function readOptionalMetadata(
  reader: ByteReader,
  boxes: IsoBox[],
  movieBoxes: IsoBox[],
) {
  try {
    const userData = await listChildBoxes(reader, findBox(movieBoxes, 'udta'));
    return {
      fields: await readVideoFields(reader, movieBoxes, userData),
      xmpPackets: await readXmpPackets(reader, [...boxes, ...userData]),
    };
  } catch (error) {
    if (!(error instanceof MalformedFileError)) throw error;
    logError('Ignored malformed video metadata', error);
    return {};
  }
}

export async function readVideoContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  const boxes = await listBoxes(reader);
  const movieBoxes = await listChildBoxes(reader, requireBox(boxes, 'moov'));
  return {
    size: await readUprightSize(reader, movieBoxes),
    createdAtMs: await readCreationTime(reader, movieBoxes),
    ...(await readOptionalMetadata(reader, boxes, movieBoxes)),
  };
}
