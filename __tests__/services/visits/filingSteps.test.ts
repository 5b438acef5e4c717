import {openSampleServices} from '@/__tests__/support/testServices';
import {listCapturePoints} from '@/services/archive/itemColumns';
import {updateItems} from '@/services/archive/items';
import {listItemIds} from '@/services/search/timeline';
import {listFilingSteps, loadStepBatch} from '@/services/visits/filingSteps';
import {listVisitsAround} from '@/services/visits/findVisits';
import {groupSegment, splitSegments} from '@/services/visits/groupVisits';

let archive;
let allIds;

beforeAll(async () => {
  ({archive} = await openSampleServices(120));
  allIds = await listItemIds(archive, {});
  await updateItems(archive, allIds.slice(16, 18), {isDateEstimated: true});
});

test('a window of any size gives the visits of the whole archive', async () => {
  const visits = splitSegments(
    await listCapturePoints(archive, allIds),
  ).flatMap(groupSegment);
  expect(visits.filter(ids => ids.length >= 5).length).toBeGreaterThan(3);
  for (const visit of visits) {
    const nearbyVisits = await listVisitsAround(archive, visit[0], 1);
    expect(nearbyVisits).toContainEqual(visit);
  }
});

test('every unfiled item waits in exactly one step', async () => {
  const unfiledIds = await listItemIds(archive, {withoutCategory: true});
  const steps = await listFilingSteps(archive, unfiledIds);
  expect(steps.flatMap(step => step.pendingIds).sort()).toEqual(
    unfiledIds.sort(),
  );
});

test('batches add up to the steps of a single pass', async () => {
  const itemIds = await listItemIds(archive, {withoutCategory: true});
  const steps = [];
  let request = {itemIds, limit: 1};
  while (request) {
    const batch = await loadStepBatch(archive, request);
    steps.push(...batch.steps);
    request = batch.nextRequest;
  }
  expect(steps).toEqual(await listFilingSteps(archive, itemIds));
});

test('items with an estimated date are steps of their own', async () => {
  const estimatedIds = allIds.slice(16, 18);
  const steps = await listFilingSteps(archive, estimatedIds);
  expect(steps.map(step => step.visitIds)).toEqual(
    estimatedIds.map(id => [id]),
  );
});
