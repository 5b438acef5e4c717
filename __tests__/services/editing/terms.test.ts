import {TERMS} from '@/constants/vocabulary';
import {hasTerm, setTerm} from '@/services/editing/termEdits';
import {formatCaption} from '@/services/records/caption';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import {createBlankRecord} from '@/services/records/records';
import {findTerms} from '@/services/search/termSearch';

function applyTerm(fields, termId, isSelected) {
  const item = {...createBlankRecord('item', 'a'), ...fields};
  return normalizeRecord({...item, ...setTerm(item, termId, isSelected)});
}

describe('findTerms', () => {
  test.each([
    ['wood', 'material.timber'],
    ['BETON', 'material.concrete'],
    ['brise soleil', 'element.envelope.shading'],
    [' light ', 'concept.light'],
    ['stairs', 'element.circulation.stair'],
    ['wind', 'element.openings.window'],
  ])('%j leads first to %s', (text, expected) => {
    expect(findTerms(text)[0].id).toBe(expected);
  });

  test.each(['', ' - ', 'imber', '%', '.*'])('%j finds nothing', text => {
    expect(findTerms(text)).toEqual([]);
  });

  test('every label leads first to its own term', () => {
    expect(TERMS.map(term => findTerms(term.label)[0])).toEqual(TERMS);
  });
});

describe('setTerm', () => {
  const civicAtrium = {
    type: 'building',
    category: 'building.civic',
    room: 'room.atrium',
  };

  test('any term can be set in one step, whatever the filing was', () => {
    const unsetTerms = TERMS.filter(
      ({id}) => !hasTerm(applyTerm(civicAtrium, id, true), id),
    );
    expect(unsetTerms).toEqual([]);
  });

  test('a value of another type refiles the item under its ancestors', () => {
    expect(
      applyTerm(civicAtrium, 'element.openings.window', true),
    ).toMatchObject({
      type: 'element',
      category: 'element.openings',
      typology: 'building.civic',
      room: 'room.atrium',
      status: 'filed',
    });
  });

  test('a room keeps the category', () => {
    expect(applyTerm(civicAtrium, 'room.lobby', true)).toMatchObject({
      category: 'building.civic',
      room: 'room.lobby',
    });
  });

  test.each([
    ['building.civic', 'partial'],
    ['building', 'untagged'],
  ])('removing %s makes the item %s', (termId, expected) => {
    expect(applyTerm(civicAtrium, termId, false).status).toBe(expected);
  });
});

test('a caption names the most exact term and the range of years', () => {
  const item = applyTerm(
    {year: 1959, yearEnd: 1973},
    'element.circulation.spiral-stair',
    true,
  );
  expect(formatCaption(item)).toBe('Spiral stair · 1959–73');
});
