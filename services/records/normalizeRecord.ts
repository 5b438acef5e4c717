/** Equal content has one form, so that every device serializes it alike. */

import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import {TAG_FACETS} from '@/constants/fields';

import {deriveStatus, getTagKey, normalizeFiling} from './filing';
import {assignPlatePositions, sortPlateIds} from './platePositions';
import type {ArchiveRecord, Tag} from './records';

// A list that needs no sorting keeps its identity, which speeds up comparisons.
const sortIds = (ids: string[]) => (ids.length < 2 ? ids : uniq(ids).sort());

function sortTags(tags: Tag[]): Tag[] {
  if (tags.length < 2) return tags;
  const entries = uniqBy(
    tags.map(tag => ({
      tag,
      key: TAG_FACETS.indexOf(tag.facet) + getTagKey(tag),
    })),
    'key',
  );
  const sorted = sortBy(entries, 'key').map(({tag}) => tag);
  return tags.every((tag, index) => tag === sorted[index]) ? tags : sorted;
}

/** Sorts each set and sets the derived fields. It changes no register. */
export function deriveFields<Value extends ArchiveRecord>(
  record: Value,
): Value {
  switch (record.record) {
    case 'item':
      return {
        ...record,
        status: deriveStatus(record),
        tags: sortTags(record.tags),
        projectIds: sortIds(record.projectIds),
      };
    case 'board':
      return {
        ...record,
        itemIds: sortPlateIds(record),
        largeIds: sortIds(record.largeIds),
        wholeIds: sortIds(record.wholeIds),
      };
    case 'project':
      return {...record, mergedIds: sortIds(record.mergedIds)};
    case 'settings':
      return {...record, disabledFields: sortIds(record.disabledFields)};
    default:
      return record;
  }
}

/** What the write path stores for an edited `record`. */
export function normalizeRecord<Value extends ArchiveRecord>(
  record: Value,
): Value {
  if (record.record === 'item') {
    const filing = normalizeFiling(record);
    const labelForId =
      filing.category === 'graphic.label' ? record.labelForId : null;
    return deriveFields({...record, ...filing, labelForId});
  }
  if (record.record === 'board') {
    const itemIds = uniq(record.itemIds);
    const platePositions = assignPlatePositions(itemIds, record.platePositions);
    return deriveFields({...record, itemIds, platePositions});
  }
  return deriveFields(record);
}
