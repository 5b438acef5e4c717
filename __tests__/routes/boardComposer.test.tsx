import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  findButton,
  launchApp,
  listButtonNames,
  pressButtons,
} from '../support/routeSteps';

const expectButtonCount = (name: RegExp, count: number) =>
  waitFor(() => expect(listButtonNames(name)).toHaveLength(count));

test('photos are added from the composer and from a selection', async () => {
  await launchApp({items: ['Arch', 'Door', 'Stair'].map(title => ({title}))});
  await pressButtons(
    'Select',
    /^Photo, Door/,
    'Make Board',
    'Add photos',
    /^Photo, Stair/,
    'Add 1',
  );
  await pressButtons(
    'Back',
    'Select',
    /^Photo, Arch/,
    /^Photo, Door/,
    'Make Board',
    /^References/,
  );

  await waitFor(() =>
    expect(listButtonNames(/^Plate \d/).join()).toMatch(
      /^Plate 1, Photo, Door.*2, Photo, Stair.*3, Photo, Arch, Untagged$/,
    ),
  );
});

test('an emptied Board stays, with Export off', async () => {
  await launchApp({sample: 1});
  await pressButtons(
    'Select',
    'Select all',
    'Make Board',
    /^Plate 1,/,
    'Remove',
  );

  await screen.findByText('This Board is empty');
  expect(await findButton('Export')).toBeDisabled();
});

test('the list duplicates and deletes a Board', async () => {
  await launchApp({sample: 1});
  await pressButtons('Boards', 'New Board', /^Photo,/, 'Add 1');
  await expectButtonCount(/^Plate \d/, 1);

  await pressButtons('Back', 'Duplicate');
  await expectButtonCount(/Poster B1 · 1 photo$/, 2);

  fireEvent.press(screen.getAllByRole('button', {name: 'Delete'})[0]);
  await pressButtons('Delete Board');
  await expectButtonCount(/Poster B1 · 1 photo$/, 1);
});

test('a selection of 49 can be spread over two Boards', async () => {
  await launchApp({sample: 49});
  await pressButtons('Select', 'Select all', 'Make Board');
  await findButton('Use the first 48');
  await pressButtons('Make 2 Boards');
  await expectButtonCount(/^References.* (25|24) photos$/, 2);
});

test('detail adds its photo to an existing Board', async () => {
  await launchApp({items: [{title: 'Arch'}, {title: 'Door'}]});
  await pressButtons('Select', /^Photo, Door/, 'Make Board');
  await expectButtonCount(/^Plate \d/, 1);

  await pressButtons(
    'Back',
    /^Photo, Arch/,
    'Add to Board',
    /^References/,
    'Open',
  );

  await expectButtonCount(/^Plate \d/, 2);
});
