import {
  expectCellCount,
  fillField,
  findHeading,
  launchApp,
  pressButtons,
} from '../support/routeSteps';

test('Add photos says when the archive is empty', async () => {
  await launchApp();
  await pressButtons('Boards', 'New Board');
  expect(await findHeading('No references yet')).toBeVisible();
});

test('Add photos says when nothing matches', async () => {
  await launchApp({items: [{title: 'Arch'}]});
  await pressButtons('Boards', 'New Board');
  await fillField('Search', 'zzzz');
  expect(await findHeading('No references match')).toBeVisible();
});

test("Add photos has a filter that leaves Browse's alone", async () => {
  await launchApp({items: [{type: 'graphic'}, {type: 'building'}]});
  await pressButtons('Boards', 'New Board', 'Filter', /^Graphic/, 'Done');
  await expectCellCount(1);

  await pressButtons('Back', 'Back');
  await expectCellCount(2);
});
