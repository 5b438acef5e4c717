import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';

import type {Patch} from '@/services/archive/recordEdits';
import {parseBulkInputs, type BulkInputs} from '@/services/editing/bulkInputs';
import type {ProjectChanges} from '@/services/editing/projectEdits';
import type {SelectionSummary} from '@/services/editing/selectionSummary';
import {
  applyTagDraft,
  createTagDraft,
  setDraftTag,
  toggleDraftTag,
  toggleDraftTerm,
  type TagDraft,
} from '@/services/editing/tagDraft';
import {
  formatInput,
  parseKeywords,
  setInputValues,
} from '@/services/editing/textInput';
import {formatYears} from '@/services/records/caption';
import {getTypology} from '@/services/records/filing';
import type {SingleLineField} from '@/services/records/lineFields';
import type {Item, Tag} from '@/services/records/records';
import type {Work} from '@/services/search/works';

export type TagDraftState = ReturnType<typeof useTagDraft>;

function addDraftTags(draft: TagDraft, tags: Tag[]): TagDraft {
  return tags.reduce((current, tag) => setDraftTag(current, tag, true), draft);
}

/** The state of the bulk tagging form. Nothing is saved until it is applied. */
export function useTagDraft(summary: SelectionSummary) {
  const [draft, setDraft] = useState(() => createTagDraft(summary));
  const [inputs, setInputs] = useState<BulkInputs>({});
  const [keywordText, setKeywordText] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);

  const {values, errors} = parseBulkInputs(inputs, summary);
  const keywords = parseKeywords(keywordText);

  function getInputProps(field: SingleLineField) {
    const sharedValue = summary.sharedValues[field];
    const setText = (text: string) => setInputs({...inputs, [field]: text});
    return {
      text: inputs[field] ?? formatInput(sharedValue ?? null),
      placeholder: sharedValue === undefined ? 'Various' : undefined,
      error: showsErrors ? errors[field] : undefined,
      onChangeText: setText,
      onSelectCompletion: setText,
    };
  }

  /** Fills what is empty in the form and on every item. */
  function selectWork(work: Work) {
    const suggestions = {author: work.author, year: formatYears(work)};
    const nextInputs: BulkInputs = {...inputs, title: work.title};
    for (const field of ['author', 'year'] as const) {
      if (summary.sharedValues[field] === null)
        nextInputs[field] ||= suggestions[field] ?? undefined;
    }
    setInputs(nextInputs);
    if (work.typology && !summary.filings.some(getTypology)) {
      setDraft({...draft, filing: {typology: work.typology, ...draft.filing}});
    }
  }

  function changeProjects(changes: ProjectChanges) {
    setDraft({...draft, projectChanges: {...draft.projectChanges, ...changes}});
  }

  function submitKeywords(text: string) {
    const {value: tags} = parseKeywords(text);
    if (tags) {
      setDraft(addDraftTags(draft, tags));
      setKeywordText('');
    } else {
      setShowsErrors(true);
    }
  }

  /** Null if a field is invalid, whose message then shows beside it. */
  function buildPatch(): Patch<Item> | null {
    setShowsErrors(true);
    if (!keywords.value || !isEmpty(errors)) return null;
    const finalDraft = addDraftTags(draft, keywords.value);
    return item => ({
      ...applyTagDraft(finalDraft, item),
      ...setInputValues(item, values),
    });
  }

  return {
    draft,
    hasChanges: ![
      draft.filing,
      draft.tagChanges,
      draft.projectChanges,
      inputs,
      keywordText,
    ].every(isEmpty),
    toggleTerm: (termId: string) => setDraft(toggleDraftTerm(draft, termId)),
    toggleKeyword: (keyword: Tag) => setDraft(toggleDraftTag(draft, keyword)),
    getInputProps,
    selectWork,
    changeProjects,
    addKeywords: (tags: Tag[]) => setDraft(addDraftTags(draft, tags)),
    keywordFieldProps: {
      text: keywordText,
      error: showsErrors ? keywords.error : undefined,
      onChangeText: setKeywordText,
      onSubmit: submitKeywords,
    },
    buildPatch,
  };
}
