/** Finds what a JPEG's application segments say about colour and print size. */

import {loadView} from 'exifreader';

import {logError} from '@/utils/errors';

import {readPrefix, skipBytes, type ByteReader} from '../containers/byteReader';
import {hasSignature, toDataView} from '../containers/bytes';
import {
  JPEG_MARKERS,
  JPEG_SIGNATURES,
  type JpegSegment,
} from '../containers/jpeg';
import {ADOBE_RGB_INDEX, type Rendering} from './exif';

const SEGMENT_TYPES = {
  jfif: {marker: 0xe0, signature: 'JFIF\0'},
  exif: {marker: JPEG_MARKERS.app1, signature: JPEG_SIGNATURES.exif},
  icc: {marker: 0xe2, signature: 'ICC_PROFILE\0'},
  adobe: {marker: 0xee, signature: 'Adobe'},
};

const DEFAULT_PIXELS_PER_INCH = 72;
const CENTIMETRES_PER_INCH = 2.54;
const JFIF_UNITS_PER_INCH = [0, 1, CENTIMETRES_PER_INCH];
const EXIF_UNIT_CENTIMETRE = 3;

export type ApplicationSegments = Record<
  keyof typeof SEGMENT_TYPES,
  JpegSegment[]
>;

export async function findApplicationSegments(
  reader: ByteReader,
  segments: JpegSegment[],
): Promise<ApplicationSegments> {
  const found: ApplicationSegments = {jfif: [], exif: [], icc: [], adobe: []};
  const names = Object.keys(found) as (keyof ApplicationSegments)[];
  for (const segment of segments) {
    const name = names.find(
      key => SEGMENT_TYPES[key].marker === segment.marker,
    );
    if (!name) continue;
    const {signature} = SEGMENT_TYPES[name];
    const prefix = await readPrefix(reader, segment.payload, signature.length);
    if (hasSignature(prefix, signature)) found[name].push(segment);
  }
  return found;
}

function parseExifRendering(block: Uint8Array) {
  const names = ['XResolution', 'ResolutionUnit', 'InteroperabilityIndex'];
  try {
    const {exif: tags} = loadView(toDataView(block), {
      expanded: true,
      includeTags: {exif: names},
    });
    const isMetric = tags?.ResolutionUnit?.value === EXIF_UNIT_CENTIMETRE;
    const density = Number(tags?.XResolution?.description);
    return {
      isAdobeRgb: tags?.InteroperabilityIndex?.description === ADOBE_RGB_INDEX,
      pixelsPerInch: density * (isMetric ? CENTIMETRES_PER_INCH : 1),
    };
  } catch (error) {
    logError('Ignored a malformed EXIF block', error);
    return undefined;
  }
}

function parseJfifPixelsPerInch(payload: Uint8Array) {
  const [unit = 0, highByte = 0, lowByte = 0] = payload.subarray(7, 10);
  return (highByte * 256 + lowByte) * (JFIF_UNITS_PER_INCH[unit] ?? 0);
}

export async function readJpegRendering(
  reader: ByteReader,
  {jfif: [jfif], exif: [exif], icc}: ApplicationSegments,
): Promise<Pick<Rendering, 'colorSpace' | 'pixelsPerInch'>> {
  const jfifDensity =
    jfif && parseJfifPixelsPerInch(await reader.read(jfif.payload));
  const block = exif && skipBytes(exif.payload, JPEG_SIGNATURES.exif.length);
  const source = block && parseExifRendering(await reader.read(block));
  const implicitColorSpace = source?.isAdobeRgb ? 'adobeRgb' : 'srgb';
  const density = source?.pixelsPerInch || jfifDensity || 0;
  return {
    colorSpace: icc.length > 0 ? 'embedded' : implicitColorSpace,
    pixelsPerInch: Math.round(density) || DEFAULT_PIXELS_PER_INCH,
  };
}
