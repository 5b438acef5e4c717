/** Recognises coordinates in free text. */

const DEGREES = '(?<![\\d.])\\d{1,3}';
// Anything short but a multiplication sign.
const GAP = '(?! ?[x×] ?\\d)(?:\\D{1,16}|!4d)';
const SHORT_DECIMAL = '\\d{1,3}\\.\\d{2,3}(?!\\d)';
const PAIR_SEPARATOR = '°?(?:[,;/] ?| )';

const COORDINATE_PATTERNS = [
  // "41.1596, -8.6597", also with decimal commas, labels and in a link.
  new RegExp(`${DEGREES}[.,]\\d{4,}${GAP}\\d{1,3}[.,]\\d{4}`),
  new RegExp(`${DEGREES}\\.\\d+${PAIR_SEPARATOR}-?\\d{1,3}\\.\\d{4}`),
  new RegExp(`${DEGREES}\\.\\d{4,}${PAIR_SEPARATOR}-?${SHORT_DECIMAL}`),
  // With fewer decimals, only a minus or a hemisphere tells them from sizes.
  // A plus marks a level: "+3.450, -0.150".
  new RegExp(`(?<![\\d.+±])${SHORT_DECIMAL}${PAIR_SEPARATOR}-${SHORT_DECIMAL}`),
  new RegExp(`(?<!\\d)-\\d\\d\\.\\d{2,3}${PAIR_SEPARATOR}${SHORT_DECIMAL}`),
  /\d[°'′’"”s, ]{0,3}[NS][,;/ ]{0,3}\d[\d.,:°'′’"”degms ]{0,24}[EWO]\b/,
  /(?:[°'′’"”]|\.\d+) ?(?:n|s|north|south)[,;/ ]{0,3}\d[\d.,°'′’"” ]{0,24}(?:e|w|east|west)\b/i,
  /\b[NS] ?\d\d?[.,° ][\d.,°'′’"” ]{1,24}[EW] ?\d{1,3}[.,° ]/,
  // Degrees and minutes.
  /\d ?(?:°|deg) ?\d[\d.,'′’"” ]{0,16}[NSEW]\b/,
  /\d° ?\d[\d.,]{0,8}['′’][^°]{0,24}\d° ?\d[\d.,]{0,8}['′’]/,
  /[北南][緯纬] ?\d|북위 ?\d|[\d°′] ?[сю]\. ?ш\./,
  // What geotagging tools and links write: "geo:lat=41.16", "lon: -8.66".
  /(?:\bgeo:|[?&]ll=)-?\d|\b(?:m?(?:lat|latitude|lon|lng|longitude)|gps|coord(?:inate)?s)[.=:" ]{0,3}-?\d{1,3}[.,]\d/i,
  /\bgeohash[=: ]{1,2}\w{5}/i,
  // A link to a map, which may be a short code for a position.
  /\bmaps\.(?:app\.goo\.gl|apple|google)|\b(?:goo\.gl|(?:google|bing|yandex)\.[a-z.]{2,6})\/maps|\b(?:osm\.org|openstreetmap\.org|w3w\.co|what3words\.com|plus\.codes)\/\S/i,
  // A Plus Code, whole and shortened, and what3words.
  /\b[2-9CFGHJMPQRVWX]{8}\+[2-9CFGHJMPQRVWX]{2,3}\b/i,
  /\b(?!\d+\+\d+\b)[2-9CFGHJMPQRVWX]{4}\+[2-9CFGHJMPQRVWX]{2,3}\b/,
  /(?:^|\s)\/\/\/\p{L}+\.\p{L}+\.\p{L}+/u,
  // UTM, an easting and northing, MGRS and the British National Grid.
  /\b\d\d? ?[C-X] \d{6} ?m?E?,? \d{7}/,
  /\bE(?:asting)?[:= ]{0,2}\d{6}[\d., ]{1,8}N(?:orthing)?[:= ]{0,2}\d{6}|\d{6} ?m?E,? \d{6,7} ?m?N\b/i,
  /\b(?:\d\d?[C-X] ?[A-Z]{2}|[HNST][A-Z]) ?(?:\d{4,5} ?\d{4,5})\b/,
];

/** These may also be sizes or a product's code: "48.86, 2.29", "TQ 265 858". */
const AMBIGUOUS_PATTERNS = [
  // Sizes are round numbers: "2.400, 3.650".
  new RegExp(
    `(?<![\\d.])(?![\\d.]{4,7}\\b(?<=[05])\\D{1,3}\\d+\\.\\d+[05]\\b)${SHORT_DECIMAL}${PAIR_SEPARATOR}-?${SHORT_DECIMAL}(?! ?m\\b)`,
  ),
  /\b[HNST][A-Z] ?\d{3} ?\d{3}\b/,
];

function matchesAny(patterns: RegExp[], text: string): boolean {
  const plainText = text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/%2C/gi, ',')
    .replace(/(?:\s|%20)+/g, ' ');
  return patterns.some(pattern => pattern.test(plainText));
}

export function containsCoordinates(text: string): boolean {
  return matchesAny(COORDINATE_PATTERNS, text);
}

export function mayBeCoordinates(text: string): boolean {
  return matchesAny(AMBIGUOUS_PATTERNS, text);
}
