import {PATH_SEPARATOR} from '../keywordPaths';
import {mapXmpFields} from '../xmpFields';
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

/** Each tool's keyword hierarchy, and what separates its levels. */
const HIERARCHIES: [XmpName, string][] = [
  ['lr:hierarchicalSubject', '|'],
  ['digiKam:TagsList', '/'],
  ['MicrosoftPhoto:LastKeywordXMP', '/'],
  ['mediapro:CatalogSets', '|'],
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

/** The last year of "1959–1973", "1959–73" or "447 BC–432 BC". */
function parseYearEnd(text = ''): number | undefined {
  const [, first = '', last = ''] =
    /^(.+?) ?[–-] ?(\d+(?: BC)?)$/.exec(text) ?? [];
  const century = /^\d\d$/.test(last) ? /(\d\d)\d\d$/.exec(first)?.[1] : '';
  const [year, yearEnd] = [parseYear(first), parseYear((century ?? '') + last)];
  return year && yearEnd && yearEnd > year ? yearEnd : undefined;
}

/** Throws if `text` is not XMP. */
export function parseXmp(text: string): MetadataFields {
  const properties = parseXmpProperties(text);
  const listValues = (name: XmpName) => properties.get(name);
  const getText = (name: XmpName) => listValues(name)?.[0];
  const texts = mapXmpFields(field => properties.get(field.xmpProperty)?.[0]);
  const keywordPaths = HIERARCHIES.flatMap(([name, separator]) =>
    (listValues(name) ?? []).map(path =>
      path.replaceAll(separator, PATH_SEPARATOR),
    ),
  );
  const circaDate = getText('Iptc4xmpExt:AOCircaDateCreated');
  return {
    ...texts,
    sourceText: texts.sourceText ?? getText('dc:source'),
    capturedAt: DATE_NAMES.map(name => parseTimestamp(getText(name))).find(
      Boolean,
    ),
    position: toPosition(
      parseDegrees(getText('exif:GPSLatitude')),
      parseDegrees(getText('exif:GPSLongitude')),
    ),
    sublocations: SUBLOCATION_NAMES.flatMap(name => listValues(name) ?? []),
    areaNames: AREA_NAMES.flatMap(name => listValues(name) ?? []),
    city: getText('photoshop:City') ?? getText('Iptc4xmpExt:City'),
    state: getText('photoshop:State') ?? getText('Iptc4xmpExt:ProvinceState'),
    country: getText('photoshop:Country') ?? getText('Iptc4xmpExt:CountryName'),
    title: getText('dc:title'),
    description: getText('dc:description'),
    userComment: getText('exif:UserComment'),
    rating: parseRating(getText('xmp:Rating')),
    keywords: listValues('dc:subject'),
    keywordPaths: keywordPaths.length > 0 ? keywordPaths : undefined,
    photographer: listValues('dc:creator')?.join('; '),
    copyright: getText('dc:rights'),
    creatorTool: getText('xmp:CreatorTool'),
    artworkCreator: listValues('Iptc4xmpExt:AOCreator')?.join(', '),
    artworkYear: parseYear(getText('Iptc4xmpExt:AODateCreated') ?? circaDate),
    artworkYearEnd: parseYearEnd(circaDate),
  };
}
