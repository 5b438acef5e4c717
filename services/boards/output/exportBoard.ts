/** Turns a Board into a PDF or a feed image, ready for the share sheet. */

import type {OutgoingFile} from '@/services/export/shareTemporaryFile';
import type {Services} from '@/services/services';

import {getExportContent} from '../boardContent';
import {getBoardFileStem, getBoardFormat} from '../boardDescription';
import {layOutBoard} from '../layout/layOutBoard';
import {captureFeedImages, type FeedOptions} from './feedImages';
import {printBoard} from './printBoard';

export async function exportBoard(
  services: Services<'images' | 'videos' | 'printer'>,
  boardId: string,
  options: FeedOptions,
): Promise<OutgoingFile> {
  const content = await getExportContent(services, boardId);
  const {board, items, drawingIds} = content;
  if (getBoardFormat(board).fileType === 'PDF') {
    return printBoard(services, content, options);
  }
  const layout = layOutBoard(board, items, drawingIds);
  const [uri] = (await captureFeedImages(services, layout, options)) as [
    string,
  ];
  return {uri, name: `${getBoardFileStem(board)}.jpg`, mimeType: 'image/jpeg'};
}
