/** What a grid shows, and its translation to SQL over `itemIndex`. */

import {and, eq, or, sql, type SQL} from 'drizzle-orm';
import pick from 'lodash/pick';
import {z} from 'zod';

import {ITEM_TYPES} from '@/constants/vocabulary';
import {isOneOf} from '@/services/database/bulkSql';
import {itemIndex} from '@/services/database/schema/search';
import {RECORD_FIELDS} from '@/services/records/records';

import {buildClauseCondition, toChoices, type Clause} from './clauses';
import {createIdFilter, FLAG_VALUE} from './filterKinds';
import type {FilterId} from './filters';
import {MAX_SEARCH_LENGTH} from './parseSearch';
import {getSort, SORT_IDS} from './sorts';

// Each area and value deepens the SQL expression, which SQLite limits to 1,000.
const MAX_AREA_COUNT = 500;
const MAX_VALUE_COUNT = 100;

const geoBoundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

export const itemQuerySchema = z
  .strictObject({
    clauses: RECORD_FIELDS.savedSearch.clauses.schema.refine(
      clauses => clauses.length + toChoices(clauses).length <= MAX_VALUE_COUNT,
    ),
    sort: z.enum(SORT_IDS),
    /** The items under one heading of `sort`. */
    section: z.union([z.string(), z.number()]),
    /** As "2026-05". */
    month: z.string(),
    ids: z.array(z.string()).readonly(),
    /** Items inside any of these boxes. */
    areas: z.array(geoBoundsSchema).max(MAX_AREA_COUNT),
    /** Items that have this id, even if the project has been deleted. */
    projectId: z.string(),

    // The rest are short forms of clauses.
    text: z.string().max(MAX_SEARCH_LENGTH),
    type: z.enum(ITEM_TYPES),
    favouritesOnly: z.boolean(),
    minRating: z.int().min(0).max(5),
    category: z.string(),
    withoutCategory: z.boolean(),
    value: z.string(),
    typology: z.string(),
    room: z.string(),
    material: z.string(),
    concept: z.string(),
    keyword: z.string(),
    title: z.string(),
    authors: z.array(z.string()).max(MAX_VALUE_COUNT),
    /** Items with any value in this field. */
    withField: z.enum(['materials', 'concepts', 'title', 'author', 'keywords']),
    placeName: z.string(),
    /** Items with neither coordinates nor a place name. */
    withoutLocation: z.boolean(),
  })
  .partial();

/** Inclusive, in degrees. */
export type GeoBounds = z.infer<typeof geoBoundsSchema>;

/** Conditions combine with AND. An empty query matches every item. */
export type ItemQuery = z.infer<typeof itemQuerySchema>;

export function listClauses(query: ItemQuery): Clause[] {
  const {authors, withField, clauses = []} = query;
  const shortForms: [FilterId, string | number | false | undefined][] = [
    ['type', query.type],
    ['favourite', query.favouritesOnly && FLAG_VALUE],
    ['rating', query.minRating],
    ['category', query.category],
    ['category', query.value],
    ['typology', query.typology],
    ['room', query.room],
    ['material', query.material],
    ['concept', query.concept],
    ['keyword', query.keyword],
    ['title', query.title],
    ['place', query.placeName],
    ['missing', query.withoutCategory && 'category'],
    ['missing', query.withoutLocation && 'place'],
    ['text', query.text?.trim()],
  ];
  return [
    ...shortForms.flatMap(([filter, value]) =>
      value ? {filter, values: [String(value)]} : [],
    ),
    ...(authors ? [{filter: 'author', values: authors}] : []),
    ...(withField
      ? [{filter: 'missing', values: [withField], isNegated: true}]
      : []),
    ...clauses,
  ];
}

/** `query` as a saved search stores it. Null if clauses cannot express it. */
export function toSavedClauses(query: ItemQuery): Clause[] | null {
  const {month, ids, areas, projectId} = query;
  if (month || ids || areas) return null;
  const projectClauses = projectId
    ? [{filter: 'project', values: [projectId]}]
    : [];
  return [...listClauses(query), ...projectClauses];
}

/** The items that match both `query`, which the user set, and `scope`. */
export function combineQueries(query: ItemQuery, scope: ItemQuery): ItemQuery {
  const overridden = pick(query, Object.keys(scope));
  const clauses = [...listClauses(overridden), ...(scope.clauses ?? [])];
  return {...query, ...scope, ...(clauses.length > 0 && {clauses})};
}

function buildAreaCondition({south, west, north, east}: GeoBounds): SQL {
  return sql`(${itemIndex.lat} BETWEEN ${south} AND ${north}
    AND ${itemIndex.lng} BETWEEN ${west} AND ${east})`;
}

/** Undefined when `query` matches every item. */
export function buildItemCondition(query: ItemQuery): SQL | undefined {
  const {section, month, ids, areas, projectId} = query;
  return and(
    section === undefined ? undefined : eq(getSort(query).keys[0], section),
    month ? eq(itemIndex.month, month) : undefined,
    ids && isOneOf(itemIndex.itemId, ids),
    areas && (or(...areas.map(buildAreaCondition)) ?? sql`FALSE`),
    projectId
      ? createIdFilter('projectIds').buildCondition(projectId)
      : undefined,
    ...listClauses(query).map(buildClauseCondition),
  );
}
