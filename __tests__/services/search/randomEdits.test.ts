import fc from 'fast-check';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';

import {OPTIONAL_FIELDS} from '@/constants/fields';
import {listProjects} from '@/services/archive/projects';
import {loadGridResults} from '@/services/browse/gridItems';
import {listProjectSummaries} from '@/services/browse/projectSummaries';
import {loadReferenceTree} from '@/services/browse/referenceTree';
import {addChoice, formatChoice} from '@/services/search/clauses';
import {
  countChoices,
  countNegatedChoices,
  countValues,
} from '@/services/search/filterChoices';
import {FILTER_IDS, FILTERS} from '@/services/search/filters';
import {listClauses} from '@/services/search/itemQuery';
import {rebuildIndex} from '@/services/search/rebuildIndex';
import {countItemsBySection, listItemIds} from '@/services/search/timeline';

import {ALL_NODE_IDS} from '../browse/support';
import {openEditedArchive} from './randomEdits';
import {loadReferenceModel, SEARCH_WORDS} from './referenceModel';

async function generateQueries({db}, seed) {
  const choicesByFilter = groupBy(
    await countValues(db, {}, FILTER_IDS),
    'filter',
  );
  const choices = fc
    .tuple(
      fc.oneof(
        ...Object.values(choicesByFilter).map(group =>
          fc.constantFrom(...group),
        ),
      ),
      fc.boolean(),
    )
    .map(([choice, isNegated]) => ({...choice, isNegated}));
  const words = fc.constantFrom(
    ...SEARCH_WORDS.flatMap(word => [word, `-${word}`]),
  );
  const queries = fc.record({
    text: fc.array(words, {maxLength: 2}).map(list => list.join(' ')),
    clauses: fc
      .array(choices, {maxLength: 3})
      .map(list => list.reduce(addChoice, [])),
  });
  return [{clauses: []}, ...fc.sample(queries, {seed, numRuns: 30})];
}

function readScreens(archive, query) {
  return Promise.all([
    loadGridResults(archive, query, true),
    loadReferenceTree(archive, query, ALL_NODE_IDS),
    listProjectSummaries(archive, query),
    countValues(archive.db, query, FILTER_IDS),
  ]);
}

async function listOfferedChoices({db}, count, query) {
  const context = {
    enabledFields: OPTIONAL_FIELDS,
    projects: await listProjects(db),
  };
  const choices = await count(db, query, {}, FILTER_IDS);
  return choices.filter(choice => formatChoice(choice, context));
}

const toClause = ({filter, value, isNegated}) => ({
  filter,
  values: [value],
  isNegated,
});

describe.each([1, 2, 3, 4])('after random edits with seed %i', seed => {
  let archive;
  let queries;
  let findItems;

  beforeAll(async () => {
    archive = await openEditedArchive(seed);
    queries = await generateQueries(archive, seed);
    findItems = await loadReferenceModel(archive);
  });

  test('results equal a scan of the records', async () => {
    for (const query of queries) {
      const expectedIds = findItems(listClauses(query)).map(item => item.id);
      expect([query, new Set(await listItemIds(archive, query))]).toEqual([
        query,
        new Set(expectedIds),
      ]);
    }
  });

  test('month counts equal a scan of the records', async () => {
    for (const query of queries) {
      const months = await countItemsBySection(archive, query);
      expect(
        Object.fromEntries(months.map(row => [row.section, row.itemCount])),
      ).toEqual(
        countBy(findItems(listClauses(query)), item =>
          item.capturedAt.slice(0, 7),
        ),
      );
    }
  });

  test('each choice counts its results, without its chosen alternatives', async () => {
    for (const query of queries) {
      const choices = await listOfferedChoices(archive, countChoices, query);
      const expectedChoices = choices.map(choice => {
        const otherClauses = listClauses(query).filter(
          ({filter, isNegated}) =>
            filter !== choice.filter ||
            isNegated ||
            FILTERS[filter].combine === 'all',
        );
        return {
          ...choice,
          itemCount: findItems([...otherClauses, toClause(choice)]).length,
        };
      });
      expect(choices).toEqual(expectedChoices);
    }
  });

  test('each negated choice counts the results that it would leave', async () => {
    for (const query of queries) {
      const choices = await listOfferedChoices(
        archive,
        countNegatedChoices,
        query,
      );
      expect(choices.map(choice => choice.itemCount)).toEqual(
        choices.map(
          choice => findItems([...listClauses(query), toClause(choice)]).length,
        ),
      );
    }
  });

  test('the index answers as a rebuilt one does', async () => {
    const readAll = () =>
      Promise.all(queries.map(query => readScreens(archive, query)));
    const screens = await readAll();
    await rebuildIndex(archive);
    expect(screens).toEqual(await readAll());
  });
});
