import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return executablePath;
}
