/** The visible rows of the Reference tree, with their counts. */

import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import {ITEM_TYPES} from '@/constants/vocabulary';
import type {Archive} from '@/services/archive/archive';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {countGroups} from '@/services/search/groupCounts';
import type {Grouping} from '@/services/search/groupings';
import type {ItemQuery} from '@/services/search/itemQuery';

import {
  createRootNodes,
  FIELD_ROOTS,
  getCount,
  type CountsByGrouping,
  type ReferenceNode,
} from './referenceNodes';

export const MAX_PREVIEW_COUNT = 8;

const PREVIEW_GROUP_SIZE = 8;

export type TreeRow = Omit<ReferenceNode, 'children'> & {
  depth: number;
  isExpandable: boolean;
  isExpanded: boolean;
  /** The scopes of neighbours whose previews load in one query, and its own index. */
  previewScopes: ItemQuery[];
  previewIndex: number;
};

export type ReferenceTree = {
  query: ItemQuery;
  itemCount: number;
  unfiledCount: number;
  rows: TreeRow[];
};

/** Under a filter each grouping is a sort, so collapsed roots are left out. */
function listRequiredGroupings(
  expandedIds: readonly string[],
  enabledFields: readonly string[],
): Grouping[] {
  const isExpanded = (id: string) => expandedIds.includes(id);
  const groupings: Grouping[] = ['kind', 'type', 'missing'];
  if (ITEM_TYPES.some(isExpanded)) groupings.push('filing');
  if (isExpanded('building') && enabledFields.includes('room')) {
    groupings.push('buildingRoom');
  }
  return [...groupings, ...FIELD_ROOTS.filter(isExpanded)];
}

function flattenNodes(
  nodes: ReferenceNode[],
  expandedIds: readonly string[],
  depth = 0,
): TreeRow[] {
  return chunk(nodes, PREVIEW_GROUP_SIZE).flatMap(group => {
    // An empty node's scope would scan the whole index.
    const previewScopes = group.map(node =>
      node.itemCount > 0 ? node.scope : {ids: []},
    );
    return group.flatMap(({children, ...node}, previewIndex) => {
      // A root's children are counted only once it is expanded.
      const isExpandable =
        depth === 0 ? node.itemCount > 0 : children.length > 0;
      const isExpanded = isExpandable && expandedIds.includes(node.id);
      return [
        {...node, depth, isExpandable, isExpanded, previewScopes, previewIndex},
        ...(isExpanded ? flattenNodes(children, expandedIds, depth + 1) : []),
      ];
    });
  });
}

export async function loadReferenceTree(
  {db}: Archive,
  query: ItemQuery,
  expandedIds: readonly string[],
): Promise<ReferenceTree> {
  const enabledFields = await listEnabledFields(db);
  const groups = await countGroups(
    db,
    query,
    listRequiredGroupings(expandedIds, enabledFields),
  );
  const counts: CountsByGrouping = groupBy(groups, 'grouping');
  return {
    query,
    itemCount: sumBy(counts.kind, 'itemCount'),
    unfiledCount: getCount(counts.missing, 'category'),
    rows: flattenNodes(createRootNodes(counts, enabledFields), expandedIds),
  };
}
