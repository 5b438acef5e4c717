import type {Size} from '@/services/capabilities/media';

import {createByteCursor} from '../containers/byteCursor';
import type {ByteReader} from '../containers/byteReader';
import {
  listChildBoxes,
  readFullBox,
  requireBox,
  type IsoBox,
} from '../containers/isoBoxes';

async function readPrimaryItemId(reader: ByteReader, metaBoxes: IsoBox[]) {
  const box = requireBox(metaBoxes, 'pitm');
  const {version, cursor} = await readFullBox(reader, box);
  return cursor.readUint(version === 0 ? 2 : 4);
}

/** The property boxes of the primary image, in the order that they apply. */
async function listPrimaryProperties(reader: ByteReader, metaBoxes: IsoBox[]) {
  const primaryId = await readPrimaryItemId(reader, metaBoxes);
  const boxes = await listChildBoxes(reader, requireBox(metaBoxes, 'iprp'));
  const properties = await listChildBoxes(reader, requireBox(boxes, 'ipco'));
  const associations = await readFullBox(reader, requireBox(boxes, 'ipma'));
  const {version, flags, cursor} = associations;
  // An index counts from 1, and its top bit marks the property as essential.
  const readIndex = () =>
    flags & 1 ? cursor.readUint(2) & 0x7fff : cursor.readUint(1) & 0x7f;

  for (let remaining = cursor.readUint(4); remaining > 0; remaining -= 1) {
    const itemId = cursor.readUint(version === 0 ? 2 : 4);
    const indices = Array.from({length: cursor.readUint(1)}, readIndex);
    if (itemId === primaryId) {
      return indices.flatMap(index => properties[index - 1] ?? []);
    }
  }
  return [];
}

/** The size of the primary image after its crop and rotation. */
export async function readHeifSize(
  reader: ByteReader,
  metaBoxes: IsoBox[],
): Promise<Size> {
  const properties = await listPrimaryProperties(reader, metaBoxes);
  const extents = await readFullBox(reader, requireBox(properties, 'ispe'));
  let width = extents.cursor.readUint(4);
  let height = extents.cursor.readUint(4);

  for (const {type, payload} of properties) {
    if (type !== 'clap' && type !== 'irot') continue;
    const {readUint} = createByteCursor(await reader.read(payload));
    if (type === 'clap') {
      width = Math.round(readUint(4) / readUint(4));
      height = Math.round(readUint(4) / readUint(4));
    } else if (readUint(1) % 2 === 1) {
      [width, height] = [height, width];
    }
  }
  return {width, height};
}
