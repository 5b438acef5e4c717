/** The item fields that can be switched off, with their labels. */

export const FIELD_LABELS = {
  typology: 'Typology',
  room: 'Room',
  materials: 'Materials',
  concepts: 'Concepts',
  rating: 'Rating',
  favourite: 'Favourite',
  keywords: 'Keywords',
  title: 'Title',
  author: 'Author',
  year: 'Year',
  project: 'Project',
  place: 'Place',
  source: 'Source',
  credit: 'Credit',
  note: 'Note',
} as const;

export type OptionalField = keyof typeof FIELD_LABELS;

export const OPTIONAL_FIELDS = Object.keys(FIELD_LABELS) as OptionalField[];

export const TAG_FACETS = ['material', 'concept', 'keyword'] as const;
export type TagFacet = (typeof TAG_FACETS)[number];

export const FIELD_BY_TAG_FACET: Record<TagFacet, OptionalField> = {
  material: 'materials',
  concept: 'concepts',
  keyword: 'keywords',
};
