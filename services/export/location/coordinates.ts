/** Recognises coordinates in free text. */

const DEGREES = '(?<![\\d.])\\d{1,3}';
const GAP = '(?:[°NSEW,;/_ +−-]|%2C|!4d){1,8}';

const COORDINATE_PATTERNS = [
  // "41.1596, -8.6597", also with decimal commas and inside a map's link.
  new RegExp(`${DEGREES}[.,]\\d{4,}${GAP}\\d{1,3}[.,]\\d{4}`),
  // With fewer decimals, only a sign or a hemisphere tells them from sizes.
  new RegExp(`${DEGREES}\\.\\d{2,}°?, ?[−-]\\d{1,3}\\.\\d\\d`),
  /\d[°'′’"”s ]{0,3}[NS][,;/ ]{0,3}\d[\d.,°'′’"”degms ]{0,24}[EW]\b/,
  /\b[NS] ?\d\d?[.,° ][\d.,°'′’"” ]{1,24}[EW] ?\d{1,3}[.,° ]/,
  // Degrees and minutes.
  /\d ?(?:°|deg) ?\d[\d.'′’"” ]{0,16}[NSEW]\b/,
  /(?:\d° ?\d\d?['′’] ?[\d.]{1,8}["”′'’]{1,2}[,; −-]{0,3}\d{0,2}){2}/,
  // What geotagging tools and links write: "geo:lat=41.16", "lon: -8.66".
  /\bgeo:-?\d|\bm?(?:lat|latitude|lon|lng|longitude) ?[=: ] ?-?\d{1,3}[.,]\d/i,
  // A Plus Code, what3words, UTM, MGRS and the British National Grid.
  /\b[2-9CFGHJMPQRVWX]{4}(?:[2-9CFGHJMPQRVWX]{4})?\+(?!\d+\b)[2-9CFGHJMPQRVWX]{2,3}\b/,
  /(?:^|\s)\/\/\/\p{L}+\.\p{L}+\.\p{L}+/u,
  /\b\d\d? ?[C-X] \d{6} ?m?E?,? \d{7}/,
  /\b(?:\d\d?[C-X] ?[A-Z]{2}|[HNST][A-Z]) ?(?:\d{4,5} ?\d{4,5})\b/,
];

export function containsCoordinates(text: string): boolean {
  const plainText = text.replace(/[º˚]/g, '°').normalize('NFKC');
  return COORDINATE_PATTERNS.some(pattern => pattern.test(plainText));
}
