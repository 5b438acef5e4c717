/** Builds the nodes of the Reference tree from grouped counts. */

import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
  getTermLabel,
  ITEM_TYPES,
  TERMS,
  type ItemType,
} from '@/constants/vocabulary';
import {STATUS_LABELS} from '@/services/records/filing';
import {
  mergeSpellings,
  type Grouping,
  type KeyCount,
} from '@/services/search/groupings';
import type {ItemQuery} from '@/services/search/itemQuery';
import {toNameKey} from '@/utils/foldText';

import {NAME_KINDS, type NameKind} from './sharedNames';
import {locateTerm} from './termLocation';

export const FIELD_ROOTS = [
  'materials',
  'concepts',
  'title',
  'author',
  'keywords',
] as const;
type FieldRoot = (typeof FIELD_ROOTS)[number];

const FIELD_BRANCHES: Record<FieldRoot, {label: string; nameKind?: NameKind}> =
  {
    materials: {label: 'Materials'},
    concepts: {label: 'Concepts'},
    title: {label: 'Works', nameKind: 'work'},
    author: {label: 'Authors', nameKind: 'author'},
    keywords: {label: 'Keywords', nameKind: 'keyword'},
  };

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

export type CountsByGrouping = Partial<Record<Grouping, KeyCount[]>>;

export function getCount(groups: KeyCount[] | undefined, key: string): number {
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
function createTermNodes(groups: KeyCount[] = []): ReferenceNode[] {
  return sortBy(groups, [({key}) => TERM_INDEXES.get(key), 'key']).map(group =>
    createTermNode(group.key, group.itemCount),
  );
}

// A room occurs under every Building category, so its node names both.
function createRoomNodes(category: string, groups: KeyCount[] = []) {
  const prefix = `${category}/`;
  const roomGroups = groups
    .filter(({key}) => key.startsWith(prefix))
    .map(group => ({...group, key: group.key.slice(prefix.length)}));
  return createTermNodes(roomGroups).map(room => ({
    ...room,
    id: prefix + room.id,
    title: `${getTermLabel(category)} · ${room.label}`,
    scope: {...room.scope, category},
  }));
}

/** The categories of a type, or the values and rooms of a category. */
function createChildNodes(
  parentId: string,
  counts: CountsByGrouping,
): ReferenceNode[] {
  const groups = counts.filing?.filter(
    ({key}) => key.slice(0, key.lastIndexOf('.')) === parentId,
  );
  return [
    ...createTermNodes(groups).map(node => ({
      ...node,
      children: createChildNodes(node.id, counts),
    })),
    ...createRoomNodes(parentId, counts.buildingRoom),
  ];
}

function createTypeNode(
  type: ItemType,
  counts: CountsByGrouping,
): ReferenceNode {
  const itemCount = getCount(counts.type, type);
  const children = createChildNodes(type, counts);
  const partialNode: ReferenceNode = {
    id: `${type}/partial`,
    kind: 'partial',
    label: STATUS_LABELS.partial,
    title: `${getTermLabel(type)} · ${STATUS_LABELS.partial}`,
    scope: {type, withoutCategory: true},
    itemCount: itemCount - sumBy(children, 'itemCount'),
    children: [],
  };
  if (partialNode.itemCount > 0) children.push(partialNode);
  return {...createTermNode(type, itemCount), children};
}

/** In alphabetical order, one for all the spellings of a name. */
function createNameNodes(kind: NameKind, groups: KeyCount[] = []) {
  const nodes = mergeSpellings(groups).map(
    ({key: name, itemCount}): ReferenceNode => ({
      id: `${kind}/${toNameKey(name)}`,
      kind: 'term',
      label: name,
      title: name,
      scope: NAME_KINDS[kind].toScope(name),
      itemCount,
      children: [],
    }),
  );
  return sortBy(nodes, 'id');
}

function createFieldNode(
  field: FieldRoot,
  counts: CountsByGrouping,
): ReferenceNode {
  const {label, nameKind} = FIELD_BRANCHES[field];
  return {
    id: field,
    kind: 'field',
    label,
    title: label,
    scope: {withField: field},
    itemCount:
      sumBy(counts.kind, 'itemCount') - getCount(counts.missing, field),
    children: nameKind
      ? createNameNodes(nameKind, counts[field])
      : createTermNodes(counts[field]),
  };
}

export function createRootNodes(
  counts: CountsByGrouping,
  enabledFields: readonly string[],
): ReferenceNode[] {
  return [
    ...ITEM_TYPES.map(type => createTypeNode(type, counts)),
    ...FIELD_ROOTS.filter(field => enabledFields.includes(field)).map(field =>
      createFieldNode(field, counts),
    ),
  ];
}
