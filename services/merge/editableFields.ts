/** The parts of a record that a user edits as one value. */

import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import union from 'lodash/union';
import without from 'lodash/without';
import xor from 'lodash/xor';

import type {TagFacet} from '@/constants/fields';
import type {
  ArchiveRecord,
  Board,
  Item,
  Project,
  Tag,
} from '@/services/records/records';

const PHOTO_FIELD_PREFIX = 'photo:';

type Field<Value> = {
  isEqual(a: Value, b: Value): boolean;
  /** The properties that give `target` the field's value in `source`. */
  getPatch(source: Value, target: Value): Partial<Value>;
};

export function listFacetTags(item: Item, facet: TagFacet): Tag[] {
  return item.tags.filter(tag => tag.facet === facet);
}

function createField<Value>(...keys: (keyof Value)[]): Field<Value> {
  return {
    isEqual: (a, b) => keys.every(key => isEqual(a[key], b[key])),
    getPatch: source => pick(source, keys),
  };
}

function createFacetField(facet: TagFacet): Field<Item> {
  return {
    isEqual: (a, b) =>
      a.tags === b.tags ||
      isEqual(listFacetTags(a, facet), listFacetTags(b, facet)),
    getPatch(source, target) {
      const otherTags = target.tags.filter(tag => tag.facet !== facet);
      return {tags: [...otherTags, ...listFacetTags(source, facet)]};
    },
  };
}

/** Each photo is a field, so that photos added on two devices add up. */
function createPhotoField(itemId: string): Field<Board> {
  return {
    isEqual: (a, b) =>
      a.itemIds.includes(itemId) === b.itemIds.includes(itemId),
    getPatch(source, target) {
      const itemIds = without(target.itemIds, itemId);
      const index = source.itemIds.indexOf(itemId);
      if (index !== -1) itemIds.splice(index, 0, itemId);
      return {itemIds};
    },
  };
}

/** The order of the photos that both versions have. Others go last. */
const ORDER_FIELD: Field<Board> = {
  isEqual: ({itemIds: a}, {itemIds: b}) =>
    isEqual(intersection(a, b), intersection(b, a)),
  getPatch: (source, target) => ({
    itemIds: union(
      intersection(source.itemIds, target.itemIds),
      target.itemIds,
    ),
  }),
};

const ITEM_FIELDS = {
  filing: createField<Item>('type', 'category', 'value'),
  room: createField<Item>('room'),
  rating: createField<Item>('rating'),
  favourite: createField<Item>('favourite'),
  title: createField<Item>('title'),
  author: createField<Item>('author'),
  year: createField<Item>('year'),
  project: createField<Item>('projectId'),
  place: createField<Item>('placeName', 'lat', 'lng'),
  note: createField<Item>('note'),
  recognisedText: createField<Item>('recognisedText'),
  labelLink: createField<Item>('labelForId'),
  picture: createField<Item>(
    'look',
    'edits',
    'fileName',
    'originalName',
    'thumbName',
    'width',
    'height',
  ),
  material: createFacetField('material'),
  concept: createFacetField('concept'),
  keyword: createFacetField('keyword'),
};

const PROJECT_FIELDS = {
  name: createField<Project>('name'),
  cover: createField<Project>('coverItemId'),
};

const BOARD_FIELDS = {
  title: createField<Board>('title'),
  format: createField<Board>('format'),
  showCaptions: createField<Board>('showCaptions'),
  showPlaces: createField<Board>('showPlaces'),
  showMark: createField<Board>('showMark'),
  showNotes: createField<Board>('showNotes'),
  landscape: createField<Board>('landscape'),
  cropToFill: createField<Board>('cropToFill'),
  order: ORDER_FIELD,
};

const FIELDS_BY_TYPE = {
  item: ITEM_FIELDS,
  project: PROJECT_FIELDS,
  board: BOARD_FIELDS,
  settings: {},
};

export type ItemField = keyof typeof ITEM_FIELDS;
export type EditableField =
  | ItemField
  | keyof typeof PROJECT_FIELDS
  | keyof typeof BOARD_FIELDS
  | `${typeof PHOTO_FIELD_PREFIX}${string}`;

/** The id of the photo that `field` adds to or removes from a Board, if any. */
export function getPhotoId(field: EditableField): string | null {
  return field.startsWith(PHOTO_FIELD_PREFIX)
    ? field.slice(PHOTO_FIELD_PREFIX.length)
    : null;
}

function listFields(a: ArchiveRecord, b: ArchiveRecord) {
  const photoIds =
    a.record === 'board' && b.record === 'board'
      ? xor(a.itemIds, b.itemIds)
      : [];
  return [
    ...Object.entries(FIELDS_BY_TYPE[a.record]),
    ...photoIds.map(id => [PHOTO_FIELD_PREFIX + id, createPhotoField(id)]),
  ] as [EditableField, Field<ArchiveRecord>][];
}

/** `a` and `b` are versions of one record. */
export function listChangedFields(
  a: ArchiveRecord,
  b: ArchiveRecord,
): EditableField[] {
  return listFields(a, b)
    .filter(([, field]) => !field.isEqual(a, b))
    .map(([name]) => name);
}

/** `target`, with the values that the fields called `names` have in `source`. */
export function copyFields<Value extends ArchiveRecord>(
  names: EditableField[],
  source: Value,
  target: Value,
): Value {
  return listFields(source, target)
    .filter(([name]) => names.includes(name))
    .reduce(
      (record, [, field]) => ({...record, ...field.getPatch(source, record)}),
      target,
    );
}
