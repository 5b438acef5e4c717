import {
  expectItems,
  findHeading,
  launchApp,
  pressButtons,
} from '../support/routeSteps';

test('Recently deleted restores one item and deletes the rest for good', async () => {
  await launchApp({items: [{title: 'Stair'}, {}, {}]});
  await pressButtons(
    'Select',
    'Select all',
    'Delete',
    'Delete',
    'Settings',
    'Recently deleted',
  );
  await pressButtons(/^Photo, Stair/, 'Restore', 'Delete all', 'Delete');

  await findHeading('Nothing here');
  await expectItems([{title: 'Stair', deletedAt: null}]);
});
