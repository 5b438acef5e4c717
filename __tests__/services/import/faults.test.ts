import {findRecords} from '@/services/database/recordRows';
import {listImportedItemIds} from '@/services/intake/import/outcomes';

import {runWithEachFault} from '../../support/faults';
import {createMarkerJpeg, createXmp} from '../../support/importFixtures';
import {
  listAppFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';

const listItems = ({archive}) => findRecords(archive.db, 'item');

const scenario = {
  arrange: async () =>
    writeTestFiles({
      'a.jpg': await createMarkerJpeg(),
      'a.xmp': createXmp({'dc:subject': ['plan']}),
    }),
  act: (services, paths) => runTestImport(services, paths),
};

test('after one failed call, rows and files match the summary exactly', () =>
  runWithEachFault('once', {
    ...scenario,
    async assert(services, _paths, {value: summary}) {
      const expectedIds = summary ? listImportedItemIds(summary) : [];
      const items = await listItems(services);
      expect(items.map(item => item.id)).toEqual(expectedIds);
      expect(listAppFiles(services)).toHaveLength(expectedIds.length * 2);
    },
  }));

test('after a permanent failure, importing again gives one complete item', () =>
  runWithEachFault('permanently', {
    ...scenario,
    async assert(services, paths) {
      await runTestImport(services, paths);
      expect(await listItems(services)).toMatchObject([
        {category: 'graphic.plan', thumbName: expect.any(String)},
      ]);
    },
  }));
