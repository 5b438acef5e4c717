import {
  FIELD_BY_TAG_FACET,
  FIELD_LABELS,
  type OptionalField,
} from '@/constants/fields';
import {getTermLabel} from '@/constants/vocabulary';
import {
  listFacetTags,
  type EditableField,
} from '@/services/archive/editableFields';
import {formatYear} from '@/services/archive/caption';
import {getTagLabel, listFilingLabels} from '@/services/archive/filing';
import type {Item, Project} from '@/services/archive/records';
import {formatCount} from '@/utils/format';

import type {EditConflict} from './conflicts';

/** The fields that cannot be switched off. */
const FIXED_FIELD_LABELS: Partial<Record<EditableField, string>> = {
  filing: 'Filed as',
  recognisedText: 'Text',
  labelLink: 'Label',
  picture: 'Picture',
};

const SWITCH_BY_FIELD: Partial<Record<EditableField, OptionalField>> =
  FIELD_BY_TAG_FACET;

function formatValue(field: EditableField, item: Item, projects: Project[]) {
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

/** The lost values as users read them, without fields that are switched off. */
export function describeConflict(
  {fields, lostVersion}: EditConflict,
  enabledFields: readonly string[],
  projects: Project[],
): {label: string; value: string}[] {
  return fields.flatMap(field => {
    const value = formatValue(field, lostVersion, projects) || 'None';
    const fixedLabel = FIXED_FIELD_LABELS[field];
    if (fixedLabel) return {label: fixedLabel, value};
    const optionalField = SWITCH_BY_FIELD[field] ?? (field as OptionalField);
    return enabledFields.includes(optionalField)
      ? {label: FIELD_LABELS[optionalField], value}
      : [];
  });
}
