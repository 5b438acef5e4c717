import type {Size} from '@/services/capabilities/media';

import type {Position} from '../read/fields';
import {encodeLatin1} from './encoding';
import {splitTimestamp, type OutputMetadata} from './outputMetadata';
import {
  createLongField,
  createRationalField,
  createShortField,
  createTextField,
  encodeTiff,
  type TiffField,
} from './tiff';

const TAGS = {
  gpsVersion: 0x0000,
  gpsLatitudeRef: 0x0001,
  gpsLatitude: 0x0002,
  gpsLongitudeRef: 0x0003,
  gpsLongitude: 0x0004,
  interoperabilityIndex: 0x0001,
  imageDescription: 0x010e,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  artist: 0x013b,
  yCbCrPositioning: 0x0213,
  copyright: 0x8298,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  componentsConfiguration: 0x9101,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelXDimension: 0xa002,
  pixelYDimension: 0xa003,
  interoperabilityDirectory: 0xa005,
};

/** How a camera that embeds no ICC profile declares Adobe RGB. */
export const ADOBE_RGB_INDEX = 'R03';

const COLOR_SPACE_SRGB = 1;
const COLOR_SPACE_UNCALIBRATED = 0xffff;
const UNIT_INCH = 2;
const CHROMA_CENTERED = 1;
const SECOND_DENOMINATOR = 10_000;

/** The size of the stored pixels, and the EXIF orientation to show them in. */
export type Geometry = Size & {orientation: number};

/** What a reader needs in order to show the stored pixels correctly. */
export type Rendering = Geometry & {
  colorSpace: 'srgb' | 'adobeRgb' | 'embedded';
  /** Absent for a PNG, whose pHYs chunk holds it. */
  pixelsPerInch?: number;
};

function createAngleField(tag: number, degrees: number) {
  const perMinute = 60 * SECOND_DENOMINATOR;
  const total = Math.round(Math.abs(degrees) * 60 * perMinute);
  const minutes = Math.floor(total / perMinute);
  return createRationalField(
    tag,
    [Math.floor(minutes / 60), 1],
    [minutes % 60, 1],
    [total % perMinute, SECOND_DENOMINATOR],
  );
}

function listGpsFields({lat, lng}: Position): TiffField[] {
  return [
    {tag: TAGS.gpsVersion, type: 'byte', data: Uint8Array.of(2, 3, 0, 0)},
    createTextField(TAGS.gpsLatitudeRef, lat < 0 ? 'S' : 'N'),
    createAngleField(TAGS.gpsLatitude, lat),
    createTextField(TAGS.gpsLongitudeRef, lng < 0 ? 'W' : 'E'),
    createAngleField(TAGS.gpsLongitude, lng),
  ];
}

function listResolutionFields(pixelsPerInch: number): TiffField[] {
  return [
    createRationalField(TAGS.xResolution, [pixelsPerInch, 1]),
    createRationalField(TAGS.yResolution, [pixelsPerInch, 1]),
    createShortField(TAGS.resolutionUnit, UNIT_INCH),
  ];
}

function createOpaqueField(tag: number, value: string): TiffField {
  return {tag, type: 'undefined', data: encodeLatin1(value)};
}

function listExifFields(capturedAt: string, rendering: Rendering): TiffField[] {
  const {date, time, utcOffset} = splitTimestamp(capturedAt);
  const {colorSpace} = rendering;
  const adobeRgbDirectory = {
    tag: TAGS.interoperabilityDirectory,
    fields: [createTextField(TAGS.interoperabilityIndex, ADOBE_RGB_INDEX)],
  };
  return [
    createOpaqueField(TAGS.exifVersion, '0232'),
    createTextField(
      TAGS.dateTimeOriginal,
      `${date.replaceAll('-', ':')} ${time}`,
    ),
    createTextField(TAGS.offsetTimeOriginal, utcOffset),
    createOpaqueField(TAGS.componentsConfiguration, '\x01\x02\x03\0'),
    createOpaqueField(TAGS.flashpixVersion, '0100'),
    createShortField(
      TAGS.colorSpace,
      colorSpace === 'srgb' ? COLOR_SPACE_SRGB : COLOR_SPACE_UNCALIBRATED,
    ),
    createLongField(TAGS.pixelXDimension, rendering.width),
    createLongField(TAGS.pixelYDimension, rendering.height),
    colorSpace === 'adobeRgb' ? adobeRgbDirectory : null,
  ];
}

export function encodeExif(
  metadata: OutputMetadata,
  rendering: Rendering,
): Uint8Array {
  const {position, capturedAt} = metadata;
  const {pixelsPerInch} = rendering;
  return encodeTiff([
    createTextField(TAGS.imageDescription, metadata.caption),
    createShortField(TAGS.orientation, rendering.orientation),
    ...(pixelsPerInch ? listResolutionFields(pixelsPerInch) : []),
    createTextField(TAGS.artist, metadata.photographer),
    createShortField(TAGS.yCbCrPositioning, CHROMA_CENTERED),
    createTextField(TAGS.copyright, metadata.copyright),
    {tag: TAGS.exifDirectory, fields: listExifFields(capturedAt, rendering)},
    position && {tag: TAGS.gpsDirectory, fields: listGpsFields(position)},
  ]);
}
