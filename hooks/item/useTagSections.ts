import {useState} from 'react';

import type {Term} from '@/constants/vocabulary';

type TagSection = 'filing' | 'material' | 'concept';

export type TagSectionState = {
  isExpanded: boolean;
  setExpanded: (isExpanded: boolean) => void;
  /** The term that Jump to tag went to, if it is in this section. */
  highlightedTerm?: Term;
};

function getTermSection({facet}: Term): TagSection {
  return facet === 'material' || facet === 'concept' ? facet : 'filing';
}

/** Which sections show all of their buttons, and which button is lit. */
export function useTagSections() {
  const [expansion, setExpansion] = useState<
    Partial<Record<TagSection, boolean>>
  >({});
  const [highlightedTerm, setHighlightedTerm] = useState<Term>();

  function getSectionState(section: TagSection): TagSectionState {
    const hasHighlight =
      highlightedTerm !== undefined &&
      getTermSection(highlightedTerm) === section;
    return {
      isExpanded: expansion[section] ?? false,
      highlightedTerm: hasHighlight ? highlightedTerm : undefined,
      setExpanded: isExpanded => {
        setExpansion({...expansion, [section]: isExpanded});
        if (!isExpanded) setHighlightedTerm(undefined);
      },
    };
  }

  function jumpToTerm(term: Term) {
    setExpansion({[getTermSection(term)]: true});
    setHighlightedTerm(term);
  }

  return {
    getSectionState,
    jumpToTerm,
    clearHighlight: () => setHighlightedTerm(undefined),
  };
}
