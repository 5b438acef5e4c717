import {buf as computeCrc32} from 'crc-32';

import type {PlanPart} from '@/services/capabilities/exports';

import type {ByteReader} from '../containers/byteReader';
import {concatBytes} from '../containers/bytes';
import {listPngChunks, PNG_SIGNATURE, PNG_XMP_KEYWORD} from '../containers/png';
import {encodeLatin1, encodeUint32} from './encoding';
import {encodeExif, type Geometry} from './exif';
import {UncleanableFileError, type OutputMetadata} from './outputMetadata';
import {encodeXmp} from './xmp';

const ALLOWED_CHUNK_TYPES = [
  ...['IHDR', 'PLTE', 'IDAT', 'tRNS', 'bKGD', 'sBIT', 'pHYs'], // Pixels
  ...['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP', 'mDCV', 'cLLI'], // Colour
  ...['acTL', 'fcTL', 'fdAT'], // Animation
];

function encodeChunk(type: string, ...data: Uint8Array[]) {
  const body = concatBytes([encodeLatin1(type), ...data]);
  return concatBytes([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(computeCrc32(body) >>> 0),
  ]);
}

export async function planPng(
  reader: ByteReader,
  metadata: OutputMetadata,
  geometry: Geometry,
): Promise<PlanPart[]> {
  // The last chunk is IEND, which is rebuilt because it could carry data.
  const chunks = (await listPngChunks(reader)).slice(0, -1);
  const ranges = chunks.flatMap(({type, range}) => {
    if (ALLOWED_CHUNK_TYPES.includes(type)) return range;
    // A capital first letter marks a chunk that a decoder cannot do without.
    if (/^[a-z]/.test(type)) return [];
    throw new UncleanableFileError(`Unknown critical PNG chunk ${type}`);
  });
  // After the keyword: not compressed, no language and no translated keyword.
  const xmpHeader = encodeLatin1(`${PNG_XMP_KEYWORD}\0\0\0\0\0`);
  const exif = encodeExif(metadata, {...geometry, colorSpace: 'embedded'});

  return [
    encodeLatin1(PNG_SIGNATURE),
    ...ranges.slice(0, 1),
    encodeChunk('eXIf', exif),
    encodeChunk('iTXt', xmpHeader, encodeXmp(metadata)),
    ...ranges.slice(1),
    encodeChunk('IEND'),
  ];
}
