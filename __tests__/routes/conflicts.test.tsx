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

beforeEach(async () => {
  const archive = await launchApp({items: [{}]});
  const [previous] = await readItems();
  for (const [index, note] of ['Earlier', 'Later'].entries()) {
    const version = stampRecord(
      {previous, next: {...previous, note}},
      {origin: 'user', editor: `0000000${index}`, nowMs: Date.now() + index},
    );
    await act(() => mergeRecords(archive, [version], 'sync'));
  }
  await pressButtons('Settings', '1 edit to review');
});

test('"Keep both" joins notes that were written on two devices', async () => {
  await pressButtons('Keep both');
  await expectItems([{note: 'Earlier\n\nLater'}]);
});

test('both notes can still be kept after one was chosen', async () => {
  await pressButtons('Bring mine back');
  await screen.findByText('Only one of the two texts was kept');
  await waitFor(() => expect(queryButton('Bring mine back')).toBeNull());
  await pressButtons('Keep both');
  await expectItems([{note: 'Earlier\n\nLater'}]);
});
