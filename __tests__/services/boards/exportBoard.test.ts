import {appendFileSync, readFileSync} from 'node:fs';

import {PDFDocument} from '@cantoo/pdf-lib';
import sharp from 'sharp';

import {layOutBoard} from '@/services/boards/layout/layOutBoard';
import {listPictures} from '@/services/boards/layout/page';
import {encodePrintPictures} from '@/services/boards/output/printPictures';
import {PAINT_TIMEOUT_MS} from '@/services/boards/output/runPainter';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import {CancelledError} from '@/utils/cancellation';

import {
  addPhoto,
  buildBoard,
  exportItems,
  openBoardServices,
} from '../../support/boardFixtures';
import {printEmptyPages} from '../../support/boardPdf';
import {toPath} from '../../support/nodeFiles';
import {createTestPhoto} from '../../support/nodeImages';

let services;
let files;
let printHtml;

beforeEach(async () => {
  printHtml = jest.fn(printEmptyPages);
  services = await openBoardServices(printHtml);
  files = services.device.files;
});
afterEach(() => jest.useRealTimers());

const getFullUri = item => getMediaUri(files, getDisplayFile(item));
const readPdf = file => readFileSync(toPath(file.uri), 'latin1');
const getWidth = async jpeg => (await sharp(jpeg).metadata()).width;
const listCachedJpegs = async () =>
  (await files.listNames(files.cacheUri)).filter(name => name.endsWith('.jpg'));

/** Makes the printer call `onPrint` and never answer. */
function stallPrinter(onPrint) {
  services.device.printer.printToPdf = () => new Promise(() => onPrint());
}

test.each([
  ['Thresholds', 'thresholds-b1.pdf'],
  ['', 'references-b1.pdf'],
  ['../?', 'board-b1.pdf'],
])('the title "%s" names the file %s', async (title, expected) => {
  const file = await exportItems(services, [await addPhoto(services)], {title});
  expect(file.name).toBe(expected);
});

test('text in the HTML is escaped to ASCII', async () => {
  const item = await addPhoto(services, {title: '<b>Łódź</b>'});
  await exportItems(services, [item], {title: '</title><b>'});
  const [html] = printHtml.mock.lastCall;
  expect(html.match(/<b>|[^\n -~]/g)).toBeNull();
});

test('a video is exported as its still', async () => {
  const video = await addPhoto(services, {kind: 'video'});
  await files.write(getFullUri(video), 'not an image');
  const pdf = readPdf(await exportItems(services, [video]));
  expect(pdf.match(/DCTDecode/g)).toHaveLength(1);
});

test("a PDF holds more picture data than Android's printer accepts", async () => {
  const items = [await addPhoto(services), await addPhoto(services)];
  const {renderJpeg} = services.device.images;
  services.device.images.renderJpeg = async (...args) => {
    const image = await renderJpeg(...args);
    appendFileSync(toPath(image.uri), Buffer.alloc(8_000_000));
    return image;
  };
  const {uri} = await exportItems(services, items);
  expect((await files.getInfo(uri)).size).toBeGreaterThan(16_000_000);
});

test("the printer's blank last page is removed", async () => {
  printHtml.mockImplementation((html, size) =>
    printEmptyPages(`${html}<section>`, size),
  );
  const {uri} = await exportItems(services, [await addPhoto(services)]);
  const document = await PDFDocument.load(await files.readBytes(uri));
  expect(document.getPageCount()).toBe(1);
});

test('a plate whose full file is missing is refused by name', async () => {
  const items = [
    await addPhoto(services),
    await addPhoto(services, {title: 'Stair'}),
  ];
  await files.remove(getFullUri(items[1]));
  await expect(exportItems(services, items)).rejects.toThrow(
    'Plate 2 (Stair) has no full-size file',
  );
});

test('a plate that cannot be decoded is refused by name', async () => {
  const item = await addPhoto(services, {title: 'Stair'});
  await files.write(getFullUri(item), 'not an image');
  await expect(exportItems(services, [item])).rejects.toThrow(
    'Plate 1 (Stair) could not be read',
  );
});

test('cancelling a feed image starts no further plate and leaves no file', async () => {
  const items = [
    await addPhoto(services),
    await addPhoto(services),
    await addPhoto(services),
  ];
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const options = {signal: controller.signal, onProgress};

  await expect(
    exportItems(services, items, {format: 'square'}, options),
  ).rejects.toThrow(CancelledError);

  expect(onProgress).toHaveBeenLastCalledWith({completed: 2, total: 3});
  expect(await listCachedJpegs()).toEqual([]);
});

test('cancelling does not wait for the printer', async () => {
  const controller = new AbortController();
  stallPrinter(() => controller.abort());
  const result = exportItems(
    services,
    [await addPhoto(services)],
    {},
    {signal: controller.signal},
  );
  await expect(result).rejects.toThrow(CancelledError);
});

test('a printer that never answers times out', async () => {
  const item = await addPhoto(services);
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  stallPrinter(() => jest.advanceTimersByTime(PAINT_TIMEOUT_MS));
  await expect(exportItems(services, [item])).rejects.toThrow('took too long');
});

describe('a journal picture 172 mm wide', () => {
  async function encodeWidth(sourceWidth: number, maxBytes: number) {
    const image = await createTestPhoto(files.cacheUri, {
      width: sourceWidth,
      height: 400,
    });
    const item = await addPhoto(services, {}, image);
    const layout = layOutBoard(buildBoard({format: 'a4journal'}), [item]);
    const [jpeg] = await encodePrintPictures(services, listPictures(layout), {
      maxPpi: 300,
      maxBytes,
    });
    return getWidth(jpeg);
  }

  test('is resampled to 300 ppi', async () => {
    expect(await encodeWidth(2400, Infinity)).toBe(2032);
  });

  test('drops to 200 ppi, and no lower, to meet the size limit', async () => {
    expect(await encodeWidth(2400, 100)).toBe(1355);
  });

  test('is never enlarged', async () => {
    expect(await encodeWidth(600, Infinity)).toBe(600);
  });
});
