/** Reads a file's format, size and metadata from its headers, without pixels. */

import type {Size} from '@/services/capabilities/media';
import {toLocalTimestamp} from '@/utils/dates';

import {MalformedFileError, type ByteReader} from './containers/byteReader';
import {decodeUtf8, hasSignature} from './containers/bytes';
import {JPEG_SIGNATURES} from './containers/jpeg';
import {detectFormat, UnsupportedFormatError, type Format} from './formats';
import {parseExifBlock, type ExifContents} from './read/exif';
import {
  parseOptionalBlock,
  type ContainerContents,
  type MetadataFields,
} from './read/fields';
import {readGifContents} from './read/gifContents';
import {readHeifContents} from './read/heifContents';
import {readJpegContents} from './read/jpegContents';
import {coalesceFields, mergeFields} from './read/mergeFields';
import {readPngContents} from './read/pngContents';
import {readTiffContents} from './read/tiffContents';
import {readVideoContents} from './read/videoContents';
import {readWebpContents} from './read/webpContents';
import {MAX_XMP_BYTES, parseXmp} from './read/xmp';

/** `width` and `height` are as shown, after orientation. */
export type Metadata = MetadataFields &
  Size & {
    format: Format;
    /** The EXIF value, 1 to 8, that a decoder applies to the stored pixels. */
    orientation: number;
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

/**
 * Rejects with `UnsupportedFormatError` or `MalformedFileError`. `sidecar` is
 * the parsed `.xmp` file that belongs to this one.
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

  const {exif, iptc, digitizedAt, ...tags} = parseExif(contents);
  const camera = contents.fields ?? exif;
  const xmp = parseXmpPackets(contents);
  const fields = mergeFields({sidecar, xmp, iptc, camera});
  const createdAt = contents.createdAtMs
    ? toLocalTimestamp(contents.createdAtMs)
    : digitizedAt;
  const orientation = SELF_ORIENTING_FORMATS.includes(format)
    ? 1
    : (tags.orientation ?? 1);
  const isSideways = orientation >= 5;
  return {
    ...fields,
    capturedAt: fields.capturedAt ?? createdAt,
    format,
    orientation,
    width: isSideways ? height : width,
    height: isSideways ? width : height,
  };
}
