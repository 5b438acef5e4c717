import {act, screen, waitFor} from '@testing-library/react-native';

import {mergeRecords} from '@/services/archive/mergeRecords';
import {stampRecord} from '@/services/merge/stampRecord';

import {
  expectItems,
  launchApp,
  pressButtons,
  queryButton,
  readItems,
} from '../support/routeSteps';

async function reviewConflictIn(field: string) {
  const archive = await launchApp({items: [{}]});
  const [previous] = await readItems();
  for (const [index, text] of ['Earlier', 'Later'].entries()) {
    const version = stampRecord(
      {previous, next: {...previous, [field]: text}},
      {origin: 'user', editor: `0000000${index}`, nowMs: Date.now() + index},
    );
    await act(() => mergeRecords(archive, [version], 'sync'));
  }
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

test('bringing a title back can be undone', async () => {
  await reviewConflictIn('title');
  await pressButtons('Use replaced');
  await expectItems([{title: 'Earlier'}]);
  await pressButtons('Undo');
  await expectItems([{title: 'Later'}]);
});
