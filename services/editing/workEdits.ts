import sortBy from 'lodash/sortBy';

import type {GeoPoint} from '@/services/capabilities/places';
import {getDistanceMeters} from '@/services/intake/capture/runs';
import {getPosition} from '@/services/places/positionEdits';
import {getTypology} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {toWordSearchText} from '@/services/search/termSearch';
import type {Work} from '@/services/search/works';

const MAX_MATCH_COUNT = 3;

/** The works with a word that starts with `text`, nearest to `position` first. */
export function findWorks(
  works: Work[],
  text: string,
  position: GeoPoint | null,
) {
  const query = toWordSearchText(text);
  if (query === '') return [];
  const matches = works
    .filter(work => work.searchText.includes(query))
    .map(work => {
      const site = getPosition(work);
      return {
        work,
        distanceMeters: position && site && getDistanceMeters(position, site),
      };
    });
  return sortBy(matches, match => match.distanceMeters ?? Infinity).slice(
    0,
    MAX_MATCH_COUNT,
  );
}

/** The fields that name `item` after `work`. Its own author, year and typology stay. */
export function applyWork(item: Item, work: Work): Partial<Item> {
  const {year, yearEnd} = item.year === null ? work : item;
  return {
    title: work.title,
    author: item.author ?? work.author,
    year,
    yearEnd: yearEnd === year ? null : yearEnd,
    typology: getTypology(item) ?? work.typology,
  };
}
