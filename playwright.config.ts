import {defineConfig} from '@playwright/test';

import {findChromium} from './dev/server/chromium';

// Not 8081, so that the tests can run beside `npm run dev`.
const port = process.env.PORT ?? '8181';
const baseURL = process.env.BASE_URL ?? `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  webServer: process.env.BASE_URL
    ? undefined
    : {command: 'npm run preview', url: baseURL, env: {PORT: port}},
});
