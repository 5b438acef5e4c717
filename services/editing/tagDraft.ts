/** The pending changes of bulk tagging. What a draft omits stays untouched. */

import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import {getTagKey} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';

import {
  applyDraftFiling,
  getFilingCoverage,
  toggleFilingTerm,
  type FilingDraft,
} from './draftFiling';
import {applyProjectChanges, type ProjectChanges} from './projectEdits';
import type {Coverage, SelectionSummary} from './selectionSummary';
import {getTermField, isTagField, setTag} from './termEdits';

const MAX_LISTED_KEYWORDS = 40;

export type TagDraft = FilingDraft & {
  /** By `getTagKey`. */
  tagChanges: Record<string, {tag: Tag; isSelected: boolean}>;
  projectChanges: ProjectChanges;
};

export function createTagDraft(summary: SelectionSummary): TagDraft {
  return {summary, filing: {}, tagChanges: {}, projectChanges: {}};
}

function toCoverage(summary: SelectionSummary, itemCount = 0): Coverage {
  if (itemCount === 0) return false;
  return itemCount === summary.itemCount ? true : 'mixed';
}

function getStoredCoverage(summary: SelectionSummary, tag: Tag): Coverage {
  return toCoverage(summary, summary.tagCounts[getTagKey(tag)]?.itemCount);
}

export function getProjectCoverage(
  {summary, projectChanges}: TagDraft,
  projectId: string,
): Coverage {
  return (
    projectChanges[projectId] ??
    toCoverage(summary, summary.projectCounts[projectId])
  );
}

export function getTagCoverage(draft: TagDraft, tag: Tag): Coverage {
  const change = draft.tagChanges[getTagKey(tag)];
  return change?.isSelected ?? getStoredCoverage(draft.summary, tag);
}

export function getTermCoverage(draft: TagDraft, termId: string): Coverage {
  const field = getTermField(termId);
  return isTagField(field)
    ? getTagCoverage(draft, {facet: field, value: termId})
    : getFilingCoverage(draft, termId);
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

export function toggleDraftTerm(draft: TagDraft, termId: string): TagDraft {
  const field = getTermField(termId);
  return isTagField(field)
    ? toggleDraftTag(draft, {facet: field, value: termId})
    : {...draft, filing: toggleFilingTerm(draft, termId)};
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
  return {
    ...applyDraftFiling(item, draft.filing),
    ...applyProjectChanges(item, draft.projectChanges),
    tags,
  };
}
