import fs from 'node:fs';

import {loggedErrors} from './loggedErrors';
import {removeTemporaryDirectories} from './temporaryDirectory';

jest.mock('@/utils/errors', () => ({
  ...jest.requireActual('@/utils/errors'),
  logError: jest.requireActual('./loggedErrors').recordLoggedError,
}));

// SQLite's flushes guard against power loss, which no test imitates.
const {fsyncSync} = fs;
fs.fsyncSync = () => {};

// Suites share `fs`, so the stub would keep each one's sandbox in memory.
afterAll(() => {
  fs.fsyncSync = fsyncSync;
});

afterEach(() => {
  const patterns = loggedErrors.allowedPatterns.splice(0);
  const unexpected = loggedErrors.entries
    .splice(0)
    .find(({message}) => !patterns.some(pattern => pattern.test(message)));
  if (unexpected) throw unexpected;
});

afterAll(removeTemporaryDirectories);
