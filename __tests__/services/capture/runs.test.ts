import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {getItem, updateItems} from '@/services/archive/items';
import {propagateEdit} from '@/services/intake/capture/keptRun';
import {updateRun} from '@/services/intake/capture/runs';
import {getSameAsLastFields} from '@/services/intake/capture/sameAsLast';

const MINUTE_MS = 60_000;
const METERS_PER_DEGREE_AT_60_NORTH = 55_597;

function createFix(eastMeters, accuracyMeters = 10) {
  const lng = 24 + eastMeters / METERS_PER_DEGREE_AT_60_NORTH;
  return {lat: 60, lng, accuracyMeters, timestampMs: 0};
}

const RUN = {lastActivityMs: 0, origin: createFix(0)};

test('a run ends after 20 idle minutes', () => {
  expect(updateRun(RUN, 20 * MINUTE_MS - 1, null)).toBe(RUN);
  expect(updateRun(RUN, 20 * MINUTE_MS, null)).toBeNull();
});

test('a run ends 250 m from where it began', () => {
  expect(updateRun(RUN, 0, createFix(249))).toBe(RUN);
  expect(updateRun(RUN, 0, createFix(251))).toBeNull();
});

test('a coarse fix ends a run only beyond its own error', () => {
  expect(updateRun(RUN, 0, createFix(900, 1000))).toBe(RUN);
  expect(updateRun(RUN, 0, createFix(1300, 1000))).toBeNull();
});

test('a run that began without a fix starts from its first', () => {
  const fix = createFix(5000);
  expect(updateRun({...RUN, origin: null}, 0, fix).origin).toBe(fix);
});

test('"Same as last" copies what describes the subject and nothing else', async () => {
  const {archive} = await openTestServices();
  const subjectFields = {
    type: 'element',
    category: 'element.circulation',
    value: 'element.circulation.stair',
    projectIds: ['study-trip'],
    title: 'Town hall',
    author: 'City architect',
    year: 1952,
  };
  const last = await addTestItem(archive, {
    ...subjectFields,
    rating: 5,
    note: 'Handrail',
  });
  const {id} = await addTestItem(archive);

  await updateItems(archive, [id], item => getSameAsLastFields(last, item));

  expect(await getItem(archive, id)).toMatchObject({
    ...subjectFields,
    status: 'filed',
    rating: 0,
    note: null,
  });
});

test('"Same as last" keeps a title that the item has already', async () => {
  const {archive} = await openTestServices();
  const last = await addTestItem(archive, {title: 'Town hall'});
  const item = await addTestItem(archive, {title: 'Library'});
  expect(getSameAsLastFields(last, item).title).toBe('Library');
});

test("an edit of the kept shot leaves another shot's own value", async () => {
  const {archive} = await openTestServices();
  const kept = await addTestItem(archive);
  const {id} = await addTestItem(archive, {title: 'Council chamber'});

  await propagateEdit(archive, [id], kept, {
    ...kept,
    title: 'Town hall',
    year: 1952,
    rating: 5,
  });

  expect(await getItem(archive, id)).toMatchObject({
    title: 'Council chamber',
    year: 1952,
    rating: 0,
  });
});
