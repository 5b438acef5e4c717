/** Recognises street addresses and coordinates by their form alone. */

// "Acacia Road", "Rua das Flores" and "Hauptstraße".
const STREET_SUFFIX = 'Street|Road|Avenue|Lane|Drive|Crescent|Mews|Boulevard';
const STREET_PREFIX =
  'Rua|Rue|Calle|Carrer|Via|Viale|Corso|Avenida|Avenue|Boulevard|Chemin|Impasse|Quai|Travessa|Estrada|Paseo|Ulica';
const STREET_ENDING =
  'stra(?:ß|ss)e|str\\.|gasse|weg|allee|straat|laan|gracht|gatan?|gade|vej|veien|vägen|katu';

// These have other meanings, so they count only after a house number.
const AMBIGUOUS_SUFFIX =
  'st|rd|ave|blvd|close|court|gardens|grove|hill|place|row|square|terrace|way';

const HOUSE_NUMBER = '\\d{1,5}(?:[a-d]| bis)?';
const WORD = "[\\p{L}\\d'’.-]{1,30}";
const WORD_END = '(?![\\p{L}\\d])';
const CLAUSE_START = '(?:^|[,;|(] ?)';

const ADDRESS_PATTERNS = [
  ...[
    `\\b${HOUSE_NUMBER},? (?:${WORD} ){1,3}(?:${STREET_SUFFIX}|${AMBIGUOUS_SUFFIX})`,
    `\\b${HOUSE_NUMBER},? (?:${STREET_PREFIX}) ${WORD}`,
    `\\b(?:${STREET_PREFIX})(?: ${WORD}){1,5},? ${HOUSE_NUMBER}`,
    `(?:${STREET_ENDING}) ${HOUSE_NUMBER}`,
  ].map(source => new RegExp(source + WORD_END, 'iu')),
  // Without a number, only capitals tell "Acacia Road" from "gravel road".
  new RegExp(`\\p{Lu}${WORD} (?:${STREET_SUFFIX})(?:$|[,;|)])`, 'u'),
  new RegExp(
    `${CLAUSE_START}(?:${STREET_PREFIX}) [\\p{Ll}'’ ]{0,12}\\p{Lu}`,
    'u',
  ),
  // A British postcode.
  /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
  // Geotagging tools add keywords such as "geo:lat=41.1596".
  /\bgeo:(?:lat|lon|-?\d)/i,
  /\d\.\d{4,}°? ?[NS]?[,; ]+-?\d+\.\d{4}/,
  /\d° ?\d[\d.'′’"″” ]*[NSEW]\b/,
];

export function containsAddress(text: string): boolean {
  return ADDRESS_PATTERNS.some(pattern => pattern.test(text));
}
