/** The parts of an item that a user edits as one value. */

import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import {TAG_FACETS, type TagFacet} from '@/constants/fields';

import type {Item, Tag} from './records';

const KEYS_BY_FIELD = {
  filing: ['type', 'category', 'value'],
  room: ['room'],
  rating: ['rating'],
  favourite: ['favourite'],
  title: ['title'],
  author: ['author'],
  year: ['year'],
  project: ['projectId'],
  place: ['placeName', 'lat', 'lng'],
  note: ['note'],
  recognisedText: ['recognisedText'],
  labelLink: ['labelForId'],
  picture: [
    'look',
    'edits',
    'fileName',
    'originalName',
    'thumbName',
    'width',
    'height',
  ],
} satisfies Record<string, (keyof Item)[]>;

export type EditableField = keyof typeof KEYS_BY_FIELD | TagFacet;

export const EDITABLE_FIELDS = [
  ...Object.keys(KEYS_BY_FIELD),
  ...TAG_FACETS,
] as EditableField[];

function isTagFacet(field: EditableField): field is TagFacet {
  return !(field in KEYS_BY_FIELD);
}

export function listFacetTags(item: Item, facet: TagFacet): Tag[] {
  return item.tags.filter(tag => tag.facet === facet);
}

export function isFieldEqual(field: EditableField, a: Item, b: Item): boolean {
  return isTagFacet(field)
    ? a.tags === b.tags ||
        isEqual(listFacetTags(a, field), listFacetTags(b, field))
    : KEYS_BY_FIELD[field].every(key => isEqual(a[key], b[key]));
}

/** `target`, with the value that `field` has in `source`. */
export function copyField(
  field: EditableField,
  source: Item,
  target: Item,
): Item {
  if (!isTagFacet(field)) {
    return {...target, ...pick(source, KEYS_BY_FIELD[field])};
  }
  const otherTags = target.tags.filter(tag => tag.facet !== field);
  return {...target, tags: [...otherTags, ...listFacetTags(source, field)]};
}
