import pick from 'lodash/pick';

import type {Board} from '@/services/records/records';

const DESIGN_FIELDS = [
  'format',
  'title',
  'showCaptions',
  'showPlaces',
  'showMark',
  'showNotes',
  'landscape',
  'cropToFill',
] as const;

/** What decides a Board's pages, apart from its items. */
export type BoardDesign = Pick<Board, (typeof DESIGN_FIELDS)[number]>;

export function getBoardDesign(board: Board): BoardDesign {
  return pick(board, DESIGN_FIELDS);
}
