/** Flattens an XMP packet's RDF, in attribute or element form, into values. */

import {DOMParser, type Attr, type Element} from '@xmldom/xmldom';

import {MalformedFileError} from '../containers/byteReader';
import {cleanText} from './fields';

export const XMP_NAMESPACES = {
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  dc: 'http://purl.org/dc/elements/1.1/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
  xmpRights: 'http://ns.adobe.com/xap/1.0/rights/',
  exif: 'http://ns.adobe.com/exif/1.0/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  lr: 'http://ns.adobe.com/lightroom/1.0/',
  Iptc4xmpCore: 'http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/',
  Iptc4xmpExt: 'http://iptc.org/std/Iptc4xmpExt/2008-02-29/',
  digiKam: 'http://www.digikam.org/ns/1.0/',
  MicrosoftPhoto: 'http://ns.microsoft.com/photo/1.0/',
  mediapro: 'http://ns.iview-multimedia.com/mediapro/1.0/',
} as const;

/** A name with the prefix used here. A file may bind any other prefix. */
export type XmpName = `${keyof typeof XMP_NAMESPACES}:${string}`;

export type XmpProperties = Map<string, string[]>;

const PREFIXES = new Map<string | null, string>(
  Object.entries(XMP_NAMESPACES).map(([prefix, uri]) => [uri, prefix]),
  // Windows writes this namespace both with and without its final slash.
).set('http://ns.microsoft.com/photo/1.0', 'MicrosoftPhoto');

const ARTWORK: XmpName = 'Iptc4xmpExt:ArtworkOrObject';
const LOCATION = /^Iptc4xmpExt:Location(?:Created|Shown)$/;

// Lightroom writes about a hundred, which take a quarter of the parser's time.
const DEVELOP_SETTINGS = /\scrs:\w+="[^"<]*"/g;

function getName(node: Element | Attr): string | undefined {
  const prefix = PREFIXES.get(node.namespaceURI);
  return prefix && `${prefix}:${node.localName}`;
}

function listChildElements(parent: Element): Element[] {
  return Array.from(parent.childNodes).filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );
}

/** The entries of an array, or the one value. Translations give their default. */
function listValues(property: Element): string[] {
  const entries = listChildElements(property).flatMap(listChildElements);
  const defaultEntry = entries.find(
    entry => entry.getAttribute('xml:lang') === 'x-default',
  );
  const isTranslated = defaultEntry?.parentNode?.localName === 'Alt';
  const nodes = isTranslated ? [defaultEntry] : entries;
  return (nodes.length > 0 ? nodes : [property]).flatMap(
    node =>
      cleanText(node.textContent || node.getAttribute('rdf:resource')) ?? [],
  );
}

/**
 * Enters no structure but Artwork and Location: the others describe other
 * documents. The first value of a name wins, except that locations add up.
 */
function collectProperties(
  element: Element,
  properties: XmpProperties,
  isLocation = false,
) {
  function addProperty(name: string | undefined, values: string[]) {
    if (name && values[0] && (isLocation || !properties.has(name))) {
      properties.set(name, [...(properties.get(name) ?? []), ...values]);
    }
  }
  for (const attribute of Array.from(element.attributes)) {
    addProperty(getName(attribute), [attribute.value.trim()]);
  }
  for (const child of listChildElements(element)) {
    const name = getName(child);
    if (!name) continue;
    if (name === ARTWORK || name.startsWith('rdf:')) {
      collectProperties(child, properties, isLocation);
    } else if (LOCATION.test(name)) {
      collectProperties(child, properties, true);
    } else {
      addProperty(name, listValues(child));
    }
  }
}

/** Throws unless `text` is XML with an `rdf:RDF` element. */
export function parseXmpProperties(text: string): XmpProperties {
  // Writers pad a packet with spaces or null bytes.
  const xml = text
    .slice(text.indexOf('<'), text.lastIndexOf('>') + 1)
    .replace(DEVELOP_SETTINGS, '');
  // The parser recovers from a bare "&", and still throws on a fatal error.
  const parser = new DOMParser({locator: false, onError: () => undefined});
  const root = parser
    .parseFromString(xml, 'text/xml')
    .getElementsByTagNameNS(XMP_NAMESPACES.rdf, 'RDF')
    .item(0);
  if (!root) throw new MalformedFileError('XMP has no rdf:RDF element');
  const properties: XmpProperties = new Map();
  collectProperties(root, properties);
  return properties;
}
