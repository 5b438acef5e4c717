/** The rules for each typed field, shared by item detail and bulk tagging. */

import {FIELD_LABELS, type OptionalField} from '@/constants/fields';
import {MAX_KEYWORDS_PER_ENTRY, MAX_TEXT_LENGTHS} from '@/constants/limits';
import {formatYear} from '@/services/records/caption';
import type {Item, Tag} from '@/services/records/records';
import {formatNumber} from '@/utils/format';

import type {ParseResult} from './parseResult';
import {parseYear} from './yearInput';

/** The field switch that governs each typed field. */
const SWITCH_BY_INPUT_FIELD = {
  title: 'title',
  author: 'author',
  year: 'year',
  placeName: 'place',
  note: 'note',
} as const satisfies Record<string, OptionalField>;

export const SINGLE_LINE_FIELDS = [
  'title',
  'author',
  'year',
  'placeName',
] as const;

export type SingleLineField = (typeof SINGLE_LINE_FIELDS)[number];
export type InputField = keyof typeof SWITCH_BY_INPUT_FIELD;
export type InputValue = Item[InputField];

type TextField = keyof typeof MAX_TEXT_LENGTHS;

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Controls, lone surrogates, soft hyphens, zero-width spaces and the BOM.
const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u00ad\u200b\ufeff]/gu;
const KEYWORD_SEPARATORS = /[,;\r\n，；、]/;

function parseText(
  field: TextField,
  input: string,
): ParseResult<string | null> {
  const lines = input
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  const text = field === 'note' ? lines : lines.replace(/\s+/g, ' ');
  const length = [...text].length;
  const maxLength = MAX_TEXT_LENGTHS[field];
  if (length > maxLength) {
    return {
      error: `Use up to ${formatNumber(maxLength)} characters. This has ${formatNumber(length)}.`,
    };
  }
  return {value: text === '' ? null : text};
}

/** Blank input is null, which clears the field. */
export function parseInput(
  field: InputField,
  input: string,
): ParseResult<InputValue> {
  return field === 'year' ? parseYear(input) : parseText(field, input);
}

export function getInputLabel(field: InputField): string {
  return FIELD_LABELS[SWITCH_BY_INPUT_FIELD[field]];
}

export function isInputEnabled(
  field: InputField,
  enabledFields: readonly string[],
): boolean {
  return enabledFields.includes(SWITCH_BY_INPUT_FIELD[field]);
}

export function formatInput(value: InputValue): string {
  return typeof value === 'number' ? formatYear(value) : (value ?? '');
}

/** Commas, semicolons and line breaks separate keywords. */
export function parseKeywords(input: string): ParseResult<Tag[]> {
  const tags: Tag[] = [];
  for (const part of input.split(KEYWORD_SEPARATORS)) {
    const {value, error} = parseText('keyword', part);
    if (error !== undefined) return {error};
    if (value !== null) tags.push({facet: 'keyword', value});
  }
  return tags.length > MAX_KEYWORDS_PER_ENTRY
    ? {error: `Add up to ${MAX_KEYWORDS_PER_ENTRY} keywords at a time.`}
    : {value: tags};
}

/** A cleared place is stored as '', because the geocoder refills a null one. */
export function setInputValues(
  item: Item,
  values: Partial<Pick<Item, InputField>>,
): Partial<Item> {
  const clearsPlace = values.placeName === null && item.placeName !== null;
  return clearsPlace ? {...values, placeName: ''} : values;
}
