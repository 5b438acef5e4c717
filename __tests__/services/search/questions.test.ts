import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {createProject} from '@/services/archive/projects';
import {describeSearch} from '@/services/search/describeSearch';
import {suggestSearch} from '@/services/search/suggestSearch';
import {listItemIds} from '@/services/search/timeline';

import {setColours} from '../browse/support';
import {ITEMS, QUESTIONS} from './questions';

let archive;

beforeAll(async () => {
  ({archive} = await openTestServices());
  for (const [id, {project, colours = [], ...fields}] of Object.entries(
    ITEMS,
  )) {
    await addTestItem(archive, {
      id,
      capturedAt: '2024-08-01T12:00:00',
      projectIds: project ? [await createProject(archive, project)] : [],
      ...fields,
    });
    await setColours(archive, [id], colours);
  }
});

test.each(QUESTIONS)('%s finds [%s]', async (text, expectedIds) => {
  const ids = await listItemIds(archive, {text});
  expect(ids.sort().join(' ')).toBe(expectedIds);
});

test.each([
  ['house wood stairs', 'Residential · Timber · Stair'],
  ['Aalto in the 1950s -bricks', 'Aalto · 1950–1959 · not Brick'],
  ['"villa mairea" may 2026', '“villa mairea” · May 2026'],
  ['larch', 'larch'],
  ['oak stairs', 'No match for “oak”, showing Timber · Stair'],
  ['oak roof', 'oak · Roof'],
])('%s is read as %s', async (text, expectedReading) => {
  expect(await describeSearch(archive.db, text)).toBe(expectedReading);
});

describe('Did you mean', () => {
  test.each([
    ['kiazma', 'Kiasma'],
    ['chiasma', 'Kiasma'],
    ['saynatsallo', 'Säynätsalo'],
    ['tmiber stairs', 'Timber stairs'],
    ['housng -concrete', 'housing -concrete'],
    ['"alvar alto"', '"alvar Aalto"'],
    ['harbor', 'Harbour'],
    ['kiazma timber', null],
    ['olso', 'oslo'],
    ['glas', null],
    ['zzzzzz', null],
  ])('%s gives %s', async (text, expectedText) => {
    expect(await suggestSearch(archive, text, {})).toBe(expectedText);
  });

  test('offers the broader term where a filter hides the exact matches', async () => {
    expect(await suggestSearch(archive, 'larch', {type: 'building'})).toBe(
      'Timber',
    );
  });
});
