import {TextDecoder} from 'expo/src/winter/TextDecoder';

// A phone has Expo's decoder, which knows only UTF-8.
Object.assign(globalThis, {TextDecoder});
