/** The file that makes a ZIP of pictures a project. Later releases must read it. */

import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import {z} from 'zod';

import {BOARD_FIELDS} from '@/services/records/boardFields';
import {idSchema} from '@/services/records/header';
import type {Board} from '@/services/records/records';

export const MANIFEST_FILE_NAME = 'spolia-project.json';
export const MANIFEST_VERSION = 1;
export const BOARDS_DIRECTORY = 'Boards';

const LOCAL_BOARD_FIELDS = [
  'platePositions',
  'createdAt',
  'deletedAt',
] as const;

export type SentBoard = Partial<Board> & Pick<Board, 'id' | 'itemIds'>;

const boardSchema = z
  .object(
    mapValues(omit(BOARD_FIELDS, LOCAL_BOARD_FIELDS), field =>
      field.schema.optional(),
    ),
  )
  .extend({id: idSchema, itemIds: z.array(idSchema)}) as z.ZodType<SentBoard>;

/** Each item id in it is an `originId`. Parsing drops every other key. */
export const manifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  name: z.string().regex(/[^\s\p{Cc}]/u),
  description: z.string(),
  coverItemId: idSchema.nullable(),
  references: z.array(
    z.object({
      id: idSchema,
      fileName: z.string(),
      isDateEstimated: z.boolean(),
    }),
  ),
  boards: z.array(boardSchema),
});

export type ProjectManifest = z.infer<typeof manifestSchema>;

/** `board` with its plates under other ids, and without those that have none. */
export function mapPlateIds(
  board: SentBoard,
  ids: Map<string, string>,
): SentBoard {
  const mapList = (list: string[] = []) =>
    list.flatMap(id => ids.get(id) ?? []);
  const mapKeys = <Value>(values: Record<string, Value> = {}) =>
    Object.fromEntries(
      Object.entries(values).flatMap(([id, value]) =>
        mapList([id]).map(key => [key, value]),
      ),
    );
  return {
    ...board,
    itemIds: mapList(board.itemIds),
    largeIds: mapList(board.largeIds),
    wholeIds: mapList(board.wholeIds),
    cropPositions: mapKeys(board.cropPositions),
    captions: mapKeys(board.captions),
  };
}
