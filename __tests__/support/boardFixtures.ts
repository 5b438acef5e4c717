/** Boards, items and export services for the Board tests and benchmarks. */

import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {insertRecord} from '@/services/archive/recordEdits';
import type {BoardPage} from '@/services/boards/layout/page';
import {exportBoard} from '@/services/boards/output/exportBoard';
import {assertPrintable} from '@/services/capabilities/boards';
import {addItem} from '@/services/intake/addItem';
import {createThumbnail} from '@/services/pictures/thumbnail';
import {
  createBlankRecord,
  type Board,
  type Item,
} from '@/services/records/records';

import {printEmptyPages} from './boardPdf';
import {createTestPhoto} from './nodeImages';
import {openTestServices} from './testServices';

export function buildBoard(fields: Partial<Board> = {}): Board {
  return {...createBlankRecord('board', randomUUID()), ...fields};
}

export function buildItem(fields: Partial<Item> = {}): Item {
  return {
    ...createBlankRecord('item', randomUUID()),
    capturedAt: '2026-05-14T11:42:00+02:00',
    width: 4000,
    height: 3000,
    ...fields,
  };
}

export function buildItems(count: number, fields: Partial<Item> = {}): Item[] {
  return Array.from({length: count}, () => buildItem(fields));
}

export function listLines(page: BoardPage): string[] {
  return page.texts.map(({spans}) => spans.map(span => span.text).join(''));
}

export function readInterFile(style: string): Buffer {
  return readFileSync(
    require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
  );
}

export async function openBoardServices(printHtml = printEmptyPages) {
  const {archive, device} = await openTestServices();
  const printer = {
    readFonts: async () => ({
      regular: readInterFile('400Regular').toString('base64'),
      medium: readInterFile('500Medium').toString('base64'),
    }),
    async printToPdf(html, pageSize) {
      assertPrintable(html);
      const uri = `${device.files.cacheUri}/${randomUUID()}.pdf`;
      await device.files.write(uri, await printHtml(html, pageSize));
      return uri;
    },
  };
  const videos = {extractFrame: () => createTestPhoto(device.files.cacheUri)};
  return {archive, device: {...device, printer, videos}};
}

/** Adds a developed photo. `image` is a cache file with its upright size. */
export async function addPhoto(services, fields: Partial<Item> = {}, image?) {
  const {uri, width, height} =
    image ?? (await createTestPhoto(services.device.files.cacheUri));
  const id = randomUUID();
  const thumbName = await createThumbnail(services, id, uri);
  const item = buildItem({id, thumbName, width, height, ...fields});
  return addItem(services.archive, {uri, extension: 'jpg'}, item);
}

export async function exportItems(
  services,
  items: Item[],
  fields: Partial<Board> = {},
  options = {},
) {
  const itemIds = items.map(item => item.id);
  const board = await insertRecord(
    services.archive,
    buildBoard({itemIds, ...fields}),
  );
  return exportBoard(services, board.id, options);
}
