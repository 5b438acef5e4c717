/** The filing part of a `TagDraft`. A Building category is always held as `typology`. */

import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {
  changeFiling,
  getTypology,
  type FilingWithTypology,
} from '@/services/records/filing';

import {
  getCoverage,
  type Coverage,
  type SelectionSummary,
} from './selectionSummary';
import {getFilingPath, getTermField, isTypologyTerm} from './termEdits';

type FilingField = keyof FilingWithTypology;

export type FilingDraft = {
  summary: SelectionSummary;
  filing: Partial<FilingWithTypology>;
};

const DEPENDENT_FIELDS: Partial<Record<FilingField, FilingField[]>> = {
  type: ['category', 'value'],
  category: ['value'],
};

function getFilingField(termId: string): FilingField {
  return isTypologyTerm(termId)
    ? 'typology'
    : (getTermField(termId) as FilingField);
}

export function applyDraftFiling(
  stored: FilingWithTypology,
  {typology, ...changes}: FilingDraft['filing'],
): FilingWithTypology {
  const filing = changeFiling(stored, changes);
  if (typology === undefined) return filing;
  return changeFiling(
    filing,
    filing.type === 'building' ? {category: typology} : {typology},
  );
}

/** The distinct values that `field` will have once the draft is applied. */
function listFilingValues({summary, filing}: FilingDraft, field: FilingField) {
  const results = summary.filings.map(stored =>
    applyDraftFiling(stored, filing),
  );
  return uniq(
    results.map(result =>
      field === 'typology' ? getTypology(result) : result[field],
    ),
  );
}

/** The term in `field` that every item will have, or null. */
export function getSharedTermId(
  draft: FilingDraft,
  field: FilingField,
): string | null {
  const [termId = null, ...otherIds] = listFilingValues(draft, field);
  return otherIds.length === 0 ? termId : null;
}

export function getFilingCoverage(
  draft: FilingDraft,
  termId: string,
): Coverage {
  return getCoverage(listFilingValues(draft, getFilingField(termId)), termId);
}

/** Deselecting a term clears it only if every item already had it. */
export function toggleFilingTerm(
  draft: FilingDraft,
  termId: string,
): FilingDraft['filing'] {
  const field = getFilingField(termId);
  const filing = omit(draft.filing, field, ...(DEPENDENT_FIELDS[field] ?? []));
  if (getFilingCoverage(draft, termId) !== true) {
    return {
      ...filing,
      ...(field === 'typology' ? {typology: termId} : getFilingPath(termId)),
    };
  }
  const isStoredOnAll = getFilingCoverage({...draft, filing}, termId) === true;
  return isStoredOnAll ? {...filing, [field]: null} : filing;
}

/** The number of filed items that the draft moves to another type or leaves unfiled. */
export function countLostCategories({summary, filing}: FilingDraft): number {
  const affected = summary.filings.filter(stored => {
    const {type, category} = applyDraftFiling(stored, filing);
    return (
      stored.category !== null && (type !== stored.type || category === null)
    );
  });
  return sumBy(affected, 'itemCount');
}
