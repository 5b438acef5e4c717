import {TextDecoder} from 'expo/src/winter/TextDecoder';

import {removeTemporaryDirectories} from './temporaryDirectory';

// A phone has Expo's decoder, which knows only UTF-8.
Object.assign(globalThis, {TextDecoder});

afterAll(removeTemporaryDirectories);
