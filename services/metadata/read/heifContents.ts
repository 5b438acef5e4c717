/** HEIC and AVIF keep EXIF and XMP as items, located by the `meta` box. */

import type {ByteRange} from '@/services/capabilities/storage';

import {createByteCursor} from '../containers/byteCursor';
import {
  assertPartCount,
  skipBytes,
  type ByteReader,
} from '../containers/byteReader';
import {
  findBox,
  listBoxes,
  listChildBoxes,
  readFullBox,
  requireBox,
  type IsoBox,
} from '../containers/isoBoxes';
import type {ContainerContents} from './fields';
import {readHeifSize} from './heifSize';

const XMP_CONTENT_TYPE = 'application/rdf+xml';

/** An iPhone adds one packet for each depth map, matte and gain map. */
const MAX_XMP_PACKET_COUNT = 12;

/** `type` is the four-character code, or the content type of a `mime` item. */
async function listItems(reader: ByteReader, metaBoxes: IsoBox[]) {
  const infoBox = requireBox(metaBoxes, 'iinf');
  const info = await readFullBox(reader, infoBox);
  const entriesRange = skipBytes(infoBox.payload, info.version === 0 ? 6 : 8);
  const items: {id: number; type: string}[] = [];
  for (const entry of await listBoxes(reader, entriesRange)) {
    const {version, cursor} = await readFullBox(reader, entry);
    const id = cursor.readUint(version < 3 ? 2 : 4);
    cursor.readUint(2); // Protection index
    const type = cursor.readFourCc();
    cursor.readString(); // Name
    items.push({id, type: type === 'mime' ? cursor.readString() : type});
  }
  return items;
}

/** The first extent of each item, by id. Writers split only image data. */
async function readItemRanges(reader: ByteReader, metaBoxes: IsoBox[]) {
  const box = requireBox(metaBoxes, 'iloc');
  const {version, cursor} = await readFullBox(reader, box);
  const fieldSizes = cursor.readUint(2);
  const offsetSize = fieldSizes >> 12;
  const lengthSize = (fieldSizes >> 8) & 15;
  const baseOffsetSize = (fieldSizes >> 4) & 15;
  const indexSize = version === 0 ? 0 : fieldSizes & 15;
  const idSize = version < 2 ? 2 : 4;
  const inlineDataOffset = findBox(metaBoxes, 'idat')?.payload.offset ?? 0;
  const itemCount = cursor.readUint(idSize);
  assertPartCount(itemCount);

  const ranges = new Map<number, ByteRange>();
  for (let index = 0; index < itemCount; index += 1) {
    const id = cursor.readUint(idSize);
    const isInline = version > 0 && cursor.readUint(2) === 1;
    cursor.readUint(2); // Data reference index
    const baseOffset =
      cursor.readUint(baseOffsetSize) + (isInline ? inlineDataOffset : 0);
    const extentCount = cursor.readUint(2);
    if (extentCount === 0) continue;
    const extents = createByteCursor(
      cursor.readBytes(extentCount * (indexSize + offsetSize + lengthSize)),
    );
    extents.readUint(indexSize);
    const offset = baseOffset + extents.readUint(offsetSize);
    ranges.set(id, {offset, length: extents.readUint(lengthSize)});
  }
  return ranges;
}

/** An EXIF item starts with the distance to its TIFF header. */
function extractTiffBlock(item: Uint8Array): Uint8Array {
  return item.subarray(4 + createByteCursor(item).readUint(4));
}

export async function readHeifContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  // Stops at `meta`, because a motion photo's trailer need not be a box.
  const boxes = await listBoxes(reader, undefined, 'meta');
  const metaBoxes = await listChildBoxes(reader, requireBox(boxes, 'meta'));
  const size = await readHeifSize(reader, metaBoxes);
  const items = await listItems(reader, metaBoxes);
  const ranges = await readItemRanges(reader, metaBoxes);
  const listRanges = (type: string) =>
    items.flatMap(item => (item.type === type && ranges.get(item.id)) || []);

  const [exifRange] = listRanges('Exif');
  const exifBlock = exifRange && extractTiffBlock(await reader.read(exifRange));
  const xmpRanges = listRanges(XMP_CONTENT_TYPE).slice(0, MAX_XMP_PACKET_COUNT);
  const xmpPackets: Uint8Array[] = [];
  for (const range of xmpRanges) xmpPackets.push(await reader.read(range));
  return {size, exifBlock, xmpPackets};
}
