/** A small archive, and questions with their exact answers. */

const createTags = (facet, ...names) =>
  names.map(name => ({
    facet,
    value: facet === 'keyword' ? name : `${facet}.${name}`,
  }));
const createMaterials = (...names) => createTags('material', ...names);

function fileUnder(termId) {
  const [type, category, value] = termId.split('.');
  return {type, category: `${type}.${category}`, value: value ? termId : null};
}

/** By id. `project` is a name, and `colours` is the picture's analysis. */
export const ITEMS = {
  mairea: {
    ...fileUnder('element.circulation.stair'),
    typology: 'building.residential',
    tags: createMaterials('timber'),
    title: 'Villa Mairea',
    author: 'Alvar Aalto',
    year: 1939,
    placeName: 'Noormarkku, Finland',
    project: 'Thesis',
  },
  spiral: {
    ...fileUnder('element.circulation.spiral-stair'),
    typology: 'building.public',
    tags: createMaterials('plywood'),
  },
  steps: {
    ...fileUnder('element.circulation.stair'),
    tags: createMaterials('marble'),
    author: 'Carlo Scarpa',
    year: 1958,
    colours: ['white'],
  },
  townHall: {
    ...fileUnder('building.civic'),
    room: 'room.courtyard',
    tags: createMaterials('brick', 'timber'),
    title: 'Säynätsalo Town Hall',
    author: 'Alvar Aalto',
    year: 1952,
    colours: ['red', 'green'],
  },
  sydney: {
    ...fileUnder('building.public'),
    tags: createMaterials('concrete', 'ceramic'),
    title: 'Sydney Opera',
    author: 'Jørn Utzon',
    year: 1959,
    yearEnd: 1973,
    project: 'Harbour baths',
  },
  kiasma: {
    ...fileUnder('building.public'),
    tags: [...createMaterials('zinc'), ...createTags('concept', 'light')],
    title: 'Kiasma',
    author: 'Steven Holl',
    year: 1998,
    capturedAt: '2026-05-02T10:00:00',
  },
  school: {
    ...fileUnder('building.public'),
    tags: createMaterials('steel', 'brick'),
    title: 'Hunstanton School',
    year: 1954,
    credit: 'Nigel Henderson',
  },
  unite: {
    ...fileUnder('element.envelope.balcony'),
    typology: 'building.residential',
    tags: createMaterials('concrete'),
    author: 'Le Corbusier',
    year: 1952,
  },
  louvres: {
    ...fileUnder('element.envelope.shading'),
    tags: createMaterials('aluminium'),
    sourceText: 'Detail 4/2011, p. 380',
  },
  sedum: {
    ...fileUnder('element.roof.green'),
    capturedAt: '2026-05-30T18:00:00',
  },
  gable: {
    ...fileUnder('element.roof.pitched'),
    tags: createMaterials('slate'),
    colours: ['green', 'grey'],
  },
  plan: {
    ...fileUnder('graphic.plan'),
    year: 1884,
    note: 'A villa near Mairea, with two balconies',
  },
  hedge: {
    ...fileUnder('element.site.planting'),
    tags: createTags('keyword', 'low sun', 'site visit'),
  },
  bench: {
    ...fileUnder('element.furniture.bench'),
    tags: createMaterials('mass-timber', 'corten'),
    note: 'Larch, oiled',
    author: 'Aino Aalto',
  },
  download: {
    importedName: 'oslo-opera-house.jpg',
    importedFolder: 'Trips/Norway 2019',
  },
  ando: {
    ...fileUnder('building.residential'),
    title: '住吉の長屋',
    author: '安藤忠雄',
    year: 1976,
  },
};

const TIMBER = 'bench mairea spiral townHall';
const STAIRS = 'mairea spiral steps';

/** The text, and the ids of its results. */
export const QUESTIONS = [
  // Singular and plural.
  ['stair', STAIRS],
  ['stairs', STAIRS],
  ['balcony', 'plan unite'],
  ['balconies', 'plan unite'],
  ['plans', 'plan'],
  ['roofs', 'gable sedum'],
  ['bricks', 'school townHall'],
  ['courtyards', 'townHall'],
  // Synonyms.
  ['wood', TIMBER],
  ['wooden staircases', 'mairea spiral'],
  ['housing', 'ando mairea unite'],
  ['houses', 'ando download mairea unite'],
  ['aluminum', 'louvres'],
  ['brise-soleil', 'louvres'],
  ['brise soleil', 'louvres'],
  ['daylight', 'kiasma'],
  ['floor plans', 'plan'],
  ['helical stairs', 'spiral'],
  // The terms under a term.
  ['timber', TIMBER],
  ['plywood', 'spiral'],
  ['mass timber', 'bench'],
  ['stone', 'gable steps'],
  ['metal', 'bench kiasma louvres school'],
  ['spiral stair', 'spiral'],
  // Narrower words, with and without results of their own.
  ['larch', 'bench'],
  ['oak', TIMBER],
  ['larch stairs', 'mairea spiral'],
  ['school', 'school'],
  ['church', 'kiasma school spiral sydney'],
  ['town hall', 'townHall'],
  // Years and months.
  ['1990s', 'kiasma'],
  ['1960s', 'sydney'],
  ['1970’s', 'ando sydney'],
  ['brick 50s', 'school townHall'],
  ['1950-1955', 'school townHall unite'],
  ['1974–98', 'ando kiasma'],
  ['1930 to 1940', 'mairea'],
  ['1930 - 1940', 'mairea'],
  ['1962', 'sydney'],
  ['19th century', 'plan'],
  ['1800s', 'plan'],
  ['may 2026', 'kiasma sedum'],
  ['May 2026 zinc', 'kiasma'],
  // Colours.
  ['green', 'gable sedum townHall'],
  ['red brick', 'townHall'],
  ['gray', 'gable'],
  ['green roof', 'sedum'],
  // Several words.
  ['timber stairs', 'mairea spiral'],
  ['timber stairs in housing', 'mairea'],
  ['house wood stairs', 'mairea'],
  ['stairs by aalto', 'mairea'],
  ['brick and timber', 'townHall'],
  ['housing from the 1950s', 'unite'],
  ['aalto,timber', 'bench mairea townHall'],
  ['Aalto, Alvar', 'mairea townHall'],
  ["scarpa's stairs?", 'steps'],
  // Phrases and exclusion.
  ['"alvar aalto"', 'mairea townHall'],
  ['“villa mairea”', 'mairea'],
  ['villa mairea', 'mairea plan'],
  ['"alvar aa', 'mairea townHall'],
  ['timber -brick', 'bench mairea spiral'],
  ['stairs -wood', 'steps'],
  ['aalto -"alvar aalto"', 'bench'],
  ['concrete -1960s', 'unite'],
  ['-element -building', 'download plan'],
  // Other fields, word beginnings, accents and scripts.
  ['oslo', 'download'],
  ['oslo-opera-house.jpg', 'download'],
  ['norway', 'download'],
  ['henderson', 'school'],
  ['380', 'louvres'],
  ['harbour bath', 'sydney'],
  ['the', 'mairea'],
  ['"low sun"', 'hedge'],
  ['kias', 'kiasma'],
  ['SAYNATSALO', 'townHall'],
  ['jorn', 'sydney'],
  ['忠雄', 'ando'],
  // Nothing.
  ['glass', ''],
  ['copper', ''],
  ['concrete stairs', ''],
  ['"aalto alvar"', ''],
  ['"kias"', ''],
  ['"sun site"', ''],
  ['1980s', ''],
  ['june 2026', ''],
  ['blue', ''],
  ['asma', ''],
  ['oak roof', ''],
  ['timber -timber', ''],
  ['timber OR concrete', ''],
];
