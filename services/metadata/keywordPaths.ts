/**
 * Filing and tags as `lr:hierarchicalSubject` paths of labels, and back:
 * "Building|Civic|Atrium", "Room|Atrium", "Materials|Timber", "Keywords|oak",
 * "Typology|Civic", "Places|Porto".
 */

import {TAG_FACETS} from '@/constants/fields';
import {
  getTermLabel,
  ITEM_TYPES,
  listChildTerms,
  listTerms,
  type Term,
} from '@/constants/vocabulary';
import {
  getTagLabel,
  listContextIds,
  listFilingLabels,
  type FilingWithTypology,
} from '@/services/records/filing';
import type {Tag} from '@/services/records/records';

/** The `xmp:CreatorTool` of our exports, whose paths are taken literally. */
export const CREATOR_TOOL = 'Spolia';

export const PATH_SEPARATOR = '|';

const ROOM_ROOT = 'Room';
const TYPOLOGY_ROOT = 'Typology';
const PLACE_ROOT = 'Places';
const TAG_ROOTS: Record<Tag['facet'], string> = {
  material: 'Materials',
  concept: 'Concepts',
  keyword: 'Keywords',
};

/** The roots that only group their children, and are not keywords themselves. */
export const GROUP_ROOTS = [
  ROOM_ROOT,
  TYPOLOGY_ROOT,
  ...Object.values(TAG_ROOTS),
];

export const UNFILED: FilingWithTypology = {
  type: null,
  category: null,
  value: null,
  typology: null,
  room: null,
};

export type Classification = FilingWithTypology & {tags: Tag[]};

export function listClassificationLabels(item: Classification): string[] {
  return [
    ...listFilingLabels(item),
    ...listContextIds(item).map(getTermLabel),
    ...item.tags.map(getTagLabel),
  ];
}

/** The labels of another tool's path. */
export function splitKeywordPath(path: string): string[] {
  return path.split(PATH_SEPARATOR).map(label => label.trim());
}

function listFilingPaths(filing: FilingWithTypology): string[][] {
  const {type, category, typology, room} = filing;
  // Anywhere else in the type's path, the room would read as a category or value.
  if (type === 'building' && category !== null)
    return [listFilingLabels(filing)];
  return [
    listFilingLabels({...filing, room: null}),
    typology ? [TYPOLOGY_ROOT, getTermLabel(typology)] : [],
    room ? [ROOM_ROOT, getTermLabel(room)] : [],
  ];
}

/** `placeTags` are the keywords, among the item's tags, that name a place. */
export function formatKeywordPaths(
  item: Classification,
  placeTags: Tag[] = [],
): string[] {
  // Other tools nest places, so under that root a separator starts a new level.
  const isPlace = (tag: Tag) =>
    placeTags.includes(tag) && !tag.value.includes(PATH_SEPARATOR);
  const tagPaths = item.tags.map(tag => [
    isPlace(tag) ? PLACE_ROOT : TAG_ROOTS[tag.facet],
    getTagLabel(tag),
  ]);
  return [...listFilingPaths(item), ...tagPaths]
    .filter(labels => labels.length > 0)
    .map(labels => labels.join(PATH_SEPARATOR));
}

function findTermId(terms: Term[], label: string | undefined): string | null {
  return terms.find(term => term.label === label)?.id ?? null;
}

function parseFilingPath(labels: string[]): Partial<FilingWithTypology> | null {
  const [root, secondLabel, thirdLabel] = labels;
  if (root === ROOM_ROOT) {
    const room = findTermId(listTerms('room'), secondLabel);
    return room === null ? null : {room};
  }
  if (root === TYPOLOGY_ROOT) {
    const typology = findTermId(listChildTerms('building'), secondLabel);
    return typology === null ? null : {typology};
  }
  const type = ITEM_TYPES.find(id => getTermLabel(id) === root);
  if (!type) return null;
  const category = findTermId(listChildTerms(type), secondLabel);
  const value = category && findTermId(listChildTerms(category), thirdLabel);
  const room =
    type === 'building' ? findTermId(listTerms('room'), thirdLabel) : null;
  const knownLabels = listFilingLabels({type, category, value, room});
  if (knownLabels.length < labels.length) return null;
  return {type, category, value, ...(room !== null && {room})};
}

/** A label that is not in the vocabulary is kept as a keyword. */
function parseTagPath(labels: string[]): Tag {
  const facet = TAG_FACETS.find(name => TAG_ROOTS[name] === labels[0]);
  const label = labels.slice(facet ? 1 : -1).join(PATH_SEPARATOR);
  if (facet && facet !== 'keyword') {
    const value = findTermId(listTerms(facet), label);
    if (value !== null) return {facet, value};
  }
  return {facet: 'keyword', value: label};
}

/** The inverse of `formatKeywordPaths`. It matches no aliases. */
export function parseKeywordPaths(paths: string[]): Classification {
  let filing = UNFILED;
  const tags: Tag[] = [];
  for (const labels of paths.map(path => path.split(PATH_SEPARATOR))) {
    const pathFiling = parseFilingPath(labels);
    if (pathFiling) filing = {...filing, ...pathFiling};
    else tags.push(parseTagPath(labels));
  }
  return {...filing, tags: tags.filter(tag => tag.value !== '')};
}
