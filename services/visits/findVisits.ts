/** Reads visits from a window of the timeline, so the cost does not grow with the archive. */

import type {Archive} from '@/services/archive/archive';
import {listCapturePoints} from '@/services/archive/itemColumns';
import {listItemIdsAround} from '@/services/search/timeline';

import {groupSegment, splitSegments} from './groupVisits';

const INITIAL_RADIUS = 200;
const RADIUS_GROWTH = 4;

/** The item ids of the visit of `itemId`, and of the other whole visits near it. */
export async function listVisitsAround(
  archive: Archive,
  itemId: string,
  radius = INITIAL_RADIUS,
): Promise<string[][]> {
  const newestFirst = await listItemIdsAround(archive, {}, itemId, radius);
  const points = await listCapturePoints(archive, newestFirst);
  const segments = splitSegments(points);

  // A segment at a full side of the window may continue beyond it.
  const newerCount = newestFirst.indexOf(itemId);
  if (newerCount === radius) segments.pop();
  if (newestFirst.length - newerCount > radius) segments.shift();

  const visits = [
    ...segments.flatMap(groupSegment),
    ...points.filter(point => point.isDateEstimated).map(({id}) => [id]),
  ];
  const isCutOff =
    points.some(({id}) => id === itemId) &&
    !visits.some(ids => ids.includes(itemId));
  return isCutOff
    ? listVisitsAround(archive, itemId, radius * RADIUS_GROWTH)
    : visits;
}

/** In capture order. Only `itemId` for an item that is in no visit. */
export async function listVisitItemIds(
  archive: Archive,
  itemId: string,
): Promise<string[]> {
  const visits = await listVisitsAround(archive, itemId);
  return visits.find(ids => ids.includes(itemId)) ?? [itemId];
}
