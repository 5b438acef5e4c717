import type {ReactNode} from 'react';

import {listChildTerms, listTerms} from '@/constants/vocabulary';

import RoomOrValueChips from './RoomOrValueChips';
import TermChips, {type TermSelection} from './TermChips';

type Props = TermSelection & {
  type: string | null;
  category: string | null;
  /** Action chips after the types. */
  children?: ReactNode;
};

/** The types, the categories of `type`, and the rooms or values under them. */
export default function FilingChips({
  type,
  category,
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
      <RoomOrValueChips type={type} category={category} {...selection} />
    </>
  );
}
