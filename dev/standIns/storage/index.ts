import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';

import type {StorageCapabilities} from '@/services/capabilities/storage';

import {databaseFiles, openDatabase} from './database';
import {files} from './files';

export const storageCapabilities: StorageCapabilities = {
  openDatabase,
  databaseFiles,
  createId: randomUUID,
  files,
  preferences: AsyncStorage,
};
