/** EXIF and IPTC, through ExifReader. */

import {loadView, type ExpandedTags} from 'exifreader';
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

// Reading only these is ten times faster than reading every tag.
const EXIF_TAG_NAMES = [
  'Orientation',
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'DateTimeDigitized',
  'OffsetTimeDigitized',
  'GPSLatitude',
  'GPSLatitudeRef',
  'GPSLongitude',
  'GPSLongitudeRef',
  'ImageDescription',
  'Rating',
  'Artist',
  'Copyright',
] as const;

const IPTC_AREA_NAMES = [
  'City',
  'Province/State',
  'Country/Primary Location Name',
  'Content Location Name',
] as const;

/** What cameras write as the description of every photo. */
const DEFAULT_DESCRIPTION =
  /^(.{0,20}DIGITAL CAMERA|SONY DSC|SAMSUNG( CSC)?|DCIM\\.*|default)$/;

type ExifTagName = (typeof EXIF_TAG_NAMES)[number];
type ExifTags = Partial<Record<ExifTagName, {value: unknown}>>;
type IptcTag = {description: string};

export type ExifContents = {
  orientation?: number;
  /** When the file was made: for a scan, later than the picture. */
  digitizedAt?: string;
  exif?: MetadataFields;
  iptc?: MetadataFields;
};

/** 0/0, which marks an empty value, is 0. */
function parseRational(value: unknown): number {
  return Array.isArray(value) ? Number(value[0]) / Number(value[1]) || 0 : NaN;
}

function parseExifTags(tags: ExifTags): ExifContents {
  const listValues = (name: ExifTagName) => castArray(tags[name]?.value ?? []);
  const getText = (name: ExifTagName) =>
    cleanText(listValues(name).map(String).join(' '));
  const getDegrees = (name: 'GPSLatitude' | 'GPSLongitude') =>
    toDegrees(listValues(name).map(parseRational), getText(`${name}Ref`));
  const getTimestamp = (event: 'Original' | 'Digitized') =>
    parseTimestamp(getText(`DateTime${event}`), getText(`OffsetTime${event}`));
  const orientation = Number(getText('Orientation'));
  const description = getText('ImageDescription');

  return {
    orientation: orientation >= 1 && orientation <= 8 ? orientation : undefined,
    digitizedAt: getTimestamp('Digitized'),
    exif: {
      capturedAt: getTimestamp('Original'),
      position: toPosition(
        getDegrees('GPSLatitude'),
        getDegrees('GPSLongitude'),
      ),
      description: cleanText(description?.replace(DEFAULT_DESCRIPTION, '')),
      rating: parseRating(getText('Rating')),
      photographer: getText('Artist'),
      copyright: getText('Copyright'),
    },
  };
}

function listIptcValues(tag: IptcTag | IptcTag[] = []): string[] {
  return castArray(tag).flatMap(entry => cleanText(entry.description) ?? []);
}

function parseIptcTags(tags: ExpandedTags['iptc'] = {}): MetadataFields {
  return {
    title: listIptcValues(tags['Object Name'])[0],
    description: listIptcValues(tags['Caption/Abstract'])[0],
    keywords: listIptcValues(tags.Keywords),
    sublocations: listIptcValues(tags['Sub-location']),
    areaNames: IPTC_AREA_NAMES.flatMap(name => listIptcValues(tags[name])),
    photographer: listIptcValues(tags['By-line'])[0],
    copyright: listIptcValues(tags['Copyright Notice'])[0],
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
