import which from 'which';

// The headless shell opens a page much faster than the full browser.
const COMMAND_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}
