/** What a grid shows, and its translation to SQL over `itemIndex`. */

import {
  and,
  eq,
  gte,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {z} from 'zod';

import {ITEM_TYPES} from '@/constants/vocabulary';
import {isOneOf} from '@/services/database/bulkSql';
import {itemIndex, itemProjects} from '@/services/database/schema/search';

import {buildSearchCondition} from './searchCondition';

// Each area and word deepens the SQL expression, which SQLite limits to 1,000.
const MAX_AREA_COUNT = 500;
const MAX_TEXT_LENGTH = 200;

const geoBoundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

export const itemQuerySchema = z
  .strictObject({
    text: z.string().max(MAX_TEXT_LENGTH),
    type: z.enum(ITEM_TYPES),
    projectId: z.string(),
    favouritesOnly: z.boolean(),
    minRating: z.int().min(0).max(5),
    /** As "2026-05". */
    month: z.string(),
    category: z.string(),
    withoutCategory: z.boolean(),
    value: z.string(),
    room: z.string(),
    material: z.string(),
    concept: z.string(),
    /** Items by any of these exact spellings. */
    authors: z.array(z.string()),
    /** Items with any value in this field. */
    withField: z.enum(['materials', 'concepts', 'author']),
    placeName: z.string(),
    /** Items inside any of these boxes. */
    areas: z.array(geoBoundsSchema).max(MAX_AREA_COUNT),
    withoutLocation: z.boolean(),
  })
  .partial();

/** Inclusive, in degrees. */
export type GeoBounds = z.infer<typeof geoBoundsSchema>;

/** Conditions combine with AND. An empty query matches every item. */
export type ItemQuery = z.infer<typeof itemQuerySchema>;

const EQUALITY_KEYS = [
  'month',
  'type',
  'category',
  'value',
  'room',
  'placeName',
] as const;

function buildAreaCondition({south, west, north, east}: GeoBounds): SQL {
  return sql`(${itemIndex.lat} BETWEEN ${south} AND ${north}
    AND ${itemIndex.lng} BETWEEN ${west} AND ${east})`;
}

function buildTermCondition(termIdsJson: SQLWrapper, termId: string): SQL {
  return sql`instr(${termIdsJson}, ${JSON.stringify(termId)})`;
}

/** Undefined when `query` matches every item. */
export function buildItemCondition(query: ItemQuery): SQL | undefined {
  const {minRating, material, concept, authors, withField, areas} = query;
  return and(
    ...EQUALITY_KEYS.map(key =>
      query[key] ? eq(itemIndex[key], query[key]) : undefined,
    ),
    query.projectId
      ? sql`${itemIndex.itemId} IN (SELECT itemId FROM ${itemProjects} WHERE projectId = ${query.projectId})`
      : undefined,
    query.favouritesOnly ? eq(itemIndex.favourite, true) : undefined,
    minRating ? gte(itemIndex.rating, minRating) : undefined,
    query.withoutCategory ? isNull(itemIndex.category) : undefined,
    material ? buildTermCondition(itemIndex.materials, material) : undefined,
    concept ? buildTermCondition(itemIndex.concepts, concept) : undefined,
    authors && isOneOf(itemIndex.author, authors),
    withField && isNotNull(itemIndex[withField]),
    areas && (or(...areas.map(buildAreaCondition)) ?? sql`FALSE`),
    query.withoutLocation ? isNull(itemIndex.lat) : undefined,
    buildSearchCondition(query.text ?? ''),
  );
}
