import {getTermLabel, listChildTerms} from '@/constants/vocabulary';

import TermChips, {type TermSelection} from './TermChips';

type Props = TermSelection & {category: string | null};

/** The third level of an Element. */
export default function ValueChips({category, ...selection}: Props) {
  const terms = listChildTerms(category ?? '');
  if (category === null || terms.length === 0) return null;
  return (
    <TermChips label={getTermLabel(category)} terms={terms} {...selection} />
  );
}
