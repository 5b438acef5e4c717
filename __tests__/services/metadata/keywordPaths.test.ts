import fc from 'fast-check';

import {listTerms} from '@/constants/vocabulary';
import {
  formatKeywordPaths,
  parseKeywordPaths,
  UNFILED,
} from '@/services/metadata/keywordPaths';

const arbitraryTermId = (...facets) =>
  fc.constantFrom(...facets.flatMap(listTerms).map(term => term.id));

function toFiling(termId: string | null, room: string | null, typology = null) {
  const segments = termId?.split('.') ?? [];
  const getLevel = depth =>
    segments.length >= depth ? segments.slice(0, depth).join('.') : null;
  return {
    type: getLevel(1),
    category: getLevel(2),
    value: getLevel(3),
    typology: segments[0] === 'building' ? null : typology,
    room,
  };
}

const arbitraryKeyword = fc.oneof(
  fc.string({minLength: 1, unit: 'grapheme'}),
  fc.constantFrom('oak', 'Stair', 'Building|Civic', '|'),
);

const arbitraryTag = fc.oneof(
  arbitraryTermId('material').map(value => ({facet: 'material', value})),
  arbitraryTermId('concept').map(value => ({facet: 'concept', value})),
  arbitraryKeyword.map(value => ({facet: 'keyword', value})),
);

test('parsing inverts formatting for any filing and tags', () => {
  const property = fc.property(
    fc.option(fc.oneof(arbitraryTermId('type'), arbitraryTermId('category'))),
    fc.option(arbitraryTermId('room')),
    fc.array(arbitraryTag),
    fc.option(fc.constant('building.civic')),
    (termId, room, tags, typology) => {
      const item = {...toFiling(termId, room, typology), tags};
      const placeTags = tags.filter(({facet}) => facet === 'keyword').slice(1);
      expect(parseKeywordPaths(formatKeywordPaths(item, placeTags))).toEqual(
        item,
      );
    },
  );
  fc.assert(property, {seed: 5, numRuns: 500});
});

test.each([
  ['building.civic', 'room.atrium', ['Building|Civic|Atrium']],
  ['building', 'room.atrium', ['Building', 'Room|Atrium']],
  ['element.circulation.stair', null, ['Element|Circulation|Stair']],
])('formats %s with room %s as %j', (termId, room, expected) => {
  const item = {...toFiling(termId, room), tags: []};
  expect(formatKeywordPaths(item)).toEqual(expected);
});

test('a place hierarchy that another tool added gives its last label', () => {
  const {tags} = parseKeywordPaths(['Places|Portugal|Porto']);
  expect(tags).toEqual([{facet: 'keyword', value: 'Porto'}]);
});

test('keeps a label from a newer vocabulary as a keyword', () => {
  expect(parseKeywordPaths(['Materials|Mycelium'])).toEqual({
    ...UNFILED,
    tags: [{facet: 'keyword', value: 'Mycelium'}],
  });
});
