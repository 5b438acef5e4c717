/** The typed names that items share, and renaming one in all of them. */

import type {Archive} from '@/services/archive/archive';
import {listTrashedIds} from '@/services/archive/trash';
import {parseInput, parseKeywords} from '@/services/editing/textInput';
import type {Item} from '@/services/records/records';
import {countValues} from '@/services/search/filterChoices';
import type {FilterId} from '@/services/search/filters';
import {listClauses, type ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';
import {UserFacingError} from '@/utils/errors';
import {toNameKey} from '@/utils/foldText';

export type NameKind = 'work' | 'author' | 'keyword' | 'place';
export type SharedName = {kind: NameKind; name: string};

type NameRules = {
  filter: FilterId;
  /** Undefined for a keyword, which is a tag. */
  field?: 'title' | 'author' | 'placeName';
  toScope: (name: string) => ItemQuery;
};

export const NAME_KINDS: Record<NameKind, NameRules> = {
  work: {filter: 'title', field: 'title', toScope: title => ({title})},
  author: {
    filter: 'author',
    field: 'author',
    toScope: name => ({authors: [name]}),
  },
  keyword: {filter: 'keyword', toScope: keyword => ({keyword})},
  place: {
    filter: 'place',
    field: 'placeName',
    toScope: placeName => ({placeName}),
  },
};

const KINDS = Object.keys(NAME_KINDS) as NameKind[];

/** The name that `scope` consists of, if it is one work, author, keyword or place. */
export function findSharedName(scope: ItemQuery): SharedName | null {
  const [clause] = listClauses(scope);
  const kind = KINDS.find(id => NAME_KINDS[id].filter === clause?.filter);
  const name = clause?.values[0];
  const isOnlyCondition = Object.keys(scope).length === 1 && !scope.clauses;
  return kind && name && isOnlyCondition ? {kind, name} : null;
}

function parseName(kind: NameKind, input: string): string {
  const {field} = NAME_KINDS[kind];
  const {value, error} = field
    ? parseInput(field, input)
    : parseKeywords(input);
  if (error !== undefined) throw new UserFacingError(error);
  const names = Array.isArray(value) ? value.map(tag => tag.value) : [value];
  if (names.length > 1) {
    throw new UserFacingError('Type one keyword, without commas.');
  }
  if (typeof names[0] !== 'string') throw new UserFacingError('Type a name.');
  return names[0];
}

/** The items that may have the name. Those in Recently deleted are not indexed. */
export async function listRenamedIds(
  archive: Archive,
  {kind, name}: SharedName,
): Promise<string[]> {
  const activeIds = await listItemIds(archive, NAME_KINDS[kind].toScope(name));
  return [...activeIds, ...(await listTrashedIds(archive))];
}

/** If `input` is another name in the archive, `newName` has that one's spelling. */
export async function planRename(
  archive: Archive,
  {kind, name}: SharedName,
  input: string,
) {
  const {filter, field, toScope} = NAME_KINDS[kind];
  const typedName = parseName(kind, input);
  const isOldName = (text: string | null) =>
    toNameKey(text ?? '') === toNameKey(name);
  const choices = await countValues(archive.db, toScope(typedName), [filter]);
  const existing = choices.find(
    ({value}) => toNameKey(value) === toNameKey(typedName) && !isOldName(value),
  );
  const newName = existing?.value ?? typedName;

  function getPatch(item: Item): Partial<Item> {
    if (field) return isOldName(item[field]) ? {[field]: newName} : {};
    const tags = item.tags.map(tag =>
      tag.facet === 'keyword' && isOldName(tag.value)
        ? {...tag, value: newName}
        : tag,
    );
    return {tags};
  }

  return {newName, getPatch};
}
