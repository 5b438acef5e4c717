import {shareArchiveAsZip} from '@/services/export/exportEverything';
import {restoreFromZip} from '@/services/export/restore/restoreArchive';

import {
  openExportServices,
  toExportServices,
} from '../../support/exportServices';
import {
  expectConsistentArchive,
  FAULT_MODES,
  runWithEachFault,
} from '../../support/faults';
import {toUri} from '../../support/nodeFiles';
import {addDevelopedItem, takeSnapshot} from './testArchive';

test.each(FAULT_MODES)(
  'after any call fails %s, restoring again completes the archive',
  async mode => {
    const source = await openExportServices();
    await addDevelopedItem(source, source.archive.createId());
    await shareArchiveAsZip(source);
    const zipUri = toUri(source.sharedPaths[0]);
    const expected = await takeSnapshot(source);

    await runWithEachFault(mode, {
      async arrange(services, injectInto) {
        const {archive, device} = toExportServices(services);
        return {archive, device: {streams: injectInto(device.streams)}};
      },
      act: (_services, faultyServices) =>
        restoreFromZip(faultyServices, zipUri),
      async assert(services, _faultyServices, outcome) {
        await expectConsistentArchive(services);
        if (outcome.status === 'rejected') {
          await restoreFromZip(toExportServices(services), zipUri);
        }
        expect(await takeSnapshot(services)).toEqual(expected);
      },
    });
  },
);
