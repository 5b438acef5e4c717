import fc from 'fast-check';

import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {OPTIONAL_FIELDS} from '@/constants/fields';
import {updateItems} from '@/services/archive/items';
import {createProject} from '@/services/archive/projects';
import {loadGridResults} from '@/services/browse/gridItems';
import {listItemIds} from '@/services/search/timeline';

import {setDisabledFields} from '../browse/support';

describe('matching a title', () => {
  let archive;
  let itemId;

  beforeAll(async () => {
    ({archive} = await openTestServices());
    ({id: itemId} = await addTestItem(archive));
  });

  async function isMatch(text, title) {
    await updateItems(archive, [itemId], {title});
    return (await listItemIds(archive, {text})).length === 1;
  }

  test.each([
    ['jorn', 'Jørn Utzon'],
    ['JØRN', 'jorn'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['isik', 'Işık'],
    ['istanbul', 'İstanbul'],
    ['cafe\u0301', 'Café'],
    ['忠雄', '安藤忠雄'],
    ['art', 'Modern art'],
    ['stutt', 'Stuttgart'],
    ['soleil', 'brise-soleil'],
    ['brise-sol', 'brise-soleil'],
    ['Aalto, Alvar', 'Alvar Aalto'],
    ["d'orsay", 'Musée d’Orsay'],
    ['50%', '50% glazed'],
    ['a_b', 'a_b'],
    ['"new"', 'The “new” wing'],
    ['[draft]*?', '[draft]*?'],
  ])('%s finds %s', async (text, title) => {
    expect(await isMatch(text, title)).toBe(true);
  });

  test.each([
    ['art', 'Stuttgart'],
    ['ガラス', 'カラス'],
    ['安忠', '安藤忠雄'],
    ['%', 'Opera'],
    ['o_era', 'Opera'],
    ['o*', 'o pera'],
    ["' OR 1=1 --", 'Opera'],
    ['opera house', 'Opera'],
    ['t', 'Opera'],
    ['opera OR tower', 'Opera'],
    ['opera NOT tower', 'Opera'],
    ['title:opera', 'Opera'],
    ['constructor', 'Opera'],
  ])('%s does not find %s', async (text, title) => {
    expect(await isMatch(text, title)).toBe(false);
  });

  test('any title finds itself', async () => {
    const titles = fc.oneof(fc.string(), fc.string({unit: 'grapheme'}));
    await fc.assert(
      // A leading minus excludes.
      fc.asyncProperty(titles, title =>
        isMatch(title.replace(/[-–—−]/g, '_'), title),
      ),
      {seed: 1, numRuns: 60},
    );
  });

  test('no typed text is FTS5 syntax', async () => {
    const fragments = fc.constantFrom(
      ...'"*^:+-(){}[],\'\\_ \0“＂',
      ' OR ',
      ' NOT ',
      'NEAR(',
      'title',
      '_building',
    );
    const texts = fc
      .array(fragments, {maxLength: 12})
      .map(parts => `zzz ${parts.join('')} opera`);
    await fc.assert(
      fc.asyncProperty(texts, async text => !(await isMatch(text, 'Opera'))),
      {seed: 1, numRuns: 200},
    );
  });

  test('the longest search of years runs', async () => {
    expect(await isMatch('1962 '.repeat(39) + 'oak', 'Oak 1962')).toBe(true);
  });

  test('the longest search of one-character words runs', async () => {
    const words = Array.from({length: 100}, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    );
    expect(await isMatch(words.join(' '), words.join(''))).toBe(true);
  });
});

describe('matching across fields', () => {
  const WORDS_BY_FIELD = {
    room: 'atrium',
    materials: 'timber',
    concepts: 'light',
    keywords: 'precedent',
    title: 'council',
    author: 'aalto',
    year: '1952',
    project: 'thesis',
    place: 'saynatsalo',
    note: 'revisit',
    credit: 'binet',
    source: 'domus',
  };
  const FIXED_WORDS = ['building', 'civic', 'plaque'];
  const ALL_WORDS = [...FIXED_WORDS, ...Object.values(WORDS_BY_FIELD)];

  let archive;
  const countMatches = async text =>
    (await listItemIds(archive, {text})).length;

  beforeAll(async () => {
    ({archive} = await openTestServices());
    await addTestItem(archive, {
      type: 'building',
      category: 'building.civic',
      room: 'room.atrium',
      tags: [
        {facet: 'material', value: 'material.timber'},
        {facet: 'concept', value: 'concept.light'},
        {facet: 'keyword', value: 'precedent'},
      ],
      title: 'Council chamber',
      author: 'Alvar Aalto',
      year: 1952,
      projectIds: [await createProject(archive, 'Thesis')],
      placeName: 'Säynätsalo',
      note: 'Revisit',
      credit: 'Hélène Binet',
      sourceText: 'Domus',
      recognisedText: 'Plaque',
    });
  });

  beforeEach(() => setDisabledFields(archive, []));

  test('words from every field combine with AND', async () => {
    expect(await countMatches(ALL_WORDS.join(' '))).toBe(1);
  });

  test('a filter narrows a search', async () => {
    expect(
      await listItemIds(archive, {text: 'thesis', type: 'graphic'}),
    ).toEqual([]);
  });

  test.each(Object.entries(WORDS_BY_FIELD))(
    'switching off %s removes only "%s"',
    async (field, word) => {
      await setDisabledFields(archive, [field]);
      const otherWords = ALL_WORDS.filter(other => other !== word);
      expect(await countMatches(word)).toBe(0);
      expect(await countMatches(otherWords.join(' '))).toBe(1);
    },
  );

  test('a grid cell has no disabled field', async () => {
    await setDisabledFields(archive, OPTIONAL_FIELDS);
    expect((await loadGridResults(archive, {})).leadingItems).toMatchObject([
      {
        category: 'building.civic',
        title: null,
        author: null,
        year: null,
        placeName: null,
      },
    ]);
  });
});
