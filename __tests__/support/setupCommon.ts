import fs from 'node:fs';

import {loggedErrors} from './loggedErrors';
import {removeTemporaryDirectories} from './temporaryDirectory';

jest.mock('@/utils/errors', () => ({
  ...jest.requireActual('@/utils/errors'),
  logError: jest.requireActual('./loggedErrors').recordLoggedError,
}));

// SQLite's flushes guard against power loss, which no test imitates.
fs.fsyncSync = () => {};

afterEach(() => {
  const patterns = loggedErrors.allowedPatterns.splice(0);
  const unexpected = loggedErrors.entries
    .splice(0)
    .find(({message}) => !patterns.some(pattern => pattern.test(message)));
  if (unexpected) throw unexpected;
});

afterAll(removeTemporaryDirectories);
