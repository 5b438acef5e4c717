import union from 'lodash/union';
import xor from 'lodash/xor';
import {create} from 'zustand';

type TreeState = {
  expandedIds: string[];
  /** The node that a search chip last jumped to. */
  highlightedId: string | null;
  toggleNode: (id: string) => void;
  revealNode: (id: string, ancestorIds: string[]) => void;
};

export const useTreeStore = create<TreeState>(set => ({
  expandedIds: [],
  highlightedId: null,
  toggleNode: id =>
    set(state => ({
      expandedIds: xor(state.expandedIds, [id]),
      highlightedId: null,
    })),
  revealNode: (id, ancestorIds) =>
    set(state => ({
      expandedIds: union(state.expandedIds, ancestorIds),
      highlightedId: id,
    })),
}));
