/** A Board's title and format, as its pages and the screens show them. */

import {
  BOARD_FORMATS,
  MM,
  toBoardFormatId,
  type BoardFormat,
} from '@/constants/boardFormats';
import type {Board} from '@/services/records/records';
import {slugifyFileName} from '@/utils/fileNames';
import {formatCount} from '@/utils/format';
import {normalizeLine} from '@/utils/normalizeLine';

type PageFields = Pick<Board, 'format' | 'landscape'>;

export const DEFAULT_BOARD_TITLE = 'References';

export function getBoardTitle(board: Pick<Board, 'title'>): string {
  return normalizeLine(board.title) || DEFAULT_BOARD_TITLE;
}

/** The Board's format, with its page turned if it is a landscape poster. */
export function getBoardFormat(board: PageFields): BoardFormat {
  const format: BoardFormat = BOARD_FORMATS[toBoardFormatId(board.format)];
  const {width, height} = format.size;
  return format.kind === 'poster' && board.landscape
    ? {...format, size: {width: height, height: width}}
    : format;
}

/** "thresholds-b1". `suffix` is the format's unless given. */
export function getBoardFileStem(
  board: PageFields & Pick<Board, 'title'>,
  suffix = getBoardFormat(board).fileSuffix,
): string {
  return `${slugifyFileName(getBoardTitle(board)) || 'board'}-${suffix}`;
}

/** "Poster B1 · 12 photos" */
export function summarizeBoard(board: PageFields, itemCount: number): string {
  return `${getBoardFormat(board).label} · ${formatCount(itemCount, 'photo')}`;
}

/** "707 × 1000 mm · PDF" */
export function describeOutput({fileType, size}: BoardFormat): string {
  const dimensions =
    fileType === 'JPEG'
      ? `${size.width} × ${size.height} px`
      : `${Math.round(size.width / MM)} × ${Math.round(size.height / MM)} mm`;
  return `${dimensions} · ${fileType}`;
}
