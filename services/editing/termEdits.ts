/** Reads and sets any vocabulary term on an item, whichever field holds it. */

import {getTerm, ITEM_TYPES} from '@/constants/vocabulary';
import {
  changeFiling,
  getTagKey,
  toggleTag,
  type Filing,
} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';

export type TermField =
  'type' | 'category' | 'value' | 'room' | 'material' | 'concept';

export function getTermField(termId: string): TermField {
  const term = getTerm(termId);
  if (!term) throw new Error(`termId "${termId}" is not in the vocabulary`);
  const isValue = getTerm(term.parentId ?? '')?.facet === 'category';
  return isValue ? 'value' : term.facet;
}

export function isTagField(field: TermField): field is 'material' | 'concept' {
  return field === 'material' || field === 'concept';
}

export function isTypologyTerm(termId: string): boolean {
  return termId.startsWith('building.');
}

export function hasTerm(item: Item, termId: string): boolean {
  return (
    [item.type, item.category, item.value, item.typology, item.room].includes(
      termId,
    ) || item.tags.some(tag => tag.facet !== 'keyword' && tag.value === termId)
  );
}

/** Returns `tags` itself when it already has the requested state. */
export function setTag(tags: Tag[], tag: Tag, isSelected: boolean): Tag[] {
  const tagKey = getTagKey(tag);
  const isPresent = tags.some(other => getTagKey(other) === tagKey);
  return isPresent === isSelected ? tags : toggleTag(tags, tag);
}

/** The fields that file an item under `termId` and all of its ancestors. */
export function getFilingPath(termId: string): Partial<Filing> {
  // An item of any type can have a room.
  if (getTermField(termId) === 'room') return {room: termId};
  const parentId = getTerm(termId)?.parentId;
  return parentId
    ? {...getFilingPath(parentId), [getTermField(termId)]: termId}
    : {type: ITEM_TYPES.find(type => type === termId)};
}

/** The fields to change. A Building category is an Element's or Graphic's typology. */
export function setTerm(
  item: Item,
  termId: string,
  isSelected: boolean,
): Partial<Item> {
  const field = getTermField(termId);
  if (isTagField(field)) {
    return {tags: setTag(item.tags, {facet: field, value: termId}, isSelected)};
  }
  const hasTypologyField =
    item.type === null ? item.typology !== null : item.type !== 'building';
  if (hasTypologyField && isTypologyTerm(termId)) {
    if (isSelected) return {typology: termId};
    return item.typology === termId ? {typology: null} : {};
  }
  if (isSelected) return changeFiling(item, getFilingPath(termId));
  return item[field] === termId ? changeFiling(item, {[field]: null}) : {};
}
