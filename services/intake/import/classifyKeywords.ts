/** Turns a file's keywords into filing and tags. */

import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import {getTermLabel, type ItemType, type Term} from '@/constants/vocabulary';
import {
  CREATOR_TOOL,
  GROUP_ROOTS,
  listClassificationLabels,
  parseKeywordPaths,
  splitKeywordPath,
  UNFILED,
  type Classification,
} from '@/services/metadata/keywordPaths';
import type {MetadataFields} from '@/services/metadata/read/fields';
import {listFilingLabels, type Filing} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';
import {foldText} from '@/utils/foldText';

import {getTypeId, matchPathTerms} from './termMatching';

/** Null when `values` is empty or holds different values. */
function getUniqueValue<Value>(values: Value[]): Value | null {
  return uniq(values).length === 1 ? (values[0] ?? null) : null;
}

/** Files as deep as the terms agree: "door" and "stair" give only Element. */
function resolveFiling(terms: Term[]): Filing {
  const filterTerms = (facet: Term['facet']) =>
    terms.filter(term => term.facet === facet);
  const getCategoryId = (term: Term) => term.id.split('.', 2).join('.');
  const categories = filterTerms('category');
  const values = categories.filter(term => term.id !== getCategoryId(term));
  const rooms = filterTerms('room');

  const typedTerms = categories.length > 0 ? categories : filterTerms('type');
  const hasOnlyRooms = typedTerms.length === 0 && rooms.length > 0;
  const type = hasOnlyRooms
    ? 'building'
    : getUniqueValue(typedTerms.map(getTypeId));
  const category = getUniqueValue(categories.map(getCategoryId));
  return {
    type,
    category,
    value: category && getUniqueValue(values.map(term => term.id)),
    room: type && getUniqueValue(rooms.map(({id}) => id)),
  };
}

/** Adds those of `keywords` that the filing and tags do not already spell. */
function addKeywords(
  classification: Classification,
  keywords: string[],
  ignoredLabels: string[] = [],
): Classification {
  const knownLabels = new Set(
    [...listClassificationLabels(classification), ...ignoredLabels].map(
      foldText,
    ),
  );
  const keywordTags = uniqBy(keywords, foldText)
    .filter(keyword => keyword !== '' && !knownLabels.has(foldText(keyword)))
    .map((value): Tag => ({facet: 'keyword', value}));
  return {...classification, tags: [...classification.tags, ...keywordTags]};
}

/** "Aalto, Alvar" is one name. A list holds a term, or repeats other `keywords`. */
function splitCommaList(keyword: string, keywords: string[]): string[] {
  if (!keyword.includes(',')) return [keyword];
  const parts = keyword.split(',').map(part => part.trim());
  const isList =
    matchPathTerms(parts).length > 0 ||
    parts.every(part => keywords.includes(part));
  return isList ? parts : [keyword];
}

/** `usedLabels` went into other fields, and do not become keywords. */
export function classifyKeywords(
  metadata: MetadataFields,
  usedLabels: string[] = [],
): Classification {
  const {keywords = [], keywordPaths = []} = metadata;
  if (metadata.creatorTool === CREATOR_TOOL) {
    // A flat keyword that is in no path was added later by another tool.
    return addKeywords(parseKeywordPaths(keywordPaths), keywords);
  }

  const paths = [
    ...keywords
      .flatMap(keyword => splitCommaList(keyword, keywords))
      .map(keyword => [keyword]),
    ...keywordPaths.map(splitKeywordPath),
  ].map(path => path.filter(label => !usedLabels.includes(label)));
  const terms = uniq(paths.flatMap(matchPathTerms));
  const tags = terms.flatMap(({facet, id}) =>
    facet === 'material' || facet === 'concept' ? [{facet, value: id}] : [],
  );
  const groupRoots = GROUP_ROOTS.filter(root =>
    paths.some(path => path.length > 1 && path[0] === root),
  );
  return addKeywords(
    {...UNFILED, ...resolveFiling(terms), tags},
    paths.flat(),
    groupRoots,
  );
}

/** Leaves the item untagged, and keeps the filing searchable as keywords. */
export function removeFiling(classification: Classification): Classification {
  return addKeywords(
    {...classification, type: null, category: null, value: null},
    listFilingLabels(classification),
  );
}

/** Files an untagged item as `type`, as deep as its keywords agree. */
export function fileByKeywords(item: Item, type: ItemType): Partial<Item> {
  const [keywordTags, tags] = partition(item.tags, {facet: 'keyword'});
  const keywords = keywordTags.map(tag => tag.value);
  // Beside its type's own name, a word such as "Public" is not ambiguous.
  const parents = keywords.filter(keyword => keyword === getTermLabel(type));
  const terms = keywords
    .flatMap(keyword => matchPathTerms([...parents, keyword]))
    .filter(term => getTypeId(term) === type);
  const {category, value} = resolveFiling(terms);
  return addKeywords({...item, type, category, value, tags}, keywords);
}
