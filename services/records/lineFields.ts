/** The item fields that are typed on one line. */

import pickBy from 'lodash/pickBy';

import type {Field, FieldName} from './field';
import {ITEM_FIELDS} from './itemFields';

export type SingleLineField = FieldName<typeof ITEM_FIELDS, {input: 'line'}>;

export const SINGLE_LINE_FIELDS = Object.keys(
  pickBy<Field>(ITEM_FIELDS, field => field.input === 'line'),
) as SingleLineField[];
