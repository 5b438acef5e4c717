/** Generated stills that hold a location, one for each place where it can hide. */

import {crc32} from 'node:zlib';

import sharp from 'sharp';

import {drawScene} from '@/dev/sample/scenes';

export const SECRET = '+48.8583+002.2944/';

export const SECRET_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="48,51.5N" exif:GPSLongitude="2,17.66E" exif:GPSAreaInformation="${SECRET}"/></rdf:RDF></x:xmpmeta>`;

/** Joins buffers, Latin-1 text, and numbers as big-endian 32-bit integers. */
export function joinBytes(...parts: (Uint8Array | string | number)[]) {
  return Buffer.concat(
    parts.map(part => {
      if (typeof part === 'string') return Buffer.from(part, 'latin1');
      return typeof part === 'number'
        ? Buffer.of(part >>> 24, part >> 16, part >> 8, part)
        : part;
    }),
  );
}

export function drawPicture(seed = 1) {
  return sharp(Buffer.from(drawScene('facade', seed, {width: 64, height: 48})));
}

export const createJpeg = (seed = 1) => drawPicture(seed).jpeg().toBuffer();
export const createPng = () => drawPicture().png().toBuffer();

function insertBytes(bytes: Buffer, offset: number, insertion: Buffer) {
  return joinBytes(
    bytes.subarray(0, offset),
    insertion,
    bytes.subarray(offset),
  );
}

function createSegment(marker: number, payload: string) {
  return joinBytes(0xff000000 + marker * 0x10000 + payload.length + 2, payload);
}

export async function createJpegWithSegment(marker: number, payload: string) {
  return insertBytes(await createJpeg(), 2, createSegment(marker, payload));
}

export async function createPngWithChunk(type: string, data: string) {
  const body = joinBytes(type, data);
  return insertBytes(
    await createPng(),
    -12,
    joinBytes(data.length, body, crc32(body)),
  );
}

function drawLocatedPicture() {
  return drawPicture().withExif({
    IFD0: {ImageDescription: SECRET},
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '48/1 51/1 30/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '2/1 17/1 40/1',
    },
  });
}

const createLocatedJpeg = () => drawLocatedPicture().jpeg().toBuffer();

/** An EXIF block with one entry of undefined bytes. */
function createExifWithTag(tag: number, value: Buffer) {
  const entry = joinBytes(tag * 0x10000 + 7, value.length, 26);
  const block = joinBytes('Exif\0\0MM\0*', 8, '\0\x01', entry, 0, value);
  return createJpegWithSegment(0xe1, block.toString('latin1'));
}

const IPTC_SUBLOCATION = `\x1c\x02\x5c\0${String.fromCharCode(SECRET.length)}${SECRET}`;

export const STILL_HIDING_PLACES = {
  'EXIF GPS': createLocatedJpeg,
  'a maker note': () => createExifWithTag(0x927c, joinBytes(SECRET)),
  'an embedded preview': async () =>
    createExifWithTag(0x501b, await createLocatedJpeg()),
  'a JFIF thumbnail': () =>
    createJpegWithSegment(
      0xe0,
      `JFIF\0\x01\x01\0\0\x01\0\x01\x03\x02${SECRET}`,
    ),
  XMP: () =>
    createJpegWithSegment(0xe1, `http://ns.adobe.com/xap/1.0/\0${SECRET_XMP}`),
  'extended XMP': () =>
    createJpegWithSegment(
      0xe1,
      `http://ns.adobe.com/xmp/extension/\0${'0'.repeat(32)}${'\0'.repeat(8)}${SECRET_XMP}`,
    ),
  'an IPTC place field': () =>
    createJpegWithSegment(
      0xed,
      `Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x17${IPTC_SUBLOCATION}\0`,
    ),
  'a multi-picture index': () => createJpegWithSegment(0xe2, `MPF\0${SECRET}`),
  'content credentials': () => createJpegWithSegment(0xeb, `JP\0\0${SECRET}`),
  'the end of an Adobe segment': () =>
    createJpegWithSegment(0xee, `Adobe\0d\0\0\0\0\x01${SECRET}`),
  'a JPEG comment': () => createJpegWithSegment(0xfe, SECRET),
  async 'a comment between progressive scans'() {
    const jpeg = await drawPicture().jpeg({progressive: true}).toBuffer();
    const lastScanOffset = jpeg.lastIndexOf(Buffer.of(0xff, 0xda));
    return insertBytes(jpeg, lastScanOffset, createSegment(0xfe, SECRET));
  },
  'a second image': async () =>
    joinBytes(await createJpeg(), await createLocatedJpeg()),
  'a motion photo’s video': async () =>
    joinBytes(
      await createJpeg(),
      12,
      'ftypmp42',
      8 + SECRET.length,
      '©xyz',
      SECRET,
    ),
  'a PNG eXIf chunk': () => drawLocatedPicture().png().toBuffer(),
  'a PNG tEXt chunk': () => createPngWithChunk('tEXt', `Location\0${SECRET}`),
  'a PNG XMP chunk': () =>
    createPngWithChunk('iTXt', `XML:com.adobe.xmp\0\0\0\0\0${SECRET_XMP}`),
  'a private PNG chunk': () => createPngWithChunk('geOx', SECRET),
  'the bytes after a PNG’s end': async () =>
    joinBytes(await createPng(), SECRET),
};
