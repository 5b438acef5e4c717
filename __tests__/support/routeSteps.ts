/** Steps that a person takes in the phone entry, each test on its own archive. */

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import orderBy from 'lodash/orderBy';
import {Dimensions} from 'react-native';

import {fillSampleArchive} from '@/dev/sample/sampleArchive';
import {findRecords} from '@/services/database/recordRows';

import {emitUrl} from '../fakes/packages/expo-linking';
import {createTestPhoto} from './nodeImages';
import {
  loadPhoneServices,
  pressButton,
  renderPhoneApp,
  resetPhone,
} from './renderPhoneApp';
import {addTestItem} from './testServices';

const PHONE_SIZE = {width: 390, height: 844};
export const TABLET_SIZE = {width: 1180, height: 820};

/** A fresh install that holds `sample` generated items, and `items`. */
export async function launchApp({
  sample = 0,
  items = [],
  size = PHONE_SIZE,
} = {}) {
  await resetPhone();
  Dimensions.set({window: {...size, scale: 2, fontScale: 1}});
  const services = await loadPhoneServices();
  const {archive} = services;
  if (sample > 0) {
    await fillSampleArchive(services, {
      itemCount: sample,
      pictureCount: 3,
      rasterizeSvg: () => createTestPhoto(archive.files.cacheUri),
    });
  }
  for (const fields of items) {
    await addTestItem(archive, {
      thumbName: 'thumb.jpg',
      contentHash: archive.createId(),
      ...fields,
    });
  }
  await renderPhoneApp();
  return archive;
}

export const openLink = (path: string) =>
  act(async () => emitUrl(`spolia://${path}`));
export const findButton = (name, state = {}) =>
  screen.findByRole('button', {name, ...state});
export const queryButton = name => screen.queryByRole('button', {name});
export const findHeading = name => screen.findByRole('heading', {name});

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

export async function toggleSwitch(name: string) {
  fireEvent.press(await screen.findByRole('switch', {name}));
}

export const listFields = (label: string | RegExp = /./) =>
  screen.queryAllByLabelText(label).filter(({type}) => type === 'TextInput');

export async function findField(label: string) {
  await waitFor(() => expect(listFields(label)).toHaveLength(1));
  return listFields(label)[0];
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await findField(label), text);
}

export const listButtonNames = (name: RegExp) =>
  screen
    .queryAllByRole('button', {name})
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);

export const expectCellCount = (count: number) =>
  waitFor(() => expect(listButtonNames(/^(Photo|Video),/)).toHaveLength(count));

/** The stored items without tombstones, the last added first. */
export async function readItems() {
  const {archive} = await loadPhoneServices();
  const items = await findRecords(archive.db, 'item');
  return orderBy(
    items.filter(item => !item.deleted),
    'importedAt',
    'desc',
  );
}

export const expectItems = (expected: object[]) =>
  waitFor(async () => expect(await readItems()).toMatchObject(expected));
