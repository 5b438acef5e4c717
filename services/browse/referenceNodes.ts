/** Builds the nodes of the Reference tree from grouped counts. */

import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {FIELD_LABELS} from '@/constants/fields';
import {
  getTermLabel,
  ITEM_TYPES,
  TERMS,
  type ItemType,
} from '@/constants/vocabulary';
import {STATUS_LABELS} from '@/services/records/filing';
import type {GroupCount, Grouping} from '@/services/search/groupCounts';
import type {ItemQuery} from '@/services/search/itemQuery';
import {foldText} from '@/utils/foldText';

import {locateTerm} from './termLocation';

export const FIELD_ROOTS = ['materials', 'concepts', 'author'] as const;
type FieldRoot = (typeof FIELD_ROOTS)[number];

const TERM_INDEXES = new Map(TERMS.map((term, index) => [term.id, index]));

export type ReferenceNode = {
  id: string;
  kind: 'term' | 'partial' | 'field';
  label: string;
  /** The heading of the grid that the node opens. */
  title: string;
  scope: ItemQuery;
  itemCount: number;
  children: ReferenceNode[];
};

export type CountsByGrouping = Partial<Record<Grouping, GroupCount[]>>;

export function getCount(
  groups: GroupCount[] | undefined,
  key: string,
): number {
  return groups?.find(group => group.key === key)?.itemCount ?? 0;
}

function createTermNode(id: string, itemCount: number): ReferenceNode {
  const {title, scope} = locateTerm(id);
  return {
    id,
    kind: 'term',
    label: getTermLabel(id),
    title,
    scope,
    itemCount,
    children: [],
  };
}

/** In vocabulary order, with terms of a newer vocabulary last. */
function createTermNodes(groups: GroupCount[] = []): ReferenceNode[] {
  return sortBy(groups, [({key}) => TERM_INDEXES.get(key), 'key']).map(group =>
    createTermNode(group.key, group.itemCount),
  );
}

// A room occurs under every Building category, so its node names both.
function scopeRoomNode(room: ReferenceNode, category: string): ReferenceNode {
  return {
    ...room,
    id: `${category}/${room.id}`,
    title: `${getTermLabel(category)} · ${room.label}`,
    scope: {...room.scope, category},
  };
}

function createSubcategoryNodes(category: string, groups: GroupCount[] = []) {
  const prefix = `${category}/`;
  const termGroups = groups
    .filter(({key}) => key.startsWith(prefix))
    .map(group => ({...group, key: group.key.slice(prefix.length)}));
  return createTermNodes(termGroups).map(node =>
    node.scope.room ? scopeRoomNode(node, category) : node,
  );
}

function createTypeNode(
  type: ItemType,
  counts: CountsByGrouping,
  isRoomEnabled: boolean,
): ReferenceNode {
  const children = createTermNodes(
    counts.category?.filter(({key}) => key.startsWith(`${type}.`)),
  ).map(node => ({
    ...node,
    children: createSubcategoryNodes(node.id, counts.subcategory).filter(
      child => isRoomEnabled || !child.scope.room,
    ),
  }));
  const partialNode: ReferenceNode = {
    id: `${type}/partial`,
    kind: 'partial',
    label: STATUS_LABELS.partial,
    title: `${getTermLabel(type)} · ${STATUS_LABELS.partial}`,
    scope: {type, withoutCategory: true},
    itemCount: getCount(counts.category, type),
    children: [],
  };
  if (partialNode.itemCount > 0) children.push(partialNode);
  return {...createTermNode(type, getCount(counts.root, type)), children};
}

/** Spellings that differ only in case or accents share the commonest one. */
function createAuthorNodes(groups: GroupCount[] = []): ReferenceNode[] {
  const commonestFirst = orderBy(groups, ['itemCount', 'key'], ['desc', 'asc']);
  const groupsByName = groupBy(commonestFirst, ({key}) => foldText(key));
  const nodes = Object.entries(groupsByName).map(
    ([name, spellings]): ReferenceNode => {
      const authors = spellings.map(({key}) => key);
      const [label = name] = authors;
      return {
        id: `author/${name}`,
        kind: 'term',
        label,
        title: label,
        scope: {authors},
        itemCount: sumBy(spellings, 'itemCount'),
        children: [],
      };
    },
  );
  return sortBy(nodes, 'id');
}

function createFieldNode(
  field: FieldRoot,
  counts: CountsByGrouping,
): ReferenceNode {
  const isAuthor = field === 'author';
  const label = isAuthor ? 'Authors' : FIELD_LABELS[field];
  return {
    id: field,
    kind: 'field',
    label,
    title: label,
    scope: {withField: field},
    itemCount: getCount(counts.root, field),
    children: (isAuthor ? createAuthorNodes : createTermNodes)(counts[field]),
  };
}

export function createRootNodes(
  counts: CountsByGrouping,
  enabledFields: readonly string[],
): ReferenceNode[] {
  const isRoomEnabled = enabledFields.includes('room');
  return [
    ...ITEM_TYPES.map(type => createTypeNode(type, counts, isRoomEnabled)),
    ...FIELD_ROOTS.filter(field => enabledFields.includes(field)).map(field =>
      createFieldNode(field, counts),
    ),
  ];
}
