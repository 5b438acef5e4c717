import {classifyKeywords} from '@/services/intake/import/classifyKeywords';
import {listFilingLabels} from '@/services/records/filing';

const getFiling = metadata =>
  listFilingLabels(classifyKeywords(metadata)).join(' › ');
const listTagValues = metadata =>
  classifyKeywords(metadata).tags.map(tag => tag.value);

test.each([
  [['stair'], 'Element › Circulation › Stair'],
  [['STAIRS', 'staircase'], 'Element › Circulation › Stair'],
  [['curtain-wall'], 'Element › Envelope › Curtain wall'],
  [['cafe'], 'Building › Hospitality'],
  [['town hall', 'atrium'], 'Building › Civic › Atrium'],
  [['kitchen'], 'Building › Kitchen'],
  [['building', 'stair'], 'Element › Circulation › Stair'],
])('%j files as %s', (keywords, expected) => {
  expect(getFiling({keywords})).toBe(expected);
});

test.each([
  [['stair', 'ramp'], 'Element › Circulation'],
  [['stair', 'door'], 'Element'],
  [['stair', 'museum'], ''],
  [['hotel', 'lobby', 'bedroom'], 'Building › Hospitality'],
])('conflicting %j file only as "%s"', (keywords, expected) => {
  expect(getFiling({keywords})).toBe(expected);
});

test('conflicting keywords are kept', () => {
  const keywords = ['stair', 'museum'];
  expect(listTagValues({keywords})).toEqual(keywords);
});

test.each(['landscape', 'Landscapes', 'model', 'web', 'Public'])(
  'the ambiguous word %s stays a keyword and files nothing',
  word => {
    expect(classifyKeywords({keywords: [word]})).toMatchObject({
      type: null,
      tags: [{facet: 'keyword', value: word}],
    });
  },
);

test.each([
  ['Buildings|Landscape', 'Building › Landscape'],
  ['Work | Graphic | Model', 'Graphic › Model'],
  ['Nature|Landscape', ''],
  ['Graphic|Landscape', 'Graphic'],
])('the hierarchy %s files as "%s"', (path, expected) => {
  expect(getFiling({keywordPaths: [path]})).toBe(expected);
});

test('an alias adds its tag and stays a keyword', () => {
  expect(listTagValues({keywords: ['oak']})).toEqual([
    'material.timber',
    'oak',
  ]);
});

test('a label becomes its tag or filing, and no keyword', () => {
  const keywords = ['timber', 'Light', 'stair'];
  expect(listTagValues({keywords})).toEqual([
    'material.timber',
    'concept.light',
  ]);
});

test('unmatched keywords are kept whole', () => {
  const keywords = ['1962', 'a, b', 'x|y', 'constructor'];
  expect(listTagValues({keywords})).toEqual(keywords);
});

test('each level of a hierarchy becomes one keyword', () => {
  const metadata = {keywords: ['porto'], keywordPaths: ['Portugal|Porto']};
  expect(listTagValues(metadata)).toEqual(['porto', 'Portugal']);
});

describe('our own export', () => {
  const metadata = {
    creatorTool: 'Spolia',
    keywords: ['Building', 'Public', 'oak', 'stair'],
    keywordPaths: ['Building|Public', 'Keywords|oak', 'Keywords|stair'],
  };

  test('files by its paths alone', () => {
    expect(getFiling(metadata)).toBe('Building › Public');
  });

  test('gains no tags from aliases', () => {
    expect(listTagValues(metadata)).toEqual(['oak', 'stair']);
  });

  test('keeps a keyword that another tool added', () => {
    const keywords = [...metadata.keywords, 'thesis'];
    expect(listTagValues({...metadata, keywords})).toContain('thesis');
  });
});
