/** One ZIP of a project: tagged pictures, its Boards as PDFs, and a manifest. */

import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type {Archive} from '@/services/archive/archive';
import {listProjectBoards} from '@/services/boards/boardRecords';
import {getRecords} from '@/services/database/recordRows';
import {encodeUtf8} from '@/services/metadata/write/encoding';
import {
  isActiveRecord,
  type Board,
  type Project,
} from '@/services/records/records';
import {listItemIds} from '@/services/search/timeline';
import {slugifyFileName} from '@/utils/fileNames';

import {getExportPolicy, type Selection} from './exportPolicy';
import {shareZipOfItems} from './exportSelection';
import {createTextFilter} from './location/sharedItem';
import {
  MANIFEST_FILE_NAME,
  MANIFEST_VERSION,
  type ProjectManifest,
} from './projectManifest';
import type {ShareOptions} from './shareTemporaryFile';
import {
  writeItems,
  type ExportServices,
  type ExportSummary,
  type Output,
} from './writeItems';
import {planBytes} from './writePlan';
import {writeProjectBoards} from './writeProjectBoards';

const WITHHELD_PROJECT_NAME = 'Shared project';

export type ProjectContent = {
  project: Project;
  itemIds: string[];
  boards: Board[];
};

/** Null for a deleted project. */
export async function getProjectContent(
  archive: Archive,
  projectId: string,
): Promise<ProjectContent | null> {
  const [project] = await getRecords(archive.db, 'project', [projectId]);
  if (!project || !isActiveRecord(project)) return null;
  return {
    project,
    itemIds: await listItemIds(archive, {projectId}),
    boards: await listProjectBoards(archive, projectId),
  };
}

/** The texts that go out beside those of the items. */
export function listProjectTexts({project, boards}: ProjectContent): string[] {
  const boardTexts = boards.flatMap(board => [
    board.title,
    board.subtitle,
    board.introduction,
    ...Object.values(board.captions),
  ]);
  return uniq(compact([project.name, project.description, ...boardTexts]));
}

export async function sendProject(
  services: ExportServices<'shareFile' | 'videos' | 'printer'>,
  {project, boards, ...selection}: ProjectContent & Selection,
  options: ShareOptions = {},
): Promise<ExportSummary> {
  const policy = await getExportPolicy(services.archive, selection);
  const filterText = createTextFilter(policy);
  const name = filterText(project.name) ?? WITHHELD_PROJECT_NAME;
  const file = {
    ...selection,
    name: `${slugifyFileName(name) || 'project'}.zip`,
  };

  return shareZipOfItems(services, file, options, async zip => {
    const references: ProjectManifest['references'] = [];
    const originIds = new Map<string, string>();
    const writeItem: Output['writeItem'] = async (fileName, {plan}, {item}) => {
      await zip.writeFile(fileName, plan);
      const id = item.originId ?? item.id;
      originIds.set(item.id, id);
      references.push({id, fileName, isDateEstimated: item.isDateEstimated});
    };
    const summary = await writeItems(services, selection, {writeItem}, options);
    const manifest: ProjectManifest = {
      version: MANIFEST_VERSION,
      name,
      description: filterText(project.description) ?? '',
      coverItemId: originIds.get(project.coverItemId ?? '') ?? null,
      references,
      boards: await writeProjectBoards(
        services,
        boards,
        {zip, policy, originIds},
        options,
      ),
    };
    const bytes = encodeUtf8(JSON.stringify(manifest, null, 2));
    await zip.writeFile(MANIFEST_FILE_NAME, planBytes(bytes));
    return summary;
  });
}
