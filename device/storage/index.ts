import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {defaultDatabaseDirectory} from 'expo-sqlite';

import type {StorageCapabilities} from '@/services/capabilities/storage';

import {openDatabase} from './database';
import {createDatabaseFiles} from './databaseFiles';
import {files} from './files';

export const storageCapabilities: StorageCapabilities = {
  openDatabase,
  databaseFiles: createDatabaseFiles(files, defaultDatabaseDirectory as string),
  createId: randomUUID,
  files,
  preferences: AsyncStorage,
};
