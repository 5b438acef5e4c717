import type {Term} from '@/constants/vocabulary';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {isTypologyTerm} from '@/services/editing/termEdits';
import {
  getTermGroupLabel,
  listSiblingTerms,
} from '@/services/editing/termGroups';

import TermChips, {type TermSelection} from './TermChips';

type Props = TermSelection & {
  term?: Term;
  type: string | null;
  category: string | null;
};

/** The group of a term that Jump to tag found, if `type` and `category` do not show it. */
export default function RefileChips({
  term,
  type,
  category,
  ...selection
}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  if (term?.facet !== 'category' || [type, category].includes(term.parentId))
    return null;
  if (isTypologyTerm(term.id) && isFieldEnabled('typology')) return null;

  return (
    <TermChips
      label={`Refile under ${getTermGroupLabel(term)}`}
      terms={listSiblingTerms(term)}
      {...selection}
    />
  );
}
