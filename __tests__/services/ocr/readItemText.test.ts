import {createTestPhoto} from '@/__tests__/support/nodeImages';
import {layOutPage, WALL_LABEL, type PageRow} from '@/__tests__/support/pages';
import {
  openTestServices,
  type TestServices,
} from '@/__tests__/support/testServices';
import {getItem, trashItems, updateItems} from '@/services/archive/items';
import {addItem} from '@/services/intake/addItem';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import {getLabelFields} from '@/services/ocr/labels';
import {readItemText} from '@/services/ocr/readItemText';
import {selectEmptyFields} from '@/services/ocr/suggestions';
import {listItemIds} from '@/services/search/timeline';

let services: TestServices;
const recognizeText = jest.fn();

beforeEach(async () => {
  services = await openTestServices();
});

async function addPhoto() {
  const {uri} = await createTestPhoto(services.device.files.cacheUri);
  return addItem(
    services.archive,
    {uri, extension: 'jpg'},
    {kind: 'photo', source: 'camera', capturedAt: '2026-05-14T11:42:00'},
  );
}

function readText(itemId: string, rows: PageRow[]) {
  recognizeText.mockResolvedValue(layOutPage(rows));
  return readItemText(
    {...services, device: {...services.device, recognizeText}},
    itemId,
  );
}

async function addLabelledPhoto() {
  const [subject, label] = [await addPhoto(), await addPhoto()];
  await updateItems(services.archive, [label.id], getLabelFields(subject.id));
  await readText(label.id, WALL_LABEL);
  return {subject, label};
}

const searchIds = (text: string) => listItemIds(services.archive, {text});

test('reading stores the text and fills no field', async () => {
  const {id} = await addPhoto();
  await readText(id, WALL_LABEL);
  expect(await getItem(services.archive, id)).toMatchObject({
    recognisedText: expect.stringContaining('Town Hall, 1952'),
    title: null,
    author: null,
    year: null,
  });
});

test('a label is filed as Graphic › Label for its subject', async () => {
  const {subject, label} = await addLabelledPhoto();
  expect(await getItem(services.archive, label.id)).toMatchObject({
    category: 'graphic.label',
    status: 'filed',
    labelForId: subject.id,
  });
});

test('a word on a label finds the label and its subject', async () => {
  const {subject, label} = await addLabelledPhoto();
  await addPhoto();
  expect(new Set(await searchIds('copper'))).toEqual(
    new Set([subject.id, label.id]),
  );
});

test("reading a subject keeps its label's text", async () => {
  const {subject} = await addLabelledPhoto();
  await readText(subject.id, [['Entrance', 40]]);
  expect(await searchIds('entrance copper')).toEqual([subject.id]);
});

test.each([{labelForId: null}, {type: 'building'}, {category: 'graphic.book'}])(
  "after %j, a label's text no longer finds its subject",
  async patch => {
    const {label} = await addLabelledPhoto();
    await updateItems(services.archive, [label.id], patch);
    expect(await searchIds('copper')).toEqual([label.id]);
  },
);

test("a deleted label's text finds nothing until it is restored", async () => {
  const {label} = await addLabelledPhoto();
  await trashItems(services.archive, [label.id]);
  expect(await searchIds('copper')).toEqual([]);
  await updateItems(services.archive, [label.id], {deletedAt: null});
  expect(await searchIds('copper')).toHaveLength(2);
});

test("unlinking keeps the subject's own text and its other label's", async () => {
  const {subject, label} = await addLabelledPhoto();
  const other = await addPhoto();
  await readText(subject.id, [['Entrance', 40]]);
  await readText(other.id, [['Town Hall, 1952', 40]]);
  await updateItems(services.archive, [other.id], getLabelFields(subject.id));
  await updateItems(services.archive, [label.id], {labelForId: null});
  expect(await getItem(services.archive, subject.id)).toMatchObject({
    recognisedText: 'Entrance\nTown Hall, 1952',
  });
});

test('attaching a label to another photo moves its text there', async () => {
  const {label} = await addLabelledPhoto();
  const other = await addPhoto();
  await updateItems(services.archive, [label.id], getLabelFields(other.id));
  expect(new Set(await searchIds('copper'))).toEqual(
    new Set([other.id, label.id]),
  );
});

test('finding no text keeps the text stored earlier', async () => {
  const {id} = await addPhoto();
  await readText(id, WALL_LABEL);
  await readText(id, []);
  expect(await searchIds('copper')).toEqual([id]);
});

test('a failed recognition leaves no temporary file', async () => {
  const {id} = await addPhoto();
  recognizeText.mockRejectedValueOnce(new Error('Text recognition failed'));
  await expect(readText(id, [])).rejects.toThrow('Text recognition failed');
  const [uri] = recognizeText.mock.lastCall;
  expect(await services.device.files.getInfo(uri)).toBeNull();
});

test('a picture that has not synced gives a message that says so', async () => {
  const {files} = services.archive;
  const item = await addPhoto();
  await files.remove(getMediaUri(files, getDisplayFile(item)));
  await expect(readText(item.id, WALL_LABEL)).rejects.toThrow(
    'not on this device',
  );
});

test('"Use all" skips fields that are filled or switched off', async () => {
  const item = {...(await addPhoto()), title: 'Council chamber'};
  const values = {title: 'Town Hall', author: 'Alvar Aalto', year: 1952};
  expect(selectEmptyFields(item, values, ['title', 'year'])).toEqual({
    year: 1952,
  });
});
