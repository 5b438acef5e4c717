/** Reads a file's format, size and metadata from its headers, without pixels. */

import type {Size} from '@/services/capabilities/media';
import {toLocalTimestamp} from '@/utils/dates';

import {MalformedFileError, type ByteReader} from './containers/byteReader';
import {decodeUtf8, hasSignature} from './containers/bytes';
import {JPEG_SIGNATURES} from './containers/jpeg';
import {detectFormat, UnsupportedFormatError, type Format} from './formats';
import {
  chooseCaptureDate,
  toCameraTimeZone,
  type CaptureDate,
} from './read/captureDate';
import {parseExifBlock, type ExifContents, type FocalLength} from './read/exif';
import {
  parseOptionalBlock,
  type ContainerContents,
  type MetadataFields,
} from './read/fields';
import {readGifContents} from './read/gifContents';
import {readHeifContents} from './read/heifContents';
import {readJpegContents} from './read/jpegContents';
import {
  coalesceFields,
  mergeFields,
  type FieldSources,
} from './read/mergeFields';
import {readPngContents} from './read/pngContents';
import {readTiffContents} from './read/tiffContents';
import {readVideoContents} from './read/videoContents';
import {readWebpContents} from './read/webpContents';
import {MAX_XMP_BYTES, parseXmp} from './read/xmp';

/** `width` and `height` are as shown, after orientation. */
export type Metadata = MetadataFields &
  CaptureDate &
  Size & {
    format: Format;
    /** The EXIF value, 1 to 8, that a decoder applies to the stored pixels. */
    orientation: number;
    focalLength?: FocalLength;
  };

const CONTENT_READERS: Record<
  Format,
  (reader: ByteReader) => Promise<ContainerContents>
> = {
  jpeg: readJpegContents,
  png: readPngContents,
  heic: readHeifContents,
  avif: readHeifContents,
  webp: readWebpContents,
  gif: readGifContents,
  tiff: readTiffContents,
  mov: readVideoContents,
  mp4: readVideoContents,
};

/** Their container holds the rotation, and decoders ignore the EXIF copy. */
const SELF_ORIENTING_FORMATS: Format[] = ['heic', 'avif'];

function parseExif({exifBlock}: ContainerContents): ExifContents {
  if (!exifBlock) return {};
  // Some PNG and WebP writers keep the prefix that the block had in a JPEG.
  const prefix = JPEG_SIGNATURES.exif;
  const start = hasSignature(exifBlock, prefix) ? prefix.length : 0;
  return (
    parseOptionalBlock(() => parseExifBlock(exifBlock.subarray(start))) ?? {}
  );
}

function parseXmpPackets({xmpPackets = []}: ContainerContents) {
  return coalesceFields(
    xmpPackets
      .filter(packet => packet.length <= MAX_XMP_BYTES)
      .map(
        packet => parseOptionalBlock(() => parseXmp(decodeUtf8(packet))) ?? {},
      ),
  );
}

function findCaptureDate(
  {sidecar = {}, camera, xmp, iptc}: FieldSources,
  {digitizedAt, modifiedAt}: ExifContents,
  {createdAtMs, pngCreatedAt}: ContainerContents,
): CaptureDate {
  return chooseCaptureDate({
    sidecar: sidecar.capturedAtMs
      ? toCameraTimeZone(sidecar.capturedAtMs, camera?.capturedAt)
      : sidecar.capturedAt,
    camera: camera?.capturedAt,
    xmp: xmp?.capturedAt,
    iptc: iptc?.capturedAt,
    created: createdAtMs ? toLocalTimestamp(createdAtMs) : digitizedAt,
    png: pngCreatedAt,
    modified: modifiedAt,
  });
}

/**
 * Rejects with `UnsupportedFormatError` or `MalformedFileError`. `sidecar` is
 * what the `.xmp` or `.json` files that belong to this one say.
 */
export async function readMetadata(
  reader: ByteReader,
  sidecar?: MetadataFields,
): Promise<Metadata> {
  const format = await detectFormat(reader);
  if (!format) throw new UnsupportedFormatError('Unknown file signature');
  const contents = await CONTENT_READERS[format](reader);
  const {width, height} = contents.size;
  if (!(width > 0 && height > 0)) {
    throw new MalformedFileError(`Invalid image size ${width}×${height}`);
  }

  const tags = parseExif(contents);
  const {iptc, windows} = tags;
  const camera = contents.fields ?? tags.exif;
  const sources = {
    sidecar,
    xmp: parseXmpPackets(contents),
    iptc,
    windows,
    camera,
  };
  const orientation = SELF_ORIENTING_FORMATS.includes(format)
    ? 1
    : (tags.orientation ?? 1);
  const isSideways = orientation >= 5;
  return {
    ...mergeFields(sources),
    ...findCaptureDate(sources, tags, contents),
    focalLength: tags.focalLength,
    format,
    orientation,
    width: isSideways ? height : width,
    height: isSideways ? width : height,
  };
}
