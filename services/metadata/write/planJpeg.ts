import range from 'lodash/range';

import type {PlanPart} from '@/services/capabilities/exports';

import type {ByteReader} from '../containers/byteReader';
import {
  JPEG_MARKERS,
  JPEG_SIGNATURES,
  listJpegSegments,
  type JpegSegment,
} from '../containers/jpeg';
import {encodeLatin1, encodeUint16, getTotalLength} from './encoding';
import {encodeExif, type Geometry} from './exif';
import {encodePhotoshopResources} from './iptc';
import {findApplicationSegments, readJpegRendering} from './jpegRendering';
import {encodeXmpPayloads} from './jpegXmp';
import {UncleanableFileError, type OutputMetadata} from './outputMetadata';

/** Frames, tables, scans and EOI. 0xC8 is reserved for extensions. */
const PICTURE_MARKERS = [
  ...range(0xc0, 0xc8),
  ...range(0xc9, 0xd0),
  ...range(0xd9, 0xde),
];

/** Application segments and comments. A decoder skips them. */
const METADATA_MARKERS = [...range(0xe0, 0xf0), 0xfe];

/** All of an Adobe segment, and a JFIF segment up to its thumbnail. */
const FIXED_HEADER_BYTES = 12;
const NO_THUMBNAIL = Uint8Array.of(0, 0);

function createSegment(marker: number, parts: PlanPart[]): PlanPart[] {
  return [encodeUint16(0xff00 | marker, getTotalLength(parts) + 2), ...parts];
}

function copyFixedHeader(segment?: JpegSegment, ...suffix: Uint8Array[]) {
  if (!segment || segment.payload.length < FIXED_HEADER_BYTES) return [];
  const header = {offset: segment.payload.offset, length: FIXED_HEADER_BYTES};
  return createSegment(segment.marker, [header, ...suffix]);
}

/** The first picture's compressed data and colour profile, with new metadata. */
export async function planJpeg(
  reader: ByteReader,
  metadata: OutputMetadata,
  geometry: Geometry,
): Promise<PlanPart[]> {
  const segments = await listJpegSegments(reader);
  const pictureSegments = segments.filter(
    ({marker}) => !METADATA_MARKERS.includes(marker),
  );
  for (const {marker} of pictureSegments) {
    if (!PICTURE_MARKERS.includes(marker)) {
      throw new UncleanableFileError(`Unknown JPEG marker ${marker}`);
    }
  }
  const application = await findApplicationSegments(reader, segments);
  const rendering = await readJpegRendering(reader, application);

  return [
    Uint8Array.of(0xff, JPEG_MARKERS.startOfImage),
    ...copyFixedHeader(application.jfif[0], NO_THUMBNAIL),
    ...createSegment(JPEG_MARKERS.app1, [
      encodeLatin1(JPEG_SIGNATURES.exif),
      encodeExif(metadata, {...geometry, ...rendering}),
    ]),
    ...encodeXmpPayloads(metadata).flatMap(payload =>
      createSegment(JPEG_MARKERS.app1, [payload]),
    ),
    ...application.icc.map(segment => segment.range),
    ...createSegment(JPEG_MARKERS.app13, [
      encodeLatin1('Photoshop 3.0\0'),
      encodePhotoshopResources(metadata),
    ]),
    ...copyFixedHeader(application.adobe.at(-1)),
    ...pictureSegments.map(segment => segment.range),
  ];
}
