/** Recognises what may be a street address, by its form alone. */

// "Acacia Road", "Rua das Flores" and "Hauptstraße".
const STREET_SUFFIX = 'Street|Road|Avenue|Lane|Drive|Crescent|Mews|Boulevard';
const STREET_PREFIX =
  'Rua|Rue|Calle|Carrer|Via|Viale|Vicolo|Corso|Avenida|Avinguda|Avenue|Boulevard|Chemin|Impasse|Quai|Allée|Travessa|Estrada|Paseo|Passeig|Ulica|Strada|Jalan';
const STREET_ENDING =
  'stra(?:ß|ss)e|gasse|allee|straat|laan|gracht|gatan|vägen|veien|katu';

// These have other meanings, so they count only beside a house number.
const AMBIGUOUS_SUFFIX =
  'St|Rd|Ave?|Blvd|Dr|Ln|Ct|Pl|Sq|Cres|Gdns|Terr?|Tce|Hwy|Pkwy|Alley|Broadway|Chase|Circle|Circus|Close|Cottages|Court|End|Gardens|Gate|Green|Grove|Heights|Highway|Hill|Loop|Parade|Park|Parkway|Place|Plaza|Quay|Rise|Row|Square|Terrace|Trail|Vale|Villas|Walk|Way|Wharf|Yard';
const AMBIGUOUS_PREFIX =
  'Piazza|Piazzale|Plaza|Plaça|Praça|Place|Largo|Campo|Rambla|Camino|Carrera|Alameda|Cours|Route|Am|An der|Auf der|Unter den|Plac|Aleja|Náměstí|Odos|(?:[Uu]l|[Aa]l|[Aa]v|[Aa]vda|[Bb]d)\\.|C/';
const AMBIGUOUS_ENDING =
  'str\\.?|weg|platz|damm|ufer|markt|plein|kade|dijk|singel|gata|gade|vej|vei|torv|torget|plads|ntie|utca| út|ulice|caddesi|sokak|sokağı|улица|проспект';

const NUMBER = '(?<![\\p{L}\\d.:])\\d{1,5}(?:[a-dA-D]| bis)?';
const WORD = "[\\p{L}\\d'’.-]{1,30}";
// "3 steps to terrace" is a phrase, and no name.
const NAME_WORD = `(?!(?:to|onto|on|in|at|by|of|from|with|over|facing|and) )${WORD}`;
const NAME = `(?:\\p{Lu}|\\d{1,3}(?=st|nd|rd|th))[\\p{L}'’.-]{0,30}`;
const PARTICLES = "[\\p{Ll}'’ ]{0,12}";
const START = '(?<![\\p{L}\\d])';
const END = '(?![\\p{L}\\d])';
const CLAUSE_START = '(?:^|[,;:|(–—] ?| - )';
const CLAUSE_END = '\\.?(?:$|[,;:|)]| [-–—(])';

/** A number that measures or counts: "100 mm", "2 storey", "600 x 600". */
const QUANTITY = new RegExp(
  `\\d{1,6} ?[x×] ?\\d+|\\d{1,6}[ -]?(?:[mck]?m[23]?|ft|inch|foot|feet|metre|meter|sq|%|°|store?y|floor|level|bed|bedroom|room|unit|car|year|roof|tennis|fire|access|service|parking)s?${END}`,
  'giu',
);

/** A number that labels a part: "Level 2", "stair 2". */
const LABEL =
  /\b(?:level|floor|store?y|phase|stage|option|plate|fig\.?|figure|page|sheet|stair|core|lift|room|type|block|bay|grid|detail|section|version|day|week) \d+/gi;

/** Between the words of a link or a hashtag: "12-flask-walk". */
const SLUG_SEPARATOR = /_|%20|[-+](?=[a-z])|(?<=[a-z])[-+]/gi;

const compile = (sources: string[], flags: string) =>
  sources.map(source => new RegExp(source, flags));

/** Capitals tell "Acacia Road" from "gravel road". */
const CAPITALIZED_PATTERNS = compile(
  [
    `${NUMBER},? (?:${NAME} ){1,3}(?:${STREET_SUFFIX}|${AMBIGUOUS_SUFFIX})${END}`,
    `${CLAUSE_START}${NUMBER} (?:Broadway|(?:The|St\\.?) \\p{Lu})`,
    `${CLAUSE_START}\\d{1,3}(?: ${NAME}){1,3}, \\p{Lu}`,
    `${START}(?:${STREET_PREFIX}|${AMBIGUOUS_PREFIX}) ${PARTICLES}${NAME}(?: ${WORD}){0,4},? ${NUMBER}${END}`,
    `\\p{Lu}${WORD} (?:${STREET_SUFFIX})${CLAUSE_END}`,
    `\\p{Lu}${WORD} (?:${STREET_SUFFIX}) \\p{Ll}`,
    `${CLAUSE_START}(?:${STREET_PREFIX}) ${PARTICLES}\\p{Lu}`,
    `\\p{Lu}${WORD}(?:${STREET_ENDING})${END}`,
    // Postcodes: British, Canadian, American, Dutch and other European.
    '\\b[A-Z]{1,2}\\d[A-Z\\d]? \\d[A-Z]{2}\\b',
    '\\b[A-Z]\\d[A-Z] \\d[A-Z]\\d\\b',
    ', [A-Z]{2} \\d{5}\\b',
    `${CLAUSE_START}(?:\\d{5}|\\d{4} ?[A-Z]{2}|\\d{4}-\\d{3}) \\p{Lu}\\p{Ll}`,
  ],
  'u',
);

const ANY_CASE_PATTERNS = compile(
  [
    `${NUMBER},? (?:${NAME_WORD} ){1,3}(?:${STREET_SUFFIX})${END}`,
    `(?!\\d{4})${NUMBER},? (?:${NAME_WORD} ){1,2}(?:${AMBIGUOUS_SUFFIX})${CLAUSE_END}`,
    `${NUMBER},? (?:${NAME_WORD} ){1,2}(?:rd|ave|dr|ln|close|walk|grove|gardens)${END}`,
    `${NUMBER},? (?!via)(?:${STREET_PREFIX}|place d[eu]s?) ${WORD}`,
    `(?:${CLAUSE_START}|${START}(?!via))(?:${STREET_PREFIX}|piazza|praça)(?: ${WORD}){1,5},? ${NUMBER}${END}`,
    `(?:${STREET_ENDING}|${AMBIGUOUS_ENDING}),? (?:n[or][.:] ?)?${NUMBER}${END}`,
    // Russian and Greek, then Japanese and Chinese, Korean, Thai and Arabic.
    `${START}(?:в?ул\\.|улица|вулиця|проспект|пер\\.|οδός) ?\\p{L}.{1,40}\\d`,
    '[都道府県市区町村].{0,16}\\d+[-−‐ー]\\d|丁目|\\d番地?\\d|番地|〒',
    '[路街道巷弄同][\\d一二三四五六七八九十百 ]{1,6}[号號]',
    '[가-힣](?:로|길|동) ?\\d+(?:-\\d+)?(?:$|[ ,길번])',
    '(?:ถนน|ซอย|شارع).{1,40}\\d|\\d.{0,3}(?:ถนน|ซอย|شارع)',
  ],
  'iu',
);

export function mayBeAddress(text: string): boolean {
  const words = text
    .normalize('NFKC')
    .replace(/\s/.test(text) ? /[\s_]+/g : SLUG_SEPARATOR, ' ')
    .replace(QUANTITY, '#');
  const unlabelledWords = words.replace(LABEL, '#');
  return (
    CAPITALIZED_PATTERNS.some(pattern => pattern.test(words)) ||
    ANY_CASE_PATTERNS.some(pattern => pattern.test(unlabelledWords))
  );
}
