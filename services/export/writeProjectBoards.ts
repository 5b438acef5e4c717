import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import {
  analysePlates,
  getBoardContent,
  type BoardContent,
} from '@/services/boards/boardContent';
import {printBoard} from '@/services/boards/output/printBoard';
import type {Board} from '@/services/records/records';
import type {JobOptions} from '@/utils/cancellation';
import {createNameAllocator, removeExtension} from '@/utils/fileNames';

import type {Destination} from './destinations';
import {keepsLocation, type ExportPolicy} from './exportPolicy';
import {createTextFilter, toSharedItem} from './location/sharedItem';
import {BOARDS_DIRECTORY, mapPlateIds, type SentBoard} from './projectManifest';
import type {ExportServices} from './writeItems';

/** `originIds` has an entry for each item that the ZIP holds. */
type ProjectOutput = {
  zip: Destination;
  policy: ExportPolicy;
  originIds: Map<string, string>;
};

/** Without plates from outside the project, and whatever `policy` withholds. */
function toSharedContent(
  content: BoardContent,
  {policy, originIds}: ProjectOutput,
): BoardContent {
  const {board, items} = content;
  const filter = createTextFilter(policy);
  const filterText = (text: string) => filter(text) ?? '';
  return {
    ...content,
    items: items
      .filter(({id}) => originIds.has(id))
      .map(item => toSharedItem(item, policy)),
    board: {
      ...board,
      title: filterText(board.title),
      subtitle: filterText(board.subtitle),
      introduction: filterText(board.introduction),
      captions: pickBy(mapValues(board.captions, filterText)),
      showPlaces: board.showPlaces && keepsLocation(policy),
    },
  };
}

/** Writes a PDF of each Board, and returns their entries for the manifest. */
export async function writeProjectBoards(
  services: ExportServices<'videos' | 'printer'>,
  boards: Board[],
  output: ProjectOutput,
  options: JobOptions,
): Promise<SentBoard[]> {
  const {archive} = services;
  const allocateStem = createNameAllocator([]);
  const sentBoards: SentBoard[] = [];
  for (const {id} of boards) {
    const storedContent = await getBoardContent(archive, id);
    const content = storedContent && toSharedContent(storedContent, output);
    if (!content?.items.length) continue;

    const {uri, name} = await printBoard(
      services,
      await analysePlates(services, content),
      options,
    );
    try {
      const path = `${BOARDS_DIRECTORY}/${allocateStem(removeExtension(name))}.pdf`;
      await output.zip.copyFile(
        path,
        uri,
        (await archive.files.getInfo(uri))?.size ?? 0,
      );
    } finally {
      await archive.files.remove(uri);
    }
    const itemIds = content.items.map(item => item.id);
    sentBoards.push(
      mapPlateIds({...content.board, id, itemIds}, output.originIds),
    );
  }
  return sentBoards;
}
