import escape from 'lodash/escape';

import {formatYear} from '@/services/records/caption';

import {CREATOR_TOOL} from '../keywordPaths';
import type {Position} from '../read/fields';
import {XMP_NAMESPACES} from '../read/xmpProperties';
import {XMP_FIELDS} from '../xmpFields';
import {encodeUtf8} from './encoding';
import {splitTimestamp, type OutputMetadata} from './outputMetadata';

const {rdf: RDF_NAMESPACE, ...PROPERTY_NAMESPACES} = XMP_NAMESPACES;
const NAMESPACES = {
  ...PROPERTY_NAMESPACES,
  xmpNote: 'http://ns.adobe.com/xmp/note/',
};

const ILLEGAL_IN_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const MICROMINUTES_PER_DEGREE = 60_000_000;

/** Empty when `content` is, so that absent values leave no element. */
function formatElement(name: string, content: string, attributes = '') {
  return content && `<${name}${attributes}>${content}</${name}>`;
}

export function formatXmpText(
  name: string,
  text: string | null | undefined,
  attributes?: string,
): string {
  const content = escape(text?.replace(ILLEGAL_IN_XML, ''));
  return formatElement(name, content, attributes);
}

function formatList(name: string, container: 'Bag' | 'Seq', texts: string[]) {
  const entries = texts.map(text => formatXmpText('rdf:li', text));
  return formatElement(
    name,
    formatElement(`rdf:${container}`, entries.join('')),
  );
}

function formatLocalizedText(name: string, text: string | null) {
  const entry = formatXmpText('rdf:li', text, ' xml:lang="x-default"');
  return formatElement(name, formatElement('rdf:Alt', entry));
}

function formatArtworkYears(year: number, yearEnd: number | null) {
  // An XMP date needs a four-digit year, and cannot be a range.
  const date = /^\d{4}$/.test(String(year)) ? String(year) : null;
  const text = [year, yearEnd]
    .filter(value => value !== null)
    .map(formatYear)
    .join('–');
  return (
    formatXmpText('Iptc4xmpExt:AODateCreated', date) +
    formatXmpText('Iptc4xmpExt:AOCircaDateCreated', text === date ? null : text)
  );
}

function formatArtwork({author, year, yearEnd}: OutputMetadata) {
  const fields =
    formatList('Iptc4xmpExt:AOCreator', 'Seq', author ? [author] : []) +
    (year === null ? '' : formatArtworkYears(year, yearEnd));
  const entry = formatElement('rdf:li', fields, ' rdf:parseType="Resource"');
  return formatElement(
    'Iptc4xmpExt:ArtworkOrObject',
    formatElement('rdf:Bag', entry),
  );
}

/** "41,9.576000N". `hemispheres` names the positive one first. */
function formatAngle(degrees: number, hemispheres: 'NS' | 'EW') {
  const total = Math.round(Math.abs(degrees) * MICROMINUTES_PER_DEGREE);
  const wholeDegrees = Math.floor(total / MICROMINUTES_PER_DEGREE);
  const minutes = ((total % MICROMINUTES_PER_DEGREE) / 1e6).toFixed(6);
  return `${wholeDegrees},${minutes}${hemispheres.charAt(degrees < 0 ? 1 : 0)}`;
}

function formatPosition({lat, lng}: Position) {
  return [
    formatXmpText('exif:GPSLatitude', formatAngle(lat, 'NS')),
    formatXmpText('exif:GPSLongitude', formatAngle(lng, 'EW')),
  ];
}

/** One XML element for each value that `metadata` has. */
export function listXmpProperties(metadata: OutputMetadata): string[] {
  const {date, time, utcOffset} = splitTimestamp(metadata.capturedAt);
  const timestamp = `${date}T${time}${utcOffset}`;
  const {rating, position, area} = metadata;
  return [
    formatXmpText('xmp:CreatorTool', CREATOR_TOOL),
    formatXmpText('xmp:CreateDate', timestamp),
    formatXmpText('photoshop:DateCreated', timestamp),
    formatXmpText('exif:DateTimeOriginal', timestamp),
    formatXmpText('xmp:Rating', rating > 0 ? String(rating) : null),
    formatLocalizedText('dc:title', metadata.title),
    formatLocalizedText('dc:description', metadata.caption),
    formatList('dc:subject', 'Bag', metadata.keywords),
    formatList('lr:hierarchicalSubject', 'Bag', metadata.keywordPaths),
    formatList('dc:creator', 'Seq', metadata.photographer?.split('; ') ?? []),
    formatLocalizedText('dc:rights', metadata.copyright),
    formatLocalizedText('exif:UserComment', metadata.note),
    ...XMP_FIELDS.map(field =>
      formatXmpText(field.xmpProperty, metadata[field.name]),
    ),
    formatArtwork(metadata),
    formatXmpText('photoshop:City', area.city),
    formatXmpText('photoshop:State', area.state),
    formatXmpText('photoshop:Country', area.country),
    formatXmpText('Iptc4xmpCore:Location', metadata.placeName),
    ...(position ? formatPosition(position) : []),
  ].filter(Boolean);
}

export function formatXmpDocument(properties: string[]): string {
  const content = properties.join('\n');
  const declarations = Object.entries(NAMESPACES)
    .filter(([prefix]) => content.includes(`<${prefix}:`))
    .map(([prefix, uri]) => `\n xmlns:${prefix}="${uri}"`);
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="${RDF_NAMESPACE}">
<rdf:Description rdf:about=""${declarations.join('')}>
${content}
</rdf:Description>
</rdf:RDF>
</x:xmpmeta>`;
}

export function encodeXmpPacket(properties: string[]): Uint8Array {
  return encodeUtf8(`<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
${formatXmpDocument(properties)}
<?xpacket end="w"?>`);
}

export function encodeXmp(metadata: OutputMetadata): Uint8Array {
  return encodeXmpPacket(listXmpProperties(metadata));
}
