import fc from 'fast-check';

import {openDevicePair, START_MS} from '@/__tests__/support/sync/syncDevice';
import {createBlankItem} from '@/services/archive/items';
import {mergeRecords} from '@/services/archive/mergeRecords';
import {getRecords} from '@/services/database/recordRows';
import {
  compareVersions,
  getSupersededMs,
  serializeRecord,
} from '@/services/records/recordText';
import {
  formatRecordFileName,
  parseRecordFileName,
} from '@/services/sync/storePaths';

const toStamp = offsetMs => new Date(START_MS + offsetMs).toISOString();

const versionArbitrary = fc
  .record({
    editMs: fc.constantFrom(0, 1, 2, 5000),
    backgroundMs: fc.nat(2),
    deleted: fc.boolean(),
    title: fc.string({unit: 'grapheme', maxLength: 3}),
    lat: fc.double({min: -90, max: 90, noNaN: true}),
  })
  .map(({editMs, backgroundMs, ...fields}) => ({
    ...createBlankItem('item'),
    ...fields,
    // A purge is stamped like one more step of background work.
    updatedAt: toStamp(editMs + backgroundMs + Number(fields.deleted)),
    basedOn: {phone: toStamp(editMs)},
  }));

test('versions merged in any order give the same record', async () => {
  const {phone, tablet} = await openDevicePair();
  await fc.assert(
    fc.asyncProperty(
      fc.array(versionArbitrary, {minLength: 2, maxLength: 4}),
      async drafts => {
        const id = phone.archive.createId();
        const versions = drafts.map(draft => ({...draft, id}));
        await mergeRecords(phone.archive, versions, 'restore');
        for (const version of versions.reverse())
          await mergeRecords(tablet.archive, [version], 'sync');
        expect(await getRecords(tablet.archive.db, 'item', [id])).toEqual(
          await getRecords(phone.archive.db, 'item', [id]),
        );
      },
    ),
    {seed: 1, numRuns: 25},
  );
});

test('a stored record serializes to the text that it arrived as', async () => {
  const {archive} = (await openDevicePair()).phone;
  const versions = fc
    .sample(versionArbitrary, {seed: 1, numRuns: 200})
    .map(draft => ({...draft, id: archive.createId()}));
  await mergeRecords(archive, versions, 'sync');
  const records = await getRecords(
    archive.db,
    'item',
    versions.map(({id}) => id),
  );
  expect(records.map(serializeRecord)).toEqual(versions.map(serializeRecord));
});

test('a version skipped for its stamp would have lost', () => {
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (known, other) => {
      fc.pre(Date.parse(other.updatedAt) <= getSupersededMs(known));
      expect(compareVersions(known, other)).toBeGreaterThan(0);
    }),
    {seed: 1, numRuns: 300},
  );
});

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
