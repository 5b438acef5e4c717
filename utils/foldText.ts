/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

// Only this block: removing kana voicing marks would merge ガラス with カラス.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII = /[\u0080-\uffff]/;

/** Removes case and accents, so that "Łódź" equals "lodz". */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, match => REPLACEMENTS[match] ?? match)
    .normalize('NFC');
}

/** Equal for spellings that differ only in case, accents or spacing. */
export function toNameKey(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}
