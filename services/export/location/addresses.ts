/** Recognises what may be a street address, by its form alone. */

import {containsHouseName} from './houseNames';
import {
  ABBREVIATED_SUFFIX,
  AMBIGUOUS_ENDING,
  AMBIGUOUS_PREFIX,
  AMBIGUOUS_SUFFIX,
  CAPITALIZED_SUFFIX,
  STREET_ENDING,
  STREET_PREFIX,
  STREET_SUFFIX,
  UNCASED_STREET,
} from './streetWords';

const NUMBER = '(?<![\\p{L}\\d.:])\\d{1,5}(?:[a-fA-F]| bis)?';
const WORD = "[\\p{L}\\d'’.-]{1,30}";
// "3 steps to terrace" is a phrase, and no name.
const NAME_WORD = `(?!(?:to|onto|on|in|at|by|of|from|with|over|facing|and) )${WORD}`;
const NAME = `(?:\\p{Lu}|\\d{1,3}(?=st|nd|rd|th))[\\p{L}'’.-]{0,30}`;
// "Access Road" is a kind of road, and no name.
const STREET_KIND =
  'Access|Service|Ring|Cycle|Bike|Bus|Pedestrian|Private|Gravel|Internal|Shared|Cobbled|Narrow|Covered|Residential|Shopping|-[Ll]ined';
const VIEW_KIND =
  'Aerial|Front|Rear|Side|Street|Interior|Exterior|Perspective|Plan|Detail';
const PARTICLES = "[\\p{Ll}'’ ]{0,12}";
const START = '(?<![\\p{L}\\d])';
const END = '(?![\\p{L}\\d])';
const CLAUSE_START = '(?:^|[,;:|(–—] ?| - )';
const CLAUSE_END = '\\.?(?:$|[,;:|)]| [-–—(])';

/** A number that measures or counts: "100 mm", "2 storey", "600 x 600". */
const QUANTITY = new RegExp(
  `\\d{1,6} ?[x×] ?\\d+|(?:©|\\bRAL) ?\\d{4}|\\b3D\\b(?= \\S+ view)|[\\d-]{1,5}階|\\d{1,6}[ -]?(?:[mck]?m[23]?|ft|inch|foot|feet|metre|meter|sq|%|°|store?y|floor|level|bed|bedroom|room|unit|car|year|roof|tennis|fire|access|service|parking|hour|minute|space|seat|lane|step|tread|riser|going|coat|ton|tone|sided|deep|wide|thick)s?(?![\\p{L}\\d'’])`,
  'giu',
);

/** A number that labels a part: "Level 2", "stair 2". */
const LABEL =
  /\b(?:level|floor|store?y|phase|stage|option|plate|fig\.?|figure|page|sheet|stair|core|lift|room|type|block|bay|grid|detail|section|version|day|week) \d+/gi;

/** Between the words of a link or a hashtag: "12-flask-walk", "12FlaskWalk". */
const SLUG_SEPARATOR =
  /_|%20|[-+](?=[a-zA-Z])|(?<=[a-zA-Z])[-+]|(?<=[a-z\d])(?=[A-Z][a-z])/g;

/** Before a house number: "No. 12", "nº 12", "# 12", "д. 12". */
const NUMBER_SIGN = /(?:\b[Nn][or°][.:]?|#|(?<!\p{L})д\.) ?(?=\d)/gu;

/** After an abbreviation that lacks its space: "Hauptstr.5", "C/Mallorca". */
const MISSING_SPACE = /(?<=\p{L}\.)(?=\d)|(?<=^C\/)(?=\p{L})/gu;

/** Its name may look like a unit: "12 M Street", "1 Fire Island Ave". */
const NUMBERED_STREET = new RegExp(
  `${CLAUSE_START}${NUMBER} (?:${NAME} ){1,3}(?:Street|Road|Avenue|Lane|${ABBREVIATED_SUFFIX})${END}`,
  'u',
);

const compile = (sources: string[], flags: string) =>
  sources.map(source => new RegExp(source, flags));

/** Capitals tell "Acacia Road" from "gravel road". */
const CAPITALIZED_PATTERNS = compile(
  [
    `${NUMBER},? (?:${NAME} ){1,3}(?:${STREET_SUFFIX}|${AMBIGUOUS_SUFFIX})${END}`,
    `${CLAUSE_START}(?!\\d{4})(?:${NUMBER}|One) (?:${NAME}(?<!${VIEW_KIND}) ){1,2}(?:${AMBIGUOUS_SUFFIX}|${CAPITALIZED_SUFFIX})${END}`,
    `${NUMBER},? (?:av\\.?|bd\\.?|cours|route|square|place|passage|villa) (?:d[eu]s? (?:la )?|d['’])?\\p{Lu}\\p{Ll}`,
    `${CLAUSE_START}${NUMBER} (?:Broadway|(?:The|St\\.?) \\p{Lu})`,
    `${CLAUSE_START}\\d{1,3}(?: ${NAME}){2,3}, \\p{Lu}`,
    `${CLAUSE_START}${NAME} (?:${STREET_SUFFIX}|Walk|Close|Grove|Square) ${NUMBER}${END}`,
    `${START}(?:${STREET_PREFIX}|${AMBIGUOUS_PREFIX}) ${PARTICLES}${NAME}(?: ${WORD}){0,4},? ${NUMBER}${END}`,
    `\\p{Lu}${WORD}(?<!${STREET_KIND}) (?:${STREET_SUFFIX})(?:${CLAUSE_END}| \\p{Ll})`,
    `${CLAUSE_START}(?:${STREET_PREFIX}) ${PARTICLES}\\p{Lu}`,
    `\\p{Lu}${WORD}(?:${STREET_ENDING})${END}`,
    // Postcodes: British, Canadian, American, Australian and European.
    '\\b[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[ABD-HJLNP-UW-Z]{2}\\b',
    '^[a-z]{1,2}\\d[a-z\\d]? \\d[abd-hjlnp-uw-z]{2}$',
    '\\b[A-Z]\\d[A-Z] \\d[A-Z]\\d\\b',
    ', [A-Z]{2} \\d{5}\\b',
    '\\b(?:NSW|VIC|QLD|TAS|ACT) \\d{4}\\b',
    '\\b(?:(?:AT|CH|DK)-\\d{4}|[DFI]-\\d{5}) \\p{Lu}',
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
    // Numbered streets, sectors and blocks.
    `${START}(?:calle|carrera|cra\\.|avenida) \\d+[a-z]? \\d`,
    `${START}(?:p\\.?o\\.? box|postfach) \\d|\\d,? sector \\d|\\d[ -]chome${END}`,
    `\\d \\p{L}+-(?:daero|ro|gil)${END}|\\p{L}-(?:daero|ro|gil) \\d`,
    // Russian and Greek, Japanese, Chinese, Korean, then Thai, Arabic and Hebrew.
    `${START}(?:в?ул\\.|улица|вулиця|проспект|пер\\.|οδός) ?\\p{L}.{1,40}\\d`,
    '\\p{L} (?:в?ул|пр|просп|пер|наб)\\.,? \\d',
    '[都道府県市区町村].{0,16}\\d+[-−‐ー]\\d|丁目|\\d番地?\\d|番地|〒',
    '[一-龯]\\d{1,2}(?:[-−‐ー]\\d{1,2}){2}',
    '[路街道巷弄同段][\\d一二三四五六七八九十百 ]{1,6}[号號]',
    '[가-힣](?:로|길|동) ?\\d+(?:-\\d+)?(?:$|[ ,길번])',
    `(?:${UNCASED_STREET}).{1,40}\\p{Nd}|\\p{Nd}.{0,3}(?:${UNCASED_STREET})`,
  ],
  'iu',
);

export function mayBeAddress(text: string): boolean {
  const spacedText = text
    .normalize('NFKC')
    .replace(/\s/.test(text) ? /[\s_]+/g : SLUG_SEPARATOR, ' ')
    .replace(NUMBER_SIGN, '')
    .replace(MISSING_SPACE, ' ');
  const words = spacedText.replace(QUANTITY, '#');
  const unlabelledWords = words.replace(LABEL, '#');
  return (
    NUMBERED_STREET.test(spacedText) ||
    CAPITALIZED_PATTERNS.some(pattern => pattern.test(words)) ||
    ANY_CASE_PATTERNS.some(pattern => pattern.test(unlabelledWords)) ||
    containsHouseName(unlabelledWords)
  );
}
