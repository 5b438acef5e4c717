import {
  parseRating,
  parseTimestamp,
  toDegrees,
  toPosition,
  type MetadataFields,
} from './fields';
import {parseXmpProperties, type XmpName} from './xmpProperties';

/** Larger packets hold depth maps or edit history, and take seconds to parse. */
export const MAX_XMP_BYTES = 2 * 1024 * 1024;

const DATE_NAMES: XmpName[] = [
  'exif:DateTimeOriginal',
  'photoshop:DateCreated',
  'xmp:CreateDate',
];

const SUBLOCATION_NAMES: XmpName[] = [
  'Iptc4xmpCore:Location',
  'Iptc4xmpExt:Sublocation',
  'Iptc4xmpExt:LocationName',
];

const AREA_NAMES: XmpName[] = [
  'photoshop:City',
  'photoshop:State',
  'photoshop:Country',
  'Iptc4xmpExt:City',
  'Iptc4xmpExt:ProvinceState',
  'Iptc4xmpExt:CountryName',
];

/** "48,53.32N", "48,53,19N", or signed decimal degrees. */
function parseDegrees(text: string | undefined): number {
  const [, parts, hemisphere] = /^([\d.,]+) ?([NSEW])$/i.exec(text ?? '') ?? [];
  return parts
    ? toDegrees(parts.split(',').map(Number), hemisphere)
    : Number(text);
}

/** "1952-06-01", "12 May 1952", "c. 126" or "447 BC". A century is no year. */
function parseYear(text = ''): number | undefined {
  const [, digits, era] =
    /\b([1-9]\d{3,4})\b( BC)?/i.exec(text) ??
    /^(?:c\w{0,4}\.? ?)?([1-9]\d{0,2})(?:( BC)|$|-| AD| CE\b)/i.exec(text) ??
    [];
  if (!digits) return undefined;
  return era ? -Number(digits) : Number(digits);
}

/** Throws if `text` is not XMP. */
export function parseXmp(text: string): MetadataFields {
  const properties = parseXmpProperties(text);
  const listValues = (name: XmpName) => properties.get(name);
  const getText = (name: XmpName) => listValues(name)?.[0];
  return {
    capturedAt: DATE_NAMES.map(name => parseTimestamp(getText(name))).find(
      Boolean,
    ),
    position: toPosition(
      parseDegrees(getText('exif:GPSLatitude')),
      parseDegrees(getText('exif:GPSLongitude')),
    ),
    sublocations: SUBLOCATION_NAMES.flatMap(name => listValues(name) ?? []),
    areaNames: AREA_NAMES.flatMap(name => listValues(name) ?? []),
    title: getText('dc:title'),
    description: getText('dc:description'),
    rating: parseRating(getText('xmp:Rating')),
    keywords: listValues('dc:subject'),
    keywordPaths: listValues('lr:hierarchicalSubject'),
    photographer: listValues('dc:creator')?.join('; '),
    copyright: getText('dc:rights'),
    creatorTool: getText('xmp:CreatorTool'),
    artworkCreator: listValues('Iptc4xmpExt:AOCreator')?.join(', '),
    artworkYear: parseYear(
      getText('Iptc4xmpExt:AODateCreated') ??
        getText('Iptc4xmpExt:AOCircaDateCreated'),
    ),
  };
}
