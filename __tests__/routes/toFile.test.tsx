import {screen} from '@testing-library/react-native';

import {
  expectItems,
  launchApp,
  openLink,
  pressButtons,
} from '../support/routeSteps';

test('To file steps through unfiled items and keeps a skipped one', async () => {
  await launchApp({
    items: [1, 2, 3].map(day => ({
      type: 'graphic',
      capturedAt: `2026-05-0${day}T10:00:00`,
    })),
  });
  await openLink('to-file');

  await pressButtons('Building', 'Civic');
  await screen.findByText('2 of 3');
  await pressButtons('Skip');
  await screen.findByText('3 of 3');
  await pressButtons('Plan');

  await screen.findByText(/1 reference will wait/);
  await expectItems([
    {category: 'building.civic'},
    {category: null},
    {category: 'graphic.plan'},
  ]);
});
