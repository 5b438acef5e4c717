/** Turns runs of sample items into visits: one building, shot within the hour. */

import pick from 'lodash/pick';

import {listChildTerms} from '@/constants/vocabulary';
import {applyDraftFiling} from '@/services/editing/draftFiling';
import {createBlankRecord, type Item} from '@/services/records/records';
import {toLocalTimestamp} from '@/utils/dates';

import type {Random} from './random';
import {TOWNS} from './towns';

// The newest items stay single, so that a small sample still spans several days.
const FIRST_VISIT_INDEX = 14;
// Older items stay single and varied, which is the harder case for benchmarks.
const LAST_VISIT_INDEX = 400;
const MAX_SPREAD_DEGREES = 0.0003;

const WORK_TITLES: Record<string, string> = {
  Residential: 'Courtyard Houses',
  Office: 'Insurance Building',
  Public: 'City Library',
  Commercial: 'Market Hall',
  Civic: 'Town Hall',
  Hospitality: 'Grand Hotel',
  Heritage: 'Old Mint',
  Industrial: 'Pumping Station',
  Landscape: 'Water Gardens',
};

const UNFILED_FIELDS = pick(createBlankRecord('item', ''), [
  'type',
  'category',
  'value',
  'typology',
  'room',
  'tags',
  'rating',
  'favourite',
  'title',
  'author',
  'year',
  'projectIds',
]);

function createVisit(
  random: Random,
  [newest, ...older]: Item[],
  isFiled: boolean,
): Item[] {
  if (!newest) return [];
  const town = random.pickOne(TOWNS);
  const typology = random.pickOne(listChildTerms('building'));
  const lat = town.lat + random.nextFloat(-0.02, 0.02);
  const lng = town.lng + random.nextFloat(-0.03, 0.03);
  const getSpread = () =>
    random.nextFloat(-MAX_SPREAD_DEGREES, MAX_SPREAD_DEGREES);
  let timeMs = Date.parse(
    `${newest.capturedAt.slice(0, 10)}T${random.nextInteger(10, 15)}:00:00Z`,
  );

  return [newest, ...older].map(item => {
    timeMs -= random.nextInteger(10, 360) * 1000;
    return {
      ...item,
      ...applyDraftFiling(item, {typology: typology.id}),
      ...pick(newest, 'author', 'year', 'projectIds'),
      title: `${town.name} ${WORK_TITLES[typology.label]}`,
      capturedAt: toLocalTimestamp(timeMs, 120),
      lat: lat + getSpread(),
      lng: lng + getSpread(),
      placeName: `${town.name}, ${town.country}`,
      ...(!isFiled && UNFILED_FIELDS),
    };
  });
}

/** `newestFirst` starts at the archive's newest item. Every fourth visit is unfiled. */
export function addSampleVisits(random: Random, newestFirst: Item[]): Item[] {
  const items = [...newestFirst];
  let index = FIRST_VISIT_INDEX;
  for (let visitCount = 0; index < LAST_VISIT_INDEX; visitCount += 1) {
    const size = random.nextInteger(5, 24);
    const visit = createVisit(
      random,
      items.slice(index, index + size),
      visitCount % 4 !== 0,
    );
    items.splice(index, size, ...visit);
    index += size + random.nextInteger(0, 5);
  }
  return items;
}
