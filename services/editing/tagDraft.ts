/** The pending changes of bulk tagging. What a draft omits stays untouched. */

import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import {
  getTagKey,
  normalizeFiling,
  type Filing,
} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';

import {
  getCoverage,
  type Coverage,
  type SelectionSummary,
} from './selectionSummary';
import {getFilingPath, getTermField, isTagField, setTag} from './termEdits';

const MAX_LISTED_KEYWORDS = 40;

const DEPENDENT_FIELDS: Record<keyof Filing, (keyof Filing)[]> = {
  type: ['category', 'value', 'room'],
  category: ['value'],
  value: [],
  room: [],
};

export type TagDraft = {
  summary: SelectionSummary;
  filing: Partial<Filing>;
  /** By `getTagKey`. */
  tagChanges: Record<string, {tag: Tag; isSelected: boolean}>;
};

export function createTagDraft(summary: SelectionSummary): TagDraft {
  return {summary, filing: {}, tagChanges: {}};
}

/** The distinct values that `field` will have once the draft is applied. */
function listFilingValues({summary, filing}: TagDraft, field: keyof Filing) {
  const values = summary.filings.map(
    stored => normalizeFiling({typology: null, ...stored, ...filing})[field],
  );
  return [...new Set(values)];
}

/** The term in `field` that every item will have, or null. */
export function getSharedTermId(
  draft: TagDraft,
  field: keyof Filing,
): string | null {
  const [termId = null, ...otherIds] = listFilingValues(draft, field);
  return otherIds.length === 0 ? termId : null;
}

function getStoredCoverage(summary: SelectionSummary, tag: Tag): Coverage {
  const entry = summary.tagCounts[getTagKey(tag)];
  if (!entry) return false;
  return entry.itemCount === summary.itemCount ? true : 'mixed';
}

export function getTagCoverage(draft: TagDraft, tag: Tag): Coverage {
  const change = draft.tagChanges[getTagKey(tag)];
  return change?.isSelected ?? getStoredCoverage(draft.summary, tag);
}

export function getTermCoverage(draft: TagDraft, termId: string): Coverage {
  const field = getTermField(termId);
  return isTagField(field)
    ? getTagCoverage(draft, {facet: field, value: termId})
    : getCoverage(listFilingValues(draft, field), termId);
}

export function setDraftTag(
  draft: TagDraft,
  tag: Tag,
  isSelected: boolean,
): TagDraft {
  const tagChanges = {...draft.tagChanges, [getTagKey(tag)]: {tag, isSelected}};
  return {...draft, tagChanges};
}

/** A tag that only some items have cycles through all, none and untouched. */
export function toggleDraftTag(draft: TagDraft, tag: Tag): TagDraft {
  const coverage = getTagCoverage(draft, tag);
  if (coverage === false && getStoredCoverage(draft.summary, tag) === 'mixed') {
    const {[getTagKey(tag)]: _removed, ...tagChanges} = draft.tagChanges;
    return {...draft, tagChanges};
  }
  return setDraftTag(draft, tag, coverage !== true);
}

/** Deselecting a filing term clears it only if every item already had it. */
export function toggleDraftTerm(draft: TagDraft, termId: string): TagDraft {
  const field = getTermField(termId);
  if (isTagField(field)) {
    return toggleDraftTag(draft, {facet: field, value: termId});
  }
  const filing = omit(draft.filing, field, ...DEPENDENT_FIELDS[field]);
  if (getTermCoverage(draft, termId) !== true) {
    return {...draft, filing: {...filing, ...getFilingPath(termId)}};
  }
  const isStoredOnAll = getTermCoverage({...draft, filing}, termId) === true;
  return {
    ...draft,
    filing: isStoredOnAll ? {...filing, [field]: null} : filing,
  };
}

/** The selection's most used keywords, then those that the draft adds. */
export function listDraftKeywords({summary, tagChanges}: TagDraft): string[] {
  const isKeyword = ({tag}: {tag: Tag}) => tag.facet === 'keyword';
  const storedEntries = Object.values(summary.tagCounts).filter(isKeyword);
  const mostUsedFirst = orderBy(storedEntries, 'itemCount', 'desc');
  const entries = [
    ...mostUsedFirst.slice(0, MAX_LISTED_KEYWORDS),
    ...Object.values(tagChanges).filter(isKeyword),
  ];
  return uniqBy(entries, ({tag}) => getTagKey(tag)).map(({tag}) => tag.value);
}

export function applyTagDraft(draft: TagDraft, item: Item): Partial<Item> {
  const tags = Object.values(draft.tagChanges).reduce(
    (current, {tag, isSelected}) => setTag(current, tag, isSelected),
    item.tags,
  );
  return {...draft.filing, tags};
}
