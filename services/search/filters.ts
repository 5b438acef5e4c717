/** The registry of filters. Queries, the Filter sheet and chips come from it. */

import {sql} from 'drizzle-orm';
import capitalize from 'lodash/capitalize';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {COLOURS} from '@/constants/colours';
import {ITEM_TYPES} from '@/constants/vocabulary';
import {itemIndex, projectIndex} from '@/services/database/schema/search';
import {formatCount} from '@/utils/format';

import {
  createFlagFilter,
  createIdFilter,
  createNameFilter,
  createTermFilter,
  describeSwitch,
  type Filter,
} from './filterKinds';
import type {KeyCount} from './groupings';
import {selectTextMatches} from './textMatches';

export const RATINGS = ['1', '2', '3', '4', '5'];

const pickInOrder = (keys: readonly string[]) => (groups: KeyCount[]) =>
  keys.flatMap(key => groups.filter(group => group.key === key));

const formatStars = (rating: string) => formatCount(Number(rating), 'star');

function formatDecade(decade: string): string {
  const first = Number(decade);
  return first < 0 ? `${-first}–${-first - 9} BC` : `${first}s`;
}

const PROJECT_FILTER = createIdFilter('projectIds');

const REGISTRY = {
  text: {
    label: 'Search',
    combine: 'all',
    buildCondition(text) {
      const matches = selectTextMatches(text);
      return matches ? sql`${itemIndex}.searchId IN (${matches})` : sql`TRUE`;
    },
    formatValue: text => text,
  },
  type: {
    ...createTermFilter('type'),
    label: 'Type',
    listChoices: pickInOrder(ITEM_TYPES),
  },
  material: {
    ...createTermFilter('materials'),
    ...describeSwitch('materials'),
    combine: 'all',
  },
  colour: {
    ...createIdFilter('colours'),
    label: 'Colour',
    listChoices: pickInOrder(Object.keys(COLOURS)),
    formatValue: colour => capitalize(colour),
  },
  rating: {
    label: 'Minimum rating',
    switchId: 'rating',
    combine: 'one',
    buildCondition: rating => sql`${itemIndex.rating} >= ${rating}`,
    grouping: 'rating',
    listChoices: groups =>
      RATINGS.map(key => ({
        key,
        itemCount: sumBy(groups, group =>
          group.key >= key ? group.itemCount : 0,
        ),
      })),
    formatValue: rating =>
      formatStars(rating) + (rating === RATINGS.at(-1) ? '' : ' and up'),
    formatNegated: (_, rating) => `Under ${formatStars(rating)}`,
  },
  favourite: {
    ...createFlagFilter('favourite', 'Favourites'),
    switchId: 'favourite',
    formatNegated: () => 'Not favourites',
  },
  project: {
    ...PROJECT_FILTER,
    ...describeSwitch('project'),
    buildCondition: id => sql`${PROJECT_FILTER.buildCondition(id)} AND (
      SELECT searchText NOTNULL FROM ${projectIndex} WHERE projectId = ${id})`,
    formatValue: (id, {projects}) =>
      projects.find(project => project.id === id)?.name,
    formatNegated: name => `Not in ${name}`,
  },
  category: {...createTermFilter('filing'), label: 'Category'},
  typology: {...createTermFilter('typology'), ...describeSwitch('typology')},
  concept: {
    ...createTermFilter('concepts'),
    ...describeSwitch('concepts'),
    combine: 'all',
  },
  author: {
    ...createNameFilter('author', 'authorKey'),
    ...describeSwitch('author'),
  },
  decade: {
    ...createIdFilter('decades'),
    ...describeSwitch('year'),
    listChoices: groups => sortBy(groups, ({key}) => -Number(key)),
    formatValue: formatDecade,
  },
  room: {...createTermFilter('room'), ...describeSwitch('room')},
  keyword: {
    ...createNameFilter('keywords', 'keywordKeys'),
    ...describeSwitch('keywords'),
    combine: 'all',
  },
  title: {
    ...createNameFilter('title', 'titleKey'),
    label: 'Work',
    switchId: 'title',
  },
  place: {
    ...createNameFilter('placeName', 'placeKey'),
    ...describeSwitch('place'),
  },
  kind: {
    ...createIdFilter('kind'),
    label: 'Photo or video',
    formatValue: kind => `${capitalize(kind)}s`,
    formatNegated: (_, kind) => `Not ${kind}s`,
  },
  board: {
    ...createFlagFilter('isOnBoard', 'On a Board'),
    label: 'Boards',
    formatNegated: () => 'Not on a Board',
  },
  missing: {
    ...createIdFilter('missing'),
    label: 'Missing details',
    listChoices: pickInOrder(['author', 'title', 'place']),
    formatValue: (field, {enabledFields}) =>
      enabledFields.includes(field) ? `Has no ${field}` : undefined,
    formatNegated: (_, field) => `Has ${field}`,
  },
} satisfies Record<string, Filter>;

export type FilterId = keyof typeof REGISTRY;

export const FILTERS: Record<FilterId, Filter> = REGISTRY;
export const FILTER_IDS = Object.keys(REGISTRY) as FilterId[];

/** Their choices show as soon as the Filter sheet opens. */
export const PINNED_FILTER_IDS: FilterId[] = [
  'type',
  'material',
  'colour',
  'rating',
  'favourite',
];

/** Undefined for a filter of a newer release. */
export function findFilter(id: string): Filter | undefined {
  return Object.hasOwn(FILTERS, id) ? FILTERS[id as FilterId] : undefined;
}
