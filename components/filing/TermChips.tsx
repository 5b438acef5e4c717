import type {ReactNode} from 'react';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';

import ScrollTarget from './ScrollTarget';

export type TermSelection = {
  isSelected: (termId: string) => boolean | 'mixed';
  onToggle: (termId: string) => void;
  /** The term to outline and scroll to. */
  highlightedId?: string;
};

type Props = TermSelection & {
  label?: string;
  terms: {id: string; label: string}[];
  /** Action chips after the terms. */
  children?: ReactNode;
};

export default function TermChips({
  label,
  terms,
  isSelected,
  onToggle,
  highlightedId,
  children,
}: Props) {
  return (
    <ChipGroup label={label}>
      {terms.map(term => {
        const chip = (
          <Chip
            key={term.id}
            label={term.label}
            selected={isSelected(term.id)}
            onPress={() => onToggle(term.id)}
          />
        );
        if (term.id !== highlightedId) return chip;
        return (
          <ScrollTarget key={term.id}>
            <View
              testID="term-highlight"
              className="absolute -inset-x-1 inset-y-0 rounded-full border-[2.5px] border-accent"
            />
            {chip}
          </ScrollTarget>
        );
      })}
      {children}
    </ChipGroup>
  );
}
