import chunk from 'lodash/chunk';
import range from 'lodash/range';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {storeAnalyses} from '@/services/database/pictureAnalyses';
import {countRecords} from '@/services/database/recordRows';
import {
  createBlankRecord,
  type ArchiveRecord,
  type Item,
  type Project,
} from '@/services/records/records';
import type {Services} from '@/services/services';

import {createRandom} from './random';
import {generateSampleItem} from './sampleItems';
import {
  createSamplePicture,
  type SamplePicture,
  type SvgRasterizer,
} from './samplePictures';
import {addSampleVisits} from './sampleVisits';

// Larger archives share these files, so 50,000 references fill in seconds.
const MAX_PICTURE_COUNT = 44;
const BATCH_SIZE = 5000;

const DAY_MS = 86_400_000;
const NEWEST_CAPTURE_MS = Date.parse('2026-05-14T09:42:00Z');
const MAX_INTERVAL_MS = 1.7 * DAY_MS;
const MAX_TIME_SPAN_MS = 12 * 365 * DAY_MS;

const PROJECT_NAMES = [
  'Helsinki study trip',
  'Harbour baths',
  'Courtyard housing',
  'Library competition',
  'Thesis',
];

type SampleOptions = {
  itemCount: number;
  rasterizeSvg: SvgRasterizer;
  seed?: number;
  pictureCount?: number;
};

function insertRecords(archive: Archive, records: ArchiveRecord[]) {
  return commitChanges(archive, 'user', () =>
    records.map(next => ({previous: null, next})),
  );
}

/** Spares the background task from analysing a shared picture once for each item. */
function listAnalyses(items: Item[], pictures: SamplePicture[]) {
  return items.flatMap(({id, thumbName}) => {
    const picture = pictures.find(({media}) => media.thumbName === thumbName);
    return picture && thumbName
      ? {itemId: id, thumbName, ...picture.analysis}
      : [];
  });
}

/** Does nothing to an archive that already has items. */
export async function fillSampleArchive(
  services: Services<'images'>,
  {
    itemCount,
    rasterizeSvg,
    seed = 1,
    pictureCount = MAX_PICTURE_COUNT,
  }: SampleOptions,
): Promise<void> {
  const {archive} = services;
  if ((await countRecords(archive.db, 'item')) > 0) return;

  const random = createRandom(seed);
  const pictures = await Promise.all(
    range(Math.min(itemCount, pictureCount)).map(index =>
      createSamplePicture(services, rasterizeSvg, index),
    ),
  );
  const projects = PROJECT_NAMES.map((name): Project => ({
    ...createBlankRecord('project', random.nextUuid()),
    name,
    createdAt: new Date(NEWEST_CAPTURE_MS).toISOString(),
  }));
  await insertRecords(archive, projects);

  const projectIds = projects.map(project => project.id);
  const intervalMs = Math.min(MAX_INTERVAL_MS, MAX_TIME_SPAN_MS / itemCount);
  for (const indexes of chunk(range(itemCount).reverse(), BATCH_SIZE)) {
    const batch = indexes.map(index =>
      generateSampleItem(
        random,
        pictures[index % pictures.length] as SamplePicture,
        Math.round(NEWEST_CAPTURE_MS - index * intervalMs),
        projectIds,
      ),
    );
    const hasNewest = indexes.includes(0);
    await insertRecords(
      archive,
      hasNewest ? addSampleVisits(random, batch.reverse()).reverse() : batch,
    );
    await storeAnalyses(archive.db, listAnalyses(batch, pictures));
  }
}
