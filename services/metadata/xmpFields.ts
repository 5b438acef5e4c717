/** The item fields that the registry maps to a plain XMP property. */

import type {Field, FieldName} from '@/services/records/field';
import {ITEM_FIELDS} from '@/services/records/itemFields';

export type XmpField = FieldName<typeof ITEM_FIELDS, {xmpProperty: string}>;

export const XMP_FIELDS = Object.entries<Field>(ITEM_FIELDS).flatMap(
  ([name, {xmpProperty}]) =>
    xmpProperty ? [{name: name as XmpField, xmpProperty}] : [],
);

export function mapXmpFields<Value>(
  getValue: (field: (typeof XMP_FIELDS)[number]) => Value,
): Record<XmpField, Value> {
  const entries = XMP_FIELDS.map(field => [field.name, getValue(field)]);
  return Object.fromEntries(entries) as Record<XmpField, Value>;
}
