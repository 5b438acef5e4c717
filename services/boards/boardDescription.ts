/** A Board's title and format, as its pages and the screens show them. */

import {BOARD_FORMATS, MM, type BoardFormat} from '@/constants/boardFormats';
import {formatCount} from '@/utils/format';

import type {BoardDesign} from './boardDesign';
import {normalizeLine} from './text/fitText';

export const DEFAULT_BOARD_TITLE = 'References';

export function getBoardTitle(board: BoardDesign): string {
  return normalizeLine(board.title) || DEFAULT_BOARD_TITLE;
}

/** The Board's format, with its page turned if it is a landscape poster. */
export function getBoardFormat(board: BoardDesign): BoardFormat {
  const format: BoardFormat = BOARD_FORMATS[board.format];
  const {width, height} = format.size;
  return format.kind === 'poster' && board.landscape
    ? {...format, size: {width: height, height: width}}
    : format;
}

/** "Poster B1 · 12 photos" */
export function summarizeBoard(board: BoardDesign, itemCount: number): string {
  return `${getBoardFormat(board).label} · ${formatCount(itemCount, 'photo')}`;
}

/** "707 × 1000 mm · PDF" */
export function describeOutput({kind, size}: BoardFormat): string {
  return kind === 'feed'
    ? `${size.width} × ${size.height} px · JPEG`
    : `${Math.round(size.width / MM)} × ${Math.round(size.height / MM)} mm · PDF`;
}
