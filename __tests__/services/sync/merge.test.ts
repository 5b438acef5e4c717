import fc from 'fast-check';

import {openDevicePair} from '@/__tests__/support/sync/syncDevice';
import {mergeRecords} from '@/services/archive/mergeRecords';
import {getRecords} from '@/services/database/recordRows';
import {createBlankRecord} from '@/services/records/records';
import {serializeRecord} from '@/services/records/recordText';
import {
  formatRecordFileName,
  parseRecordFileName,
} from '@/services/sync/storePaths';

test('a file name parses to its fields, also as a conflict copy', () => {
  const fieldsArbitrary = fc.record({
    sequenceNumber: fc.nat(),
    recordId: fc.stringMatching(/^[\w-]{1,64}$/),
    updatedAtMs: fc.integer(),
    hash: fc.stringMatching(/^[0-9a-f]{16}$/),
  });
  const endingArbitrary = fc.constantFrom(
    '.json',
    ' 2.json',
    '.json (1)',
    '.sync-conflict-1.json',
  );
  fc.assert(
    fc.property(fieldsArbitrary, endingArbitrary, (fields, ending) => {
      const name = formatRecordFileName(fields).replace(/\.json$/, ending);
      expect(parseRecordFileName(name)).toEqual(fields);
    }),
    {seed: 1},
  );
});

test('a stored record serializes to the text that it arrived as', async () => {
  const {archive} = (await openDevicePair()).phone;
  const fieldsArbitrary = fc.record({
    title: fc.string({unit: 'grapheme', maxLength: 3}),
    lat: fc.double({min: -90, max: 90, noNaN: true}),
  });
  const versions = fc
    .sample(fieldsArbitrary, {seed: 1, numRuns: 200})
    .map(fields => ({
      ...createBlankRecord('item', archive.createId()),
      ...fields,
    }));
  await mergeRecords(archive, versions, 'sync');
  const records = await getRecords(
    archive.db,
    'item',
    versions.map(({id}) => id),
  );
  expect(records.map(serializeRecord)).toEqual(versions.map(serializeRecord));
});
