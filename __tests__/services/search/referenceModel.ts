/** Search and filters computed from the records alone, with no index. */

import {getTermLabel} from '@/constants/vocabulary';
import {listProjects} from '@/services/archive/projects';
import {findRecords} from '@/services/database/recordRows';
import {pictureAnalyses} from '@/services/database/schema/analysis';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {getTagLabel} from '@/services/records/filing';
import {isActiveRecord} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {foldText} from '@/utils/foldText';

const splitWords = text => foldText(text).match(/[a-z0-9]+/g) ?? [];
const isSameName = (name, value) => foldText(name ?? '') === foldText(value);
const hasTag = (item, value) =>
  item.tags.some(tag => isSameName(tag.value, value));
const overlapsYears = ({year, yearEnd}, first, last) =>
  year !== null && year <= last && (yearEnd ?? year) >= first;

/** What a few words match besides word beginnings. */
const MEANINGS = {
  wood: item =>
    ['timber', 'plywood', 'mass-timber'].some(name =>
      hasTag(item, `material.${name}`),
    ),
  housing: item =>
    [item.category, item.typology].includes('building.residential'),
  '1960s': item => overlapsYears(item, 1960, 1969),
  red: item => item.colours.includes('red'),
};

export const SEARCH_WORDS = [
  ...Object.keys(MEANINGS),
  'b',
  'har',
  'jorn',
  '19',
  'element',
  'st',
  'renamed',
];

function matchesText({visibleItem, words}, text) {
  const matchesWord = word =>
    words.some(other => other.startsWith(word)) ||
    MEANINGS[word]?.(visibleItem) === true;
  return text
    .split(' ')
    .every(word =>
      word.startsWith('-') ? !matchesWord(word.slice(1)) : matchesWord(word),
    );
}

const PREDICATES = {
  text: matchesText,
  type: (item, value) => item.type === value,
  material: hasTag,
  colour: (item, value) => item.colours.includes(value),
  rating: (item, value) => item.rating >= Number(value),
  favourite: item => item.favourite,
  project: (item, value) => item.projects.some(({id}) => id === value),
  category: (item, value) => [item.category, item.value].includes(value),
  typology: (item, value) => [item.category, item.typology].includes(value),
  concept: hasTag,
  author: (item, value) => isSameName(item.author, value),
  decade: (item, value) =>
    overlapsYears(item, Number(value), Number(value) + 9),
  room: (item, value) => item.room === value,
  keyword: hasTag,
  title: (item, value) => isSameName(item.title, value),
  place: (item, value) => isSameName(item.placeName, value),
  kind: (item, value) => item.kind === value,
  board: item => item.isOnBoard,
  missing: (item, value) =>
    value === 'place' ? !item.placeName && item.lat === null : !item[value],
};

function matchesClause(item, {filter, values, isNegated}) {
  const hasValue = value => PREDICATES[filter](item, value);
  if (isNegated) return !values.some(hasValue);
  return PREDICATES[filter] === hasTag
    ? values.every(hasValue)
    : values.some(hasValue);
}

function listWords(item) {
  const termIds = [
    item.type,
    item.category,
    item.value,
    item.typology,
    item.room,
  ];
  const texts = [
    ...termIds.filter(Boolean).map(getTermLabel),
    ...item.tags.map(getTagLabel),
    ...item.projects
      .filter(({id}) => item.projectIds.includes(id))
      .map(({name}) => name),
    ...['title', 'author', 'year', 'yearEnd', 'placeName', 'note'].map(
      name => item[name],
    ),
  ];
  return splitWords(texts.join(' '));
}

/** Returns a function from a list of clauses to the matching items. */
export async function loadReferenceModel({db}) {
  const enabledFields = await listEnabledFields(db);
  const projects = await listProjects(db);
  const analyses = await db.select().from(pictureAnalyses);
  const boards = (await findRecords(db, 'board')).filter(isActiveRecord);
  const records = (await findRecords(db, 'item')).filter(isActiveRecord);

  const items = records.map(record => {
    const item = {
      ...record,
      projects: projects.filter(({id}) => record.projectIds.includes(id)),
      colours: analyses.find(({itemId}) => itemId === record.id)?.colours ?? [],
      isOnBoard: boards.some(({itemIds}) => itemIds.includes(record.id)),
    };
    const visibleItem = hideDisabledFields(item, enabledFields);
    return {...item, visibleItem, words: listWords(visibleItem)};
  });
  return clauses =>
    items.filter(item => clauses.every(clause => matchesClause(item, clause)));
}
