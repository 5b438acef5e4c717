/** The date, position and text that phones write into a video's `moov` box. */

import compact from 'lodash/compact';

import {readPrefix, skipBytes, type ByteReader} from '../containers/byteReader';
import {decodeUtf8, toDataView} from '../containers/bytes';
import {
  findBox,
  listBoxes,
  listChildBoxes,
  readFullBox,
  type IsoBox,
} from '../containers/isoBoxes';
import {
  cleanText,
  parseTimestamp,
  toPosition,
  type MetadataFields,
} from './fields';

const MAX_TEXT_BYTES = 32 * 1024;
const APPLE_KEY_PREFIX = 'com.apple.quicktime.';

async function readText(reader: ByteReader, box: IsoBox, headerBytes: number) {
  const bytes = await readPrefix(reader, box.payload, MAX_TEXT_BYTES);
  return cleanText(decodeUtf8(bytes.subarray(headerBytes)));
}

/** ISO 6709 in decimal degrees: "+32.0929+034.8620+052.1/". */
function parseIso6709(text = '') {
  const [, lat, lng] = /^([+-][\d.]+)([+-][\d.]+)/.exec(text) ?? [];
  return toPosition(Number(lat), Number(lng));
}

/** An `ilst` entry's type is the index, from 1, of its name in `keys`. */
async function readKeyedValues(reader: ByteReader, meta: IsoBox | undefined) {
  const values = new Map<string | undefined, string | undefined>();
  const boxes = await listChildBoxes(reader, meta);
  const keysBox = findBox(boxes, 'keys');
  if (!keysBox) return values;
  const keys = await listBoxes(reader, skipBytes(keysBox.payload, 8));
  for (const entry of await listChildBoxes(reader, findBox(boxes, 'ilst'))) {
    const header = toDataView(await readPrefix(reader, entry.range, 8));
    const key = keys[header.getUint32(4) - 1];
    const data = key && findBox(await listChildBoxes(reader, entry), 'data');
    if (!data) continue;
    values.set(await readText(reader, key, 0), await readText(reader, data, 8));
  }
  return values;
}

/** 3GPP's `loci` has longitude, then latitude, in 16.16 fixed point. */
async function read3gppPosition(reader: ByteReader, box: IsoBox) {
  const {cursor} = await readFullBox(reader, box);
  cursor.readUint(2); // Language
  cursor.readString(); // Place name
  cursor.readUint(1); // Role
  const view = toDataView(cursor.readBytes(8));
  return toPosition(view.getInt32(4) / 0x10000, view.getInt32(0) / 0x10000);
}

async function readUserDataPosition(reader: ByteReader, userData: IsoBox[]) {
  const textBox = findBox(userData, '©xyz');
  if (textBox) return parseIso6709(await readText(reader, textBox, 4));
  const locationBox = findBox(userData, 'loci');
  return locationBox && read3gppPosition(reader, locationBox);
}

export async function readVideoFields(
  reader: ByteReader,
  movieBoxes: IsoBox[],
  userData: IsoBox[],
): Promise<MetadataFields> {
  const meta = findBox([...movieBoxes, ...userData], 'meta');
  const values = await readKeyedValues(reader, meta);
  const getText = (key: string) => values.get(APPLE_KEY_PREFIX + key);
  return {
    capturedAt: parseTimestamp(getText('creationdate')),
    position:
      parseIso6709(getText('location.ISO6709')) ??
      (await readUserDataPosition(reader, userData)),
    sublocations: compact([getText('location.name')]),
    livePhotoId: getText('content.identifier'),
    title: getText('title'),
    description: getText('description'),
    keywords: getText('keywords')
      ?.split(',')
      .flatMap(keyword => cleanText(keyword) ?? []),
  };
}
