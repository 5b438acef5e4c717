import {getTypology} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import type {Work} from '@/services/search/works';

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
