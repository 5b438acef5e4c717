import {
  SINGLE_LINE_FIELDS,
  type SingleLineField,
} from '@/services/records/lineFields';

import type {SelectionSummary} from './selectionSummary';
import {parseInput, type InputValues} from './textInput';

/** The text of each field that was typed into. */
export type BulkInputs = Partial<Record<SingleLineField, string>>;

/** A blank field clears a shared value, but leaves differing values untouched. */
export function parseBulkInputs(
  inputs: BulkInputs,
  {sharedValues}: SelectionSummary,
) {
  const values: InputValues = {};
  const errors: Partial<Record<SingleLineField, string>> = {};
  for (const field of SINGLE_LINE_FIELDS) {
    const text = inputs[field];
    if (text === undefined) continue;
    const {value, error} = parseInput(field, text, sharedValues[field]);
    if (error !== undefined) {
      errors[field] = error;
    } else if (value !== null || sharedValues[field] !== undefined) {
      values[field] = value;
    }
  }
  return {values, errors};
}
