import pick from 'lodash/pick';

import {toBoardFormatId, type BoardFormatId} from '@/constants/boardFormats';
import type {Board} from '@/services/records/records';

const DESIGN_FIELDS = [
  'title',
  'subtitle',
  'introduction',
  'platesPerPage',
  'showCaptions',
  'showPlaces',
  'showCredits',
  'showMark',
  'showNotes',
  'landscape',
  'cropToFill',
  'largeIds',
  'wholeIds',
  'cropPositions',
  'captions',
] as const;

/** What decides a Board's pages, apart from its items. */
export type BoardDesign = Pick<Board, (typeof DESIGN_FIELDS)[number]> & {
  format: BoardFormatId;
};

export function getBoardDesign(board: Board): BoardDesign {
  return {...pick(board, DESIGN_FIELDS), format: toBoardFormatId(board.format)};
}
