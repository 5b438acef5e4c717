/** What one metadata block says, and the parsers that all blocks share. */

import type {Size} from '@/services/capabilities/media';
import {logError} from '@/utils/errors';

import type {XmpField} from '../xmpFields';

export type Position = {lat: number; lng: number};

/** A field is undefined where the block has no usable value for it. */
export type MetadataFields = Partial<Record<XmpField, string>> & {
  /** Wall-clock ISO time, with its UTC offset where the file has one. */
  capturedAt?: string;
  /** The time of capture, from a source that has no time zone. */
  capturedAtMs?: number;
  position?: Position;
  /** Named places finer than a town: a street, an estate or a building. */
  sublocations?: string[];
  /** Towns, regions and countries. */
  areaNames?: string[];
  city?: string;
  state?: string;
  country?: string;
  title?: string;
  description?: string;
  /** The note, in our own exports. Cameras fill it with their settings. */
  userComment?: string;
  favourite?: boolean;
  /** 0 to 5. */
  rating?: number;
  keywords?: string[];
  /** Hierarchies, in Lightroom's form: "Building|Civic". */
  keywordPaths?: string[];
  photographer?: string;
  copyright?: string;
  creatorTool?: string;
  cameraModel?: string;
  /** Set in the video of a Live Photo. */
  livePhotoId?: string;
  /** The author and year of the work that is shown, from IPTC's Artwork. */
  artworkCreator?: string;
  artworkYear?: number;
  artworkYearEnd?: number;
};

/** What a container holds, before its metadata blocks are parsed. */
export type ContainerContents = {
  /** After the container's own rotation, and before any EXIF orientation. */
  size: Size;
  /** A TIFF block or a JPEG header, with EXIF and IPTC. */
  exifBlock?: Uint8Array;
  xmpPackets?: Uint8Array[];
  /** The container's own fields. */
  fields?: MetadataFields;
  /** A video's creation time, which has no time zone. */
  createdAtMs?: number;
  /** A PNG's `Creation Time`, as a timestamp. */
  pngCreatedAt?: string;
};

const TIMESTAMP_PATTERN =
  /^(\d{4})(?:[-:/](\d\d)(?:[-:/](\d\d)(?:[T ](\d\d:\d\d)(:\d\d)?(?:[.,]\d+)? ?(Z|[+-][\d:]+)?)?)?)?$/;
const OFFSET_PATTERN = /^([+-](?:0\d|1[0-4])):?([0-5]\d)?$/;

/** A corrupt metadata block does not make the picture unusable. */
export function parseOptionalBlock<Result>(
  parse: () => Result,
): Result | undefined {
  try {
    return parse();
  } catch (error) {
    logError('Ignored a malformed metadata block', error);
    return undefined;
  }
}

/** Trimmed, and undefined when nothing is left. */
export function cleanText(text: string | null | undefined): string | undefined {
  return text?.replaceAll('\0', '').trim() || undefined;
}

function parseUtcOffset(text = ''): string {
  if (text === 'Z') return '+00:00';
  const [, hours, minutes = '00'] = OFFSET_PATTERN.exec(text) ?? [];
  return hours ? `${hours}:${minutes}` : '';
}

/** An EXIF or ISO 8601 date. Zeroed and impossible dates are undefined. */
export function parseTimestamp(
  text: string | undefined,
  offsetText?: string,
): string | undefined {
  const match = TIMESTAMP_PATTERN.exec(text ?? '');
  if (!match || match[1] === '0000') return undefined;
  const [, year, month = '01', day = '01', time = '00:00', seconds = ':00'] =
    match;
  const wallClock = `${year}-${month}-${day}T${time}${seconds}`;
  // `Date` rolls 30 February over to March, so the text must survive it.
  const date = new Date(`${wallClock}Z`);
  const isValid =
    !Number.isNaN(date.getTime()) && date.toISOString().startsWith(wallClock);
  return isValid
    ? wallClock + parseUtcOffset(match[6] ?? offsetText)
    : undefined;
}

/** Undefined for NaN, out of range, and the 0,0 that a camera with no fix writes. */
export function toPosition(lat: number, lng: number): Position | undefined {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? {lat, lng} : undefined;
}

/** Degrees, minutes and seconds as degrees, negative for S and W. */
export function toDegrees(parts: number[], hemisphere = ''): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /^[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/** Lightroom's −1 for a rejected photo is 0. */
export function parseRating(text: string | undefined): number | undefined {
  const rating = Math.round(Number(text));
  return Number.isNaN(rating) ? undefined : Math.min(5, Math.max(0, rating));
}
