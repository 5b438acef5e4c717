import type {ReactNode} from 'react';

import {listChildTerms, listTerms} from '@/constants/vocabulary';

import ContextChips from './ContextChips';
import TermChips, {type TermSelection} from './TermChips';
import ValueChips from './ValueChips';

type Props = TermSelection & {
  type: string | null;
  category: string | null;
  showsTypology?: boolean;
  /** Action chips after the types. */
  children?: ReactNode;
};

/** The types, the categories of `type`, the values of `category`, and the typologies. */
export default function FilingChips({
  type,
  category,
  showsTypology = true,
  children,
  ...selection
}: Props) {
  return (
    <>
      <TermChips label="Filed as" terms={listTerms('type')} {...selection}>
        {children}
      </TermChips>
      {type !== null && (
        <TermChips
          label="Category"
          terms={listChildTerms(type)}
          {...selection}
        />
      )}
      <ValueChips category={category} {...selection} />
      {showsTypology && type !== 'building' && (
        <ContextChips field="typology" {...selection} />
      )}
    </>
  );
}
