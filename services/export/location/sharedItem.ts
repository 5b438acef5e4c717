/** The location rule: what is left of an item when it is shared. */

import {mapXmpFields} from '@/services/metadata/xmpFields';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

import {keepsLocation, type ExportPolicy} from '../exportPolicy';
import {classifyText, createItemClassifiers} from './textRules';

export type TextFilter = (text: string | null) => string | null;

/** The filter gives the lines of a text that may be shared, or null if none. */
export function createTextFilter(
  policy: ExportPolicy,
  classify = classifyText,
): TextFilter {
  if (keepsLocation(policy)) return text => text;
  function isShared(line: string) {
    const textClass = classify(line);
    return textClass === 'uncertain'
      ? policy.isApproved?.(line)
      : textClass === 'plain';
  }
  return text => text?.split('\n').filter(isShared).join('\n') || null;
}

export function toSharedItem(storedItem: Item, policy: ExportPolicy): Item {
  const item = hideDisabledFields(storedItem, policy.enabledFields);
  const note = policy.includesNotes ? item.note : null;
  if (keepsLocation(policy)) return {...item, note};

  const classifiers = createItemClassifiers(storedItem, policy.getPlaceName);
  const filterField = createTextFilter(policy, classifiers.classifyField);
  const filterKeyword = createTextFilter(policy, classifiers.classifyKeyword);
  return {
    ...item,
    ...mapXmpFields(({name}) => filterField(item[name])),
    title: filterField(item.title),
    author: createTextFilter(policy)(item.author),
    note: filterField(note),
    tags: item.tags.filter(
      ({facet, value}) => facet !== 'keyword' || filterKeyword(value) === value,
    ),
    lat: null,
    lng: null,
    placeName: null,
    importedName: null,
    importedFolder: null,
    importedPlaces: null,
  };
}
