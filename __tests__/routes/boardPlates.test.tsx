import {screen, waitFor} from '@testing-library/react-native';

import {insertRecord} from '@/services/archive/recordEdits';
import {listBoards} from '@/services/boards/boardRecords';
import {getSettings} from '@/services/database/settingsRecord';

import {activeTags} from '../fakes/packages/expo-keep-awake';
import {
  fillField,
  findButton,
  launchApp,
  listButtonNames,
  pressButtons,
  toggleSwitch,
} from '../support/routeSteps';

async function openComposer() {
  const archive = await launchApp({
    items: [
      {title: 'Arch', type: 'building'},
      {title: 'Door', type: 'building'},
    ],
  });
  await pressButtons('Select', /^Photo, Arch/, /^Photo, Door/, 'Make Board');
  await findButton(/^Plate 2,/);
  return archive;
}

test("a plate's size and caption are saved with the Board", async () => {
  const archive = await openComposer();
  await pressButtons(/^Plate 2,/);
  await toggleSwitch('Make large');
  await toggleSwitch('Show whole');
  await fillField('Caption', 'The way in');
  await pressButtons('Done');

  await waitFor(async () => {
    const [board] = await listBoards(archive);
    const [, id] = board.itemIds;
    expect(board).toMatchObject({
      largeIds: [id],
      wholeIds: [id],
      captions: {[id]: 'The way in'},
    });
  });
});

test('Undo returns a removed plate to its position', async () => {
  await openComposer();
  await pressButtons(/^Plate 1,/, 'Remove');
  await findButton(/^Plate 1, Photo, Door/);
  await pressButtons('Undo');

  await waitFor(() =>
    expect(listButtonNames(/^Plate \d/).join()).toMatch(
      /1, Photo, Arch.*2, Photo, Door/,
    ),
  );
});

test('the switches of fields that are switched off are hidden', async () => {
  const archive = await openComposer();
  await insertRecord(archive, {
    ...(await getSettings(archive.db)),
    disabledFields: ['place', 'note'],
  });
  await pressButtons('Journal A4', 'Options');

  await screen.findByRole('switch', {name: 'Credits'});
  await waitFor(() =>
    expect(
      screen.queryAllByRole('switch', {name: /Place names|Notes/}),
    ).toHaveLength(0),
  );
});

test('Present shows the caption of each plate in turn', async () => {
  await openComposer();
  await pressButtons('Present', 'Captions', 'Next');

  await screen.findByText('2 of 2');
  expect(screen.getByText('Door')).toBeVisible();
});

test('Present keeps the screen awake until it is closed', async () => {
  await openComposer();
  await pressButtons('Present');
  await findButton('Next');
  expect(activeTags.size).toBe(1);

  await pressButtons('Close');
  await waitFor(() => expect(activeTags.size).toBe(0));
});
