import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {mergeRecords} from '@/services/archive/mergeRecords';
import {createProject} from '@/services/archive/projects';
import {findRecords} from '@/services/database/recordRows';
import {stampRecord} from '@/services/merge/stampRecord';

import {
  expectItems,
  fillField,
  findField,
  launchApp,
  openTab,
  pressButtons,
  queryButton,
  readItems,
} from '../support/routeSteps';

async function mergeRemoteEdit(archive, previous, fields, editorIndex = 0) {
  const version = stampRecord(
    {previous, next: {...previous, ...fields}},
    {
      origin: 'user',
      editor: `0000000${editorIndex}`,
      nowMs: Date.now() + editorIndex,
    },
  );
  await act(() => mergeRecords(archive, [version], 'sync'));
}

async function reviewConflictIn(field: string) {
  const archive = await launchApp({items: [{}]});
  const [item] = await readItems();
  await mergeRemoteEdit(archive, item, {[field]: 'Earlier'}, 0);
  await mergeRemoteEdit(archive, item, {[field]: 'Later'}, 1);
  await pressButtons('Settings', '1 edit to review');
}

test('"Keep both" joins notes that were written on two devices', async () => {
  await reviewConflictIn('note');
  await pressButtons('Keep both');
  await expectItems([{note: 'Earlier\n\nLater'}]);
});

test('both notes can still be kept after one was chosen', async () => {
  await reviewConflictIn('note');
  await pressButtons('Use replaced');
  await screen.findByText('Only one of the two texts was kept');
  await waitFor(() => expect(queryButton('Use replaced')).toBeNull());
  await pressButtons('Keep both');
  await expectItems([{note: 'Earlier\n\nLater'}]);
});

test('"Use replaced" can be undone', async () => {
  await reviewConflictIn('title');
  await pressButtons('Use replaced');
  await expectItems([{title: 'Earlier'}]);
  await pressButtons('Undo');
  await expectItems([{title: 'Later'}]);
});

test('leaving a note keeps an edit that synced in while it had the focus', async () => {
  const archive = await launchApp({items: [{}]});
  await pressButtons(/^Photo,/);
  await fillField('Note', 'Brick');
  await expectItems([{note: 'Brick'}]);
  const [item] = await readItems();

  await mergeRemoteEdit(archive, item, {note: 'Brick, lime mortar'});
  await screen.findByDisplayValue('Brick, lime mortar');
  fireEvent(await findField('Note'), 'blur');

  expect(await readItems()).toMatchObject([{note: 'Brick, lime mortar'}]);
});

test('a focused Board title shows an edit that syncs in', async () => {
  const archive = await launchApp({items: [{type: 'building'}]});
  await pressButtons('Select', 'Select all', 'Make Board');
  await fillField('Title', 'Stairs');
  const board = await waitFor(async () => {
    const [stored] = await findRecords(archive.db, 'board');
    expect(stored.title).toBe('Stairs');
    return stored;
  });

  await mergeRemoteEdit(archive, board, {title: 'Stairs and ramps'});

  expect(await screen.findByDisplayValue('Stairs and ramps')).toBeOnTheScreen();
});

describe('a description that syncs in while its dialog is open', () => {
  async function saveOverRemoteEdit() {
    const archive = await launchApp({items: [{}]});
    await act(() => createProject(archive, 'Kiln'));
    const readProject = async () =>
      (await findRecords(archive.db, 'project'))[0];
    await openTab('Project');
    await pressButtons('Kiln', 'Edit project', 'Description');
    await fillField('Description', 'Local');
    await mergeRemoteEdit(archive, await readProject(), {
      description: 'Remote',
    });
    await screen.findByText('Remote', {includeHiddenElements: true});
    await pressButtons('Save');
    await screen.findByText(/Changed on another device: “Remote”/);
    return readProject;
  }

  test('is shown, and kept, by the first Save', async () => {
    const readProject = await saveOverRemoteEdit();
    expect((await readProject()).description).toBe('Remote');
  });

  test('is replaced by the second Save', async () => {
    const readProject = await saveOverRemoteEdit();
    await pressButtons('Save');
    await waitFor(async () =>
      expect((await readProject()).description).toBe('Local'),
    );
  });
});
