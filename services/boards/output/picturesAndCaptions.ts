/** A Board for layout tools: its full-size files, numbered, and a table of captions. */

import sortBy from 'lodash/sortBy';

import {
  createDirectoryDestination,
  type Destination,
} from '@/services/export/destinations';
import {getExportPolicy} from '@/services/export/exportPolicy';
import {shareZipOfItems} from '@/services/export/exportSelection';
import {createTextFilter} from '@/services/export/location/sharedItem';
import type {ShareOptions} from '@/services/export/shareTemporaryFile';
import {
  writeItems,
  type ExportServices,
  type ExportSummary,
  type Output,
} from '@/services/export/writeItems';
import {planBytes} from '@/services/export/writePlan';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {createNameAllocator, removeExtension} from '@/utils/fileNames';

import type {BoardContent} from '../boardContent';
import {getBoardFileStem} from '../boardDescription';
import {formatPlateNumber} from '../layout/captions';
import {encodeCaptionTable, type CaptionRow} from './captionTable';

type Options = ShareOptions & {shareLocation: boolean};

const FILE_SUFFIX = 'pictures';
const TABLE_NAME = 'captions.txt';

async function readStill(
  {archive: {files}, device}: Services<'videos'>,
  video: Item,
) {
  const {uri} = await device.videos.extractFrame(
    getMediaUri(files, getDisplayFile(video)),
  );
  return files.readBytes(uri).finally(() => files.remove(uri));
}

async function writePicturesAndCaptions(
  services: ExportServices<'videos'>,
  {board, items}: BoardContent,
  destination: Destination,
  options: Options,
): Promise<ExportSummary> {
  const itemIds = items.map(item => item.id);
  const selection = {itemIds, shareLocation: options.shareLocation};
  const filterText = createTextFilter(
    await getExportPolicy(services.archive, selection),
  );
  const rows: CaptionRow[] = [];

  const writeItem: Output['writeItem'] = async (name, {plan}, {item}) => {
    const plateNumber = itemIds.indexOf(item.id) + 1;
    const fileName = `${formatPlateNumber(plateNumber)}-${name}`;
    await destination.writeFile(fileName, plan);

    // A layout tool cannot place a video, so the table names its first frame.
    const isVideo = item.kind === 'video';
    const pictureName = isVideo ? `${removeExtension(fileName)}.jpg` : fileName;
    if (isVideo)
      await destination.writeFile(
        pictureName,
        planBytes(await readStill(services, item)),
      );

    const ownCaption = filterText(board.captions[item.id] ?? null);
    rows.push({plateNumber, pictureName, item, ownCaption});
  };

  const summary = await writeItems(services, selection, {writeItem}, options);
  if (rows.length > 0) {
    await destination.writeFile(
      TABLE_NAME,
      planBytes(encodeCaptionTable(sortBy(rows, 'plateNumber'))),
    );
  }
  return summary;
}

export function sharePicturesAndCaptions(
  services: ExportServices<'videos' | 'shareFile'>,
  content: BoardContent,
  options: Options,
): Promise<ExportSummary> {
  const name = `${getBoardFileStem(content.board, FILE_SUFFIX)}.zip`;
  const itemIds = content.items.map(item => item.id);
  return shareZipOfItems(services, {name, itemIds}, options, zip =>
    writePicturesAndCaptions(services, content, zip, options),
  );
}

/** Writes into a new subdirectory of `rootUri`, so that nothing is replaced. */
export async function exportPicturesAndCaptions(
  services: ExportServices<'videos' | 'externalFiles'>,
  content: BoardContent,
  rootUri: string,
  options: Options,
): Promise<ExportSummary & {directoryName: string}> {
  const entries = await services.device.externalFiles.listDirectory(
    rootUri,
    '',
  );
  const allocateName = createNameAllocator(entries.map(entry => entry.name));
  const directoryName = allocateName(
    getBoardFileStem(content.board, FILE_SUFFIX),
  );
  const directory = createDirectoryDestination(
    services,
    {rootUri, prefix: `${directoryName}/`},
    options.signal,
  );
  const summary = await writePicturesAndCaptions(
    services,
    content,
    directory,
    options,
  );
  return {...summary, directoryName};
}
