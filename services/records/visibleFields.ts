import {FIELD_BY_TAG_FACET} from '@/constants/fields';

import type {Field} from './field';
import {ITEM_FIELDS} from './itemFields';
import type {Item} from './records';

const FIELD_ENTRIES = Object.entries<Field>(ITEM_FIELDS);

/** A copy for display, search or export. Never write it back. */
export function hideDisabledFields(
  item: Item,
  enabledFields: readonly string[],
): Item {
  const hiddenValues = FIELD_ENTRIES.filter(
    ([, {switchId}]) => switchId && !enabledFields.includes(switchId),
  ).map(([name, field]) => [name, field.default] as const);
  return {
    ...item,
    ...Object.fromEntries(hiddenValues),
    tags: item.tags.filter(tag =>
      enabledFields.includes(FIELD_BY_TAG_FACET[tag.facet]),
    ),
  };
}
