/** ISO base media boxes, the container of MP4, MOV, HEIC and AVIF. */

import type {ByteRange} from '@/services/capabilities/storage';

import {createByteCursor, type ByteCursor} from './byteCursor';
import {
  assertInBounds,
  assertPartCount,
  getRangeEnd,
  MalformedFileError,
  readPrefix,
  skipBytes,
  type ByteReader,
  type ContainerPart,
} from './byteReader';
import {decodeSignature} from './bytes';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

/** What the payload of the top-level `uuid` box that holds XMP starts with. */
export const XMP_BOX_UUID =
  '\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac';

/** `type` has one character per byte, so 0xA9 is "©". */
export type IsoBox = ContainerPart & {type: string};

async function readBox(reader: ByteReader, space: ByteRange): Promise<IsoBox> {
  const header = createByteCursor(
    await readPrefix(reader, space, LARGE_HEADER_BYTES),
  );
  const size = header.readUint(4);
  const type = header.readFourCc();
  // Size 1 means that a 64-bit size follows, and 0 that the box fills `space`.
  const isLarge = size === 1;
  const length = isLarge ? header.readUint(8) : size || space.length;
  const range = {offset: space.offset, length};
  const payload = skipBytes(range, isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  assertInBounds(payload, getRangeEnd(space));
  return {type, range, payload};
}

/** The boxes in `range`, by default the file, through the first of `lastType`. */
export async function listBoxes(
  reader: ByteReader,
  range: ByteRange = {offset: 0, length: reader.size},
  lastType?: string,
): Promise<IsoBox[]> {
  const boxes: IsoBox[] = [];
  let space = range;
  // QuickTime may end a list with four zero bytes.
  while (space.length >= HEADER_BYTES) {
    const box = await readBox(reader, space);
    assertPartCount(boxes.push(box));
    if (box.type === lastType) break;
    space = skipBytes(space, box.range.length);
  }
  return boxes;
}

/** The children of a container box, and none for a missing one. */
export async function listChildBoxes(
  reader: ByteReader,
  parent: IsoBox | undefined,
): Promise<IsoBox[]> {
  if (!parent) return [];
  if (parent.type !== 'meta') return listBoxes(reader, parent.payload);
  // ISO's `meta` starts with a version and flags, and QuickTime's does not.
  const prefix = await readPrefix(reader, parent.payload, HEADER_BYTES);
  const isQuickTime = decodeSignature(prefix, 4, 4) === 'hdlr';
  return listBoxes(reader, skipBytes(parent.payload, isQuickTime ? 0 : 4));
}

export function findBox(boxes: IsoBox[], type: string): IsoBox | undefined {
  return boxes.find(box => box.type === type);
}

export function requireBox(boxes: IsoBox[], type: string): IsoBox {
  const box = findBox(boxes, type);
  if (!box) throw new MalformedFileError(`Required box ${type} is missing`);
  return box;
}

/** Reads a box that starts with a version and flags. `cursor` is after them. */
export async function readFullBox(
  reader: ByteReader,
  box: IsoBox,
): Promise<{version: number; flags: number; cursor: ByteCursor}> {
  const cursor = createByteCursor(await reader.read(box.payload));
  return {version: cursor.readUint(1), flags: cursor.readUint(3), cursor};
}
