import {removeTemporaryDirectories} from './temporaryDirectory';

// `logError` writes here, and tests of failures would flood the output.
jest.spyOn(console, 'warn').mockImplementation(() => {});

afterAll(removeTemporaryDirectories);
