/** Reads real title pages with the dev entry's recogniser, and scores the chips. */

import {readFileSync} from 'node:fs';
import path from 'node:path';

import intersection from 'lodash/intersection';
import union from 'lodash/union';

import {addItem} from '@/services/intake/addItem';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {readItemText} from '@/services/ocr/readItemText';
import {foldText} from '@/utils/foldText';

import {openNodeRecognizer} from '../support/nodeRecognizer';
import {renderPageJpeg, TITLE_PAGE, WALL_LABEL} from '../support/pages';
import {openTestServices} from '../support/testServices';

const {PHOTOS_DIR} = process.env;
const MIN_WORD_OVERLAP = 0.9;

// The aim is 80% for each. These are floors that catch a regression.
const MIN_SHARES = {title: 0.75, author: 0.8, year: 0.8};

let recognizer;
let services;

beforeAll(async () => {
  recognizer = await openNodeRecognizer();
  const {archive, device} = await openTestServices();
  services = {archive, device: {...device, ...recognizer}};
});

afterAll(() => recognizer.close());

async function readPicture(bytes: Buffer) {
  const uri = createTemporaryUri(services.archive);
  await services.archive.files.write(uri, bytes);
  const {id} = await addItem(
    services.archive,
    {uri, extension: 'jpg'},
    {kind: 'photo', source: 'import', capturedAt: '2026-05-14T11:42:00'},
  );
  return readItemText(services, id);
}

function listWords(value: string | number) {
  return foldText(String(value)).replaceAll("'", '').match(/\w+/g);
}

/** Ignores case and punctuation, and one word in ten of a long title. */
function isMatch(chip: string | number, expected: string | number) {
  const wordLists = [listWords(chip), listWords(expected)];
  return (
    intersection(...wordLists).length >=
    MIN_WORD_OVERLAP * union(...wordLists).length
  );
}

test.each([
  [
    {
      title: 'Experiencing Architecture',
      author: 'Steen Eiler Rasmussen',
      year: 1962,
    },
    TITLE_PAGE,
  ],
  [{title: 'Town Hall', author: 'Alvar Aalto', year: 1952}, WALL_LABEL],
])('a generated page gives %j', async (expected, rows) => {
  const {best} = await readPicture(await renderPageJpeg(rows));
  expect(best).toEqual(expected);
});

(PHOTOS_DIR ? describe : describe.skip)('the model-labelled pages', () => {
  const results = [];

  beforeAll(async () => {
    const readPageFile = name =>
      readFileSync(path.join(PHOTOS_DIR, 'pages', name));
    for (const page of JSON.parse(String(readPageFile('manifest.json')))) {
      results.push({page, ...(await readPicture(readPageFile(page.file)))});
    }
  }, 300_000);

  test.each(Object.entries(MIN_SHARES))(
    'the %s is among the chips',
    (field, minShare) => {
      const labelled = results.filter(({page}) => page[field] !== null);
      const missedFiles = labelled
        .filter(
          ({page, options}) =>
            !options[field].some(chip => isMatch(chip, page[field])),
        )
        .map(({page}) => page.file);
      const foundCount = labelled.length - missedFiles.length;
      process.stdout.write(
        `${field}: ${foundCount} of ${labelled.length}; missed [${missedFiles.join(', ')}]\n`,
      );
      expect(foundCount / labelled.length).toBeGreaterThanOrEqual(minShare);
    },
  );

  test('a cover without lettering gives no text', () => {
    const {lines} = results.find(({page}) => page.file.includes('no-text'));
    expect(lines).toEqual([]);
  });
});
