/** The rules for each typed field, shared by item detail and bulk tagging. */

import {MAX_KEYWORD_LENGTH, MAX_KEYWORDS_PER_ENTRY} from '@/constants/limits';
import {formatYears} from '@/services/records/caption';
import type {FieldName} from '@/services/records/field';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {SingleLineField} from '@/services/records/lineFields';
import type {Item, Tag} from '@/services/records/records';
import {formatNumber} from '@/utils/format';

import type {ParseResult} from './parseResult';
import {parseYear, type YearRange} from './yearInput';

export type InputField = FieldName<typeof ITEM_FIELDS, {input: string}>;
export type InputValue = Item[InputField] | YearRange;
export type InputValues = Partial<Record<InputField, InputValue>>;

/** The fields that say what a reference shows. The rest follow its tags. */
export const WORK_FIELDS: SingleLineField[] = ['title', 'author', 'year'];

const KEYWORD_RULES = {input: 'line', maxLength: MAX_KEYWORD_LENGTH};

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Controls, lone surrogates, soft hyphens, zero-width spaces and the BOM.
const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u00ad\u200b\ufeff]/gu;
const KEYWORD_SEPARATORS = /[,;\r\n，；、]/;

export function parseText(
  rules: {input: string; maxLength: number},
  input: string,
): ParseResult<string | null> {
  const lines = input
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  const text = rules.input === 'paragraph' ? lines : lines.replace(/\s+/g, ' ');
  const length = [...text].length;
  const {maxLength} = rules;
  if (length > maxLength) {
    return {
      error: `Use up to ${formatNumber(maxLength)} characters. This has ${formatNumber(length)}.`,
    };
  }
  return {value: text === '' ? null : text};
}

/** Blank input is null, which clears the field. `storedValue` is what `input` replaces. */
export function parseInput(
  field: InputField,
  input: string,
  storedValue: InputValue = null,
): ParseResult<InputValue> {
  if (field === 'year') return parseYear(input);
  const rules = ITEM_FIELDS[field];
  // Imported text can exceed the limit, and must stay editable.
  const storedLength = [...formatInput(storedValue)].length;
  const allowance = storedLength > rules.maxLength ? storedLength : 0;
  return parseText({...rules, maxLength: rules.maxLength + allowance}, input);
}

export function getInputValue(item: Item, field: InputField): InputValue {
  const {year, yearEnd} = item;
  const isRange = field === 'year' && year !== null && yearEnd !== null;
  return isRange ? {year, yearEnd} : item[field];
}

export function getInputLabel(field: InputField): string {
  return ITEM_FIELDS[field].label;
}

export function isInputEnabled(
  field: InputField,
  enabledFields: readonly string[],
): boolean {
  return enabledFields.includes(ITEM_FIELDS[field].switchId);
}

export function formatInput(value: InputValue): string {
  if (value === null || typeof value === 'string') return value ?? '';
  return formatYears(typeof value === 'number' ? {year: value} : value) ?? '';
}

/** Commas, semicolons and line breaks separate keywords. */
export function parseKeywords(input: string): ParseResult<Tag[]> {
  const tags: Tag[] = [];
  for (const part of input.split(KEYWORD_SEPARATORS)) {
    const {value, error} = parseText(KEYWORD_RULES, part);
    if (error !== undefined) return {error};
    if (value !== null) tags.push({facet: 'keyword', value});
  }
  return tags.length > MAX_KEYWORDS_PER_ENTRY
    ? {error: `Add up to ${MAX_KEYWORDS_PER_ENTRY} keywords at a time.`}
    : {value: tags};
}

/** A cleared place is stored as '', because the geocoder refills a null one. */
export function setInputValues(item: Item, values: InputValues): Partial<Item> {
  const {year, placeName} = values;
  return {
    ...values,
    ...(year !== undefined && {yearEnd: null}),
    ...(typeof year === 'object' && year),
    ...(placeName === null && item.placeName !== null && {placeName: ''}),
  } as Partial<Item>;
}
