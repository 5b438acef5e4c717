import {FIELD_BY_TAG_FACET, type OptionalField} from '@/constants/fields';

import type {Item} from './records';

/** A copy for display, search or export. Never write it back. */
export function hideDisabledFields(
  item: Item,
  enabledFields: readonly string[],
): Item {
  const isEnabled = (field: OptionalField) => enabledFields.includes(field);
  return {
    ...item,
    room: isEnabled('room') ? item.room : null,
    tags: item.tags.filter(tag => isEnabled(FIELD_BY_TAG_FACET[tag.facet])),
    rating: isEnabled('rating') ? item.rating : 0,
    favourite: isEnabled('favourite') && item.favourite,
    title: isEnabled('title') ? item.title : null,
    author: isEnabled('author') ? item.author : null,
    year: isEnabled('year') ? item.year : null,
    projectId: isEnabled('project') ? item.projectId : null,
    placeName: isEnabled('place') ? item.placeName : null,
    lat: isEnabled('place') ? item.lat : null,
    lng: isEnabled('place') ? item.lng : null,
    note: isEnabled('note') ? item.note : null,
  };
}
