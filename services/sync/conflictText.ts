import partition from 'lodash/partition';

import {BOARD_FORMATS, BOARD_SWITCH_LABELS} from '@/constants/boardFormats';
import {
  FIELD_BY_TAG_FACET,
  FIELD_LABELS,
  type OptionalField,
} from '@/constants/fields';
import {getTermLabel} from '@/constants/vocabulary';
import {
  getPhotoId,
  listFacetTags,
  type EditableField,
  type ItemField,
} from '@/services/merge/editableFields';
import {formatYear} from '@/services/records/caption';
import {getTagLabel, listFilingLabels} from '@/services/records/filing';
import type {Board, Item, Project} from '@/services/records/records';
import {formatCount} from '@/utils/format';

import type {EditConflict} from './conflicts';

type LostValue = {label: string; value: string};

/** The fields that cannot be switched off. */
const FIXED_FIELD_LABELS: Partial<Record<ItemField, string>> = {
  filing: 'Filed as',
  recognisedText: 'Text',
  labelLink: 'Label',
  picture: 'Picture',
};

const SWITCH_BY_FIELD: Partial<Record<ItemField, OptionalField>> =
  FIELD_BY_TAG_FACET;

function formatItemValue(field: ItemField, item: Item, projects: Project[]) {
  switch (field) {
    case 'filing':
      return listFilingLabels({...item, room: null}).join(' · ');
    case 'room':
      return item.room && getTermLabel(item.room);
    case 'material':
    case 'concept':
    case 'keyword':
      return listFacetTags(item, field).map(getTagLabel).join(', ');
    case 'rating':
      return item.rating === 0 ? null : formatCount(item.rating, 'star');
    case 'favourite':
      return item.favourite ? 'Yes' : 'No';
    case 'year':
      return item.year === null ? null : formatYear(item.year);
    case 'project':
      return projects.find(({id}) => id === item.projectId)?.name;
    case 'place':
      return item.placeName;
    case 'labelLink':
      return item.labelForId && 'Linked to a reference';
    case 'picture':
      return 'As adjusted on this device';
    default:
      return item[field];
  }
}

function describeItemFields(
  fields: ItemField[],
  item: Item,
  enabledFields: readonly string[],
  projects: Project[],
): LostValue[] {
  return fields.flatMap(field => {
    const value = formatItemValue(field, item, projects) || 'None';
    const fixedLabel = FIXED_FIELD_LABELS[field];
    if (fixedLabel) return {label: fixedLabel, value};
    const optionalField = SWITCH_BY_FIELD[field] ?? (field as OptionalField);
    return enabledFields.includes(optionalField)
      ? {label: FIELD_LABELS[optionalField], value}
      : [];
  });
}

function describeProjectFields(fields: EditableField[], {name}: Project) {
  return fields.map(field =>
    field === 'name'
      ? {label: 'Name', value: name}
      : {label: 'Cover', value: 'As chosen on this device'},
  );
}

function describePhotos(label: string, count: number): LostValue[] {
  return count === 0 ? [] : [{label, value: formatCount(count, 'photo')}];
}

function describeSwitch(
  board: Board,
  field: keyof typeof BOARD_SWITCH_LABELS,
): LostValue {
  return {
    label: BOARD_SWITCH_LABELS[field],
    value: board[field] ? 'On' : 'Off',
  };
}

function describeBoardFields(fields: EditableField[], board: Board) {
  const valuesByField: Partial<Record<EditableField, LostValue>> = {
    title: {label: 'Title', value: board.title || 'None'},
    format: {label: 'Format', value: BOARD_FORMATS[board.format].label},
    order: {label: 'Order', value: 'As arranged on this device'},
    showCaptions: describeSwitch(board, 'showCaptions'),
    showPlaces: describeSwitch(board, 'showPlaces'),
    showMark: describeSwitch(board, 'showMark'),
    showNotes: describeSwitch(board, 'showNotes'),
    landscape: describeSwitch(board, 'landscape'),
    cropToFill: describeSwitch(board, 'cropToFill'),
  };
  const [addedIds, removedIds] = partition(
    fields.flatMap(field => getPhotoId(field) ?? []),
    id => board.itemIds.includes(id),
  );
  return [
    ...fields.flatMap(field => valuesByField[field] ?? []),
    ...describePhotos('Added', addedIds.length),
    ...describePhotos('Removed', removedIds.length),
  ];
}

/** The lost values as users read them, without fields that are switched off. */
export function describeConflict(
  {fields, lostVersion}: EditConflict,
  enabledFields: readonly string[],
  projects: Project[],
): LostValue[] {
  switch (lostVersion.record) {
    case 'item':
      return describeItemFields(
        fields as ItemField[],
        lostVersion,
        enabledFields,
        projects,
      );
    case 'project':
      return describeProjectFields(fields, lostVersion);
    case 'board':
      return describeBoardFields(fields, lostVersion);
    case 'settings':
      return [];
  }
}
