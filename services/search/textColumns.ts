/** The columns of the FTS5 table: one for each field, so a switch can hide it. */

import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import type {OptionalField} from '@/constants/fields';
import {getTermLabel} from '@/constants/vocabulary';
import {formatYear} from '@/services/records/caption';
import type {Field} from '@/services/records/field';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {Item} from '@/services/records/records';

import {listTagValues} from './indexColumns';
import {listInitialTokens, toIdToken, tokenizeText} from './searchText';

type TextColumn = {
  switchId?: OptionalField;
  listValues: (item: Item) => (string | null)[];
  toTokens: (value: string) => string;
};

const toWordTokens = (text: string) => tokenizeText(text).join(' ');

const toTermTokens = memoize(
  (id: string) => `${toWordTokens(getTermLabel(id))} ${toIdToken(id)}`,
);

const createTermColumn = (
  switchId: OptionalField | undefined,
  listValues: TextColumn['listValues'],
): TextColumn => ({switchId, listValues, toTokens: toTermTokens});

// FTS5 stores its first column most compactly, so that is the longest field.
const SEARCHED_FIELDS = sortBy(
  Object.entries<Field>(ITEM_FIELDS).filter(([, field]) => field.isSearched),
  ([, {maxLength = 0}]) => -maxLength,
);

export const TEXT_COLUMNS: Record<string, TextColumn> = {
  ...mapValues(
    Object.fromEntries(SEARCHED_FIELDS),
    ({switchId}, name): TextColumn => ({
      switchId,
      listValues: item => [item[name as keyof Item] as string | null],
      toTokens: toWordTokens,
    }),
  ),
  filing: createTermColumn(undefined, item => [
    item.type,
    item.category,
    item.value,
  ]),
  typology: createTermColumn('typology', item => [item.typology]),
  room: createTermColumn('room', item => [item.room]),
  materials: createTermColumn('materials', item =>
    listTagValues(item, 'material'),
  ),
  concepts: createTermColumn('concepts', item =>
    listTagValues(item, 'concept'),
  ),
  keywords: {
    switchId: 'keywords',
    listValues: item => listTagValues(item, 'keyword'),
    // The underscore stops a phrase from running on into the next keyword.
    toTokens: keyword => `${toWordTokens(keyword)} _`,
  },
  years: {
    switchId: 'year',
    listValues: ({year, yearEnd}) =>
      [year, yearEnd].map(value => (value === null ? null : formatYear(value))),
    toTokens: toWordTokens,
  },
  // Ids and not names, so that renaming a project rewrites no item.
  projects: {
    switchId: 'project',
    listValues: item => item.projectIds,
    toTokens: toIdToken,
  },
};

const COLUMNS = Object.values(TEXT_COLUMNS);

export function toTextRow(item: Item): Record<string, string> {
  return mapValues(TEXT_COLUMNS, ({listValues, toTokens}) => {
    const text = listValues(item)
      .map(value => value && toTokens(value))
      .join(' ');
    return text && [text, ...listInitialTokens(text)].join(' ');
  });
}

/** The values of each column, before they are folded. */
export function listSearchedValues(item: Item): (string | null)[][] {
  return COLUMNS.map(({listValues}) => listValues(item));
}

/** An FTS5 prefix that hides the columns of disabled fields, or '' for none. */
export function buildColumnFilter(disabledFields: string[]): string {
  const hiddenColumns = pickBy(
    TEXT_COLUMNS,
    ({switchId}) => switchId && disabledFields.includes(switchId),
  );
  const names = Object.keys(hiddenColumns);
  return names.length > 0 ? `-{${names.join(' ')}}: ` : '';
}
