/** Which of a record's losing edits are shown to the user. */

import isEqual from 'lodash/isEqual';

import {
  FIELD_BY_TAG_FACET,
  type OptionalField,
  type TagFacet,
} from '@/constants/fields';
import type {RegisterEdit} from '@/services/records/header';
import type {ArchiveRecord} from '@/services/records/records';
import {
  getKeyField,
  isBlankValue,
  readRegisters,
  splitKey,
} from '@/services/records/registers';
import {FORMAT_1_EDITOR} from '@/services/records/upgradeRecord';

/** A format 1 version stamps every field, including those never filled in. */
function isUnfilledFormat1Field({stamp, value}: RegisterEdit): boolean {
  return stamp.editor === FORMAT_1_EDITOR && isBlankValue(value);
}

/** The losing edits whose values differ from those that `record` has now. */
export function listReplacedEdits(record: ArchiveRecord): RegisterEdit[] {
  if (record.replaced.length === 0) return [];
  const registers = readRegisters(record);
  return record.replaced.filter(
    edit =>
      getKeyField(record.record, edit.key)?.label !== undefined &&
      !isEqual(edit.value, registers.get(edit.key)) &&
      !isUnfilledFormat1Field(edit),
  );
}

/** The field switch that hides `edit`, or null if none does. */
export function getEditSwitch(
  record: ArchiveRecord,
  {key}: RegisterEdit,
): OptionalField | null {
  const [name, memberKey] = splitKey(key);
  const switchId =
    name === 'tags'
      ? FIELD_BY_TAG_FACET[memberKey.split(':')[0] as TagFacet]
      : getKeyField(record.record, key)?.switchId;
  return switchId ?? null;
}
