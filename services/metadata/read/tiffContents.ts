/**
 * A TIFF's directories can lie anywhere in a file of gigabytes, so those of
 * its first page are copied into one small block for the EXIF parser.
 */

import {
  MalformedFileError,
  MAX_READ_BYTES,
  type ByteReader,
} from '../containers/byteReader';
import {concatBytes, hasSignature, toDataView} from '../containers/bytes';
import {UnsupportedFormatError} from '../formats';
import type {ContainerContents} from './fields';
import {MAX_XMP_BYTES} from './xmp';

const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const SHORT_TYPE = 3;

/** Each part can cost a read from disk. Real files have about 100. */
const MAX_PART_COUNT = 2000;

/** The size of one value, by field type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const TAGS = {subfileType: 254, width: 256, height: 257, xmp: 700, dng: 50706};
const EXIF_AND_GPS_POINTER_TAGS = [34665, 34853];

export async function readTiffContents(
  reader: ByteReader,
): Promise<ContainerContents> {
  const parts: Uint8Array[] = [];
  const pageValues = new Map<number, number>();
  const xmpPackets: Uint8Array[] = [];
  let blockLength = 0;

  async function appendCopy(offset: number, length: number) {
    if (parts.length >= MAX_PART_COUNT) {
      throw new MalformedFileError(`TIFF has over ${MAX_PART_COUNT} values`);
    }
    const part = new Uint8Array(await reader.read({offset, length}));
    parts.push(part);
    blockLength += length;
    return part;
  }

  const header = await appendCopy(0, HEADER_BYTES);
  const isLittleEndian = hasSignature(header, 'II');

  async function copyEntryValue(entry: DataView, isPage: boolean) {
    const tag = entry.getUint16(0, isLittleEndian);
    const type = entry.getUint16(2, isLittleEndian);
    const length = entry.getUint32(4, isLittleEndian) * (TYPE_BYTES[type] ?? 0);
    const value = entry.getUint32(8, isLittleEndian);
    if (isPage) {
      const shortValue = entry.getUint16(8, isLittleEndian);
      pageValues.set(tag, type === SHORT_TYPE ? shortValue : value);
    }
    if (length > MAX_XMP_BYTES || blockLength + length > MAX_READ_BYTES) {
      // Photoshop keeps its layers in a tag. A count of 0 drops it.
      entry.setUint32(4, 0);
    } else if (isPage && EXIF_AND_GPS_POINTER_TAGS.includes(tag)) {
      entry.setUint32(8, blockLength, isLittleEndian);
      await copyDirectory(value, false);
    } else if (length > 4) {
      entry.setUint32(8, blockLength, isLittleEndian);
      const part = await appendCopy(value, length);
      if (tag === TAGS.xmp) xmpPackets.push(part);
    }
  }

  async function copyDirectory(offset: number, isPage: boolean) {
    const countField = toDataView(await appendCopy(offset, 2));
    const length = countField.getUint16(0, isLittleEndian) * ENTRY_BYTES;
    const entries = await appendCopy(offset + 2, length);
    for (let start = 0; start < length; start += ENTRY_BYTES) {
      await copyEntryValue(toDataView(entries.subarray(start)), isPage);
    }
  }

  const pageOffset = toDataView(header).getUint32(4, isLittleEndian);
  toDataView(header).setUint32(4, HEADER_BYTES, isLittleEndian);
  const vendorMark = await reader.read({offset: HEADER_BYTES, length: 3});
  await copyDirectory(pageOffset, true);

  // Raw formats are TIFFs too, usually with a small preview as the first page.
  const isRaw =
    pageValues.get(TAGS.subfileType) === 1 ||
    pageValues.has(TAGS.dng) ||
    hasSignature(vendorMark, 'CR\x02');
  if (isRaw) throw new UnsupportedFormatError('TIFF is a camera raw file');

  const width = pageValues.get(TAGS.width) ?? 0;
  const height = pageValues.get(TAGS.height) ?? 0;
  return {size: {width, height}, exifBlock: concatBytes(parts), xmpPackets};
}
