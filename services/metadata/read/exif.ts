/** EXIF and IPTC, through ExifReader. */

import {textDecode} from '@borewit/text-codec';
import {loadView} from 'exifreader';
import castArray from 'lodash/castArray';

import {toDataView} from '../containers/bytes';
import {
  cleanText,
  parseRating,
  parseTimestamp,
  toDegrees,
  toPosition,
  type MetadataFields,
} from './fields';
import {parseIptcTags} from './iptc';

// Reading only these is ten times faster than reading every tag.
const EXIF_TAG_NAMES = [
  'Orientation',
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'DateTimeDigitized',
  'OffsetTimeDigitized',
  'DateTime',
  'OffsetTime',
  'GPSLatitude',
  'GPSLatitudeRef',
  'GPSLongitude',
  'GPSLongitudeRef',
  'ImageDescription',
  'Rating',
  'Artist',
  'Copyright',
  'Model',
  'FocalLength',
  'FocalLengthIn35mmFilm',
  'XPTitle',
  'XPSubject',
  'XPComment',
  'XPKeywords',
  'XPAuthor',
] as const;

type ExifTagName = (typeof EXIF_TAG_NAMES)[number];
type ExifTags = Partial<Record<ExifTagName, {value: unknown}>>;

/** In millimetres. `equivalent` is in 35 mm terms. */
export type FocalLength = {actual?: number; equivalent?: number};

export type ExifContents = {
  orientation?: number;
  focalLength?: FocalLength;
  /** When the file was made: for a scan, later than the picture. */
  digitizedAt?: string;
  /** When the file was last saved. Old cameras write no other date. */
  modifiedAt?: string;
  exif?: MetadataFields;
  windows?: MetadataFields;
  iptc?: MetadataFields;
};

/** 0/0, which marks an empty value, is 0. */
function parseRational(value: unknown): number {
  return Array.isArray(value) ? Number(value[0]) / Number(value[1]) || 0 : NaN;
}

/** What Windows Explorer writes, as bytes of UTF-16. */
function parseWindowsTags(tags: ExifTags): MetadataFields {
  function getText(name: ExifTagName) {
    const value = tags[name]?.value;
    if (!Array.isArray(value)) return undefined;
    return cleanText(textDecode(Uint8Array.from(value), 'utf-16le'));
  }
  return {
    title: getText('XPTitle'),
    description: getText('XPComment') ?? getText('XPSubject'),
    keywords: castArray(getText('XPKeywords') ?? []),
    photographer: getText('XPAuthor'),
  };
}

function parseExifTags(tags: ExifTags): ExifContents {
  const listValues = (name: ExifTagName) => castArray(tags[name]?.value ?? []);
  const getText = (name: ExifTagName) =>
    cleanText(listValues(name).map(String).join(' '));
  const getDegrees = (name: 'GPSLatitude' | 'GPSLongitude') =>
    toDegrees(listValues(name).map(parseRational), getText(`${name}Ref`));
  const getTimestamp = (event: 'Original' | 'Digitized' | '') =>
    parseTimestamp(getText(`DateTime${event}`), getText(`OffsetTime${event}`));
  const orientation = Number(getText('Orientation'));

  return {
    orientation: orientation >= 1 && orientation <= 8 ? orientation : undefined,
    focalLength: {
      actual: parseRational(tags.FocalLength?.value) || undefined,
      equivalent: Number(getText('FocalLengthIn35mmFilm')) || undefined,
    },
    digitizedAt: getTimestamp('Digitized'),
    modifiedAt: getTimestamp(''),
    windows: parseWindowsTags(tags),
    exif: {
      capturedAt: getTimestamp('Original'),
      position: toPosition(
        getDegrees('GPSLatitude'),
        getDegrees('GPSLongitude'),
      ),
      description: getText('ImageDescription'),
      cameraModel: getText('Model'),
      rating: parseRating(getText('Rating')),
      photographer: getText('Artist'),
      copyright: getText('Copyright'),
    },
  };
}

/** `block` is a TIFF block or a JPEG header. Throws if it is neither. */
export function parseExifBlock(block: Uint8Array): ExifContents {
  const tags = loadView(toDataView(block), {
    expanded: true,
    includeTags: {exif: [...EXIF_TAG_NAMES], iptc: true},
  });
  return {...parseExifTags(tags.exif ?? {}), iptc: parseIptcTags(tags.iptc)};
}
