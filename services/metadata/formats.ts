/** The file formats that the archive holds, told apart by their first bytes. */

import {readPrefix, type ByteReader} from './containers/byteReader';
import {decodeSignature, toDataView} from './containers/bytes';
import {PNG_SIGNATURE} from './containers/png';

export const FORMATS = {
  jpeg: {kind: 'photo', extension: 'jpg', label: 'JPEG'},
  png: {kind: 'photo', extension: 'png', label: 'PNG'},
  heic: {kind: 'photo', extension: 'heic', label: 'HEIC'},
  avif: {kind: 'photo', extension: 'avif', label: 'AVIF'},
  webp: {kind: 'photo', extension: 'webp', label: 'WebP'},
  gif: {kind: 'photo', extension: 'gif', label: 'GIF'},
  tiff: {kind: 'photo', extension: 'tif', label: 'TIFF'},
  mov: {kind: 'video', extension: 'mov', label: 'MOV'},
  mp4: {kind: 'video', extension: 'mp4', label: 'MP4'},
} as const;

export type Format = keyof typeof FORMATS;

/** The file is well formed, but is not one of `FORMATS`. */
export class UnsupportedFormatError extends Error {}

const HEADER_BYTES = 64;

/** The first match wins, since an AVIF file lists the HEIF brand too. */
const BRAND_PATTERNS: [RegExp, Format | null][] = [
  [/^(crx |M4[ABP] )/, null],
  [/^avi[fs]/, 'avif'],
  [/^(he[iv].|m[is]f1)/, 'heic'],
  [/^qt/, 'mov'],
];

/** Old QuickTime files have no `ftyp` box and start with one of these. */
const QUICKTIME_BOX_TYPES = ['moov', 'mdat', 'wide'];

function detectIsoFormat(fileTypeBox: string): Format | null {
  const brands = fileTypeBox.slice(8).match(/[^]{4}/g) ?? [];
  const match = BRAND_PATTERNS.find(([pattern]) =>
    brands.some(brand => pattern.test(brand)),
  );
  return match ? match[1] : 'mp4';
}

/** Null for any other content. File names are not trusted. */
export async function detectFormat(reader: ByteReader): Promise<Format | null> {
  const fileRange = {offset: 0, length: reader.size};
  const bytes = await readPrefix(reader, fileRange, HEADER_BYTES);
  const header = decodeSignature(bytes, 0, bytes.length);
  if (header.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (header.startsWith(PNG_SIGNATURE)) return 'png';
  if (/^GIF8[79]a/.test(header)) return 'gif';
  if (/^RIFF[^]{4}WEBP/.test(header)) return 'webp';
  if (header.startsWith('II*\0') || header.startsWith('MM\0*')) return 'tiff';
  const boxType = header.slice(4, 8);
  if (boxType === 'ftyp') {
    return detectIsoFormat(header.slice(0, toDataView(bytes).getUint32(0)));
  }
  return QUICKTIME_BOX_TYPES.includes(boxType) ? 'mov' : null;
}
