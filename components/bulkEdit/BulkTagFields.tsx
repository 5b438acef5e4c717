import difference from 'lodash/difference';
import {useState} from 'react';

import ContextChips from '@/components/filing/ContextChips';
import FilingChips from '@/components/filing/FilingChips';
import JumpToTag from '@/components/filing/JumpToTag';
import RefileChips from '@/components/filing/RefileChips';
import TagFacetChips from '@/components/filing/TagFacetChips';
import type {Term} from '@/constants/vocabulary';
import type {TagDraftState} from '@/hooks/bulkEdit/useTagDraft';
import type {GeoPoint} from '@/services/capabilities/places';
import {getSharedTermId} from '@/services/editing/draftFiling';
import {getTermCoverage} from '@/services/editing/tagDraft';
import {WORK_FIELDS} from '@/services/editing/textInput';
import {SINGLE_LINE_FIELDS} from '@/services/records/lineFields';

import BulkInputCard from './BulkInputCard';
import BulkKeywords from './BulkKeywords';

const LEADING_FIELDS = WORK_FIELDS.concat('placeName');
const TRAILING_FIELDS = difference(SINGLE_LINE_FIELDS, LEADING_FIELDS);

type Props = {
  form: TagDraftState;
  position: GeoPoint | null;
  /** False for a visit, whose type and category have buttons of their own. */
  showsFiling: boolean;
};

export default function BulkTagFields({form, position, showsFiling}: Props) {
  const [highlightedTerm, setHighlightedTerm] = useState<Term>();
  const type = showsFiling ? getSharedTermId(form.draft, 'type') : null;
  const category = showsFiling ? getSharedTermId(form.draft, 'category') : null;
  const selection = {
    isSelected: (termId: string) => getTermCoverage(form.draft, termId),
    onToggle: form.toggleTerm,
    highlightedId: highlightedTerm?.id,
  };

  return (
    <>
      <BulkInputCard
        form={form}
        position={position}
        fields={LEADING_FIELDS}
        showsProjects
      />
      <JumpToTag
        onJump={setHighlightedTerm}
        onSearch={() => setHighlightedTerm(undefined)}
        onAddKeywords={form.addKeywords}
      />
      {showsFiling || highlightedTerm?.facet === 'type' ? (
        <FilingChips type={type} category={category} {...selection} />
      ) : (
        <ContextChips field="typology" {...selection} />
      )}
      <RefileChips
        term={highlightedTerm}
        type={type}
        category={category}
        {...selection}
      />
      <TagFacetChips facet="material" {...selection} />
      <TagFacetChips facet="concept" {...selection} />
      <ContextChips field="room" {...selection} />
      <BulkKeywords form={form} />
      <BulkInputCard form={form} position={position} fields={TRAILING_FIELDS} />
    </>
  );
}
