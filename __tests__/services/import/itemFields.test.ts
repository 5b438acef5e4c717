import {toItemFields} from '@/services/intake/import/itemFields';

const readPaths = (...keywordPaths) => toItemFields({keywordPaths}, 'import');

test.each([
  'Architects|Alvar Aalto',
  'Architects|Finland|Alvar Aalto',
  'People|Architects|Modernist|Alvar Aalto',
  'Architekten|A|Alvar Aalto|Villa Mairea',
])('the hierarchy %s names an author and no place', keywordPath => {
  expect(readPaths(keywordPath)).toMatchObject({
    author: 'Alvar Aalto',
    importedPlaces: null,
  });
});

test('an author and its heading become no keywords', () => {
  expect(readPaths('Architects|Alvar Aalto').tags).toEqual([]);
});

test.each(['Travel|brutalism', 'Styles|Japan|Metabolism'])(
  'the hierarchy %s names no place',
  keywordPath => {
    expect(readPaths(keywordPath).importedPlaces).toBeNull();
  },
);

test('a country under Travel starts a place hierarchy', () => {
  expect(readPaths('Travel|Portugal|Porto').importedPlaces.names).toEqual([
    'Portugal',
    'Porto',
  ]);
});

test('a comma separates keywords when one is in the vocabulary', () => {
  const {tags} = toItemFields(
    {keywords: ['brick, Sagnes', 'Aalto, Alvar']},
    'import',
  );
  expect(tags.map(tag => tag.value)).toEqual([
    'material.brick',
    'Sagnes',
    'Aalto, Alvar',
  ]);
});

test('a title over the editor’s limit is cut, and kept whole in the note', () => {
  const title = '𠮷'.repeat(300);
  expect(toItemFields({title}, 'import')).toMatchObject({
    title: `${'𠮷'.repeat(199)}…`,
    note: title,
  });
});
