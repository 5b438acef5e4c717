/** The stores whose state stays on this device between launches. */

import type {KeyValueStore} from '@/services/capabilities/storage';

import {useAppearanceStore} from './appearanceStore';
import {useCameraStore} from './cameraStore';
import {useGridStore} from './gridStore';
import {useSharingStore} from './sharingStore';

type PersistedStore = {
  setState(state: object): void;
  subscribe(listener: (state: object) => void): unknown;
};

const PERSISTED_STORES: Record<string, PersistedStore> = {
  appearance: useAppearanceStore,
  camera: useCameraStore,
  grid: useGridStore,
  sharing: useSharingStore,
};

/** Restores each store from `storage`, then saves every later change. */
export async function persistStores(
  storage: KeyValueStore,
  onSaveError: (error: unknown) => void,
): Promise<void> {
  for (const [key, store] of Object.entries(PERSISTED_STORES)) {
    const savedState = await storage.getItem(key);
    if (savedState !== null) store.setState(JSON.parse(savedState) as object);
    store.subscribe(state => {
      storage.setItem(key, JSON.stringify(state)).catch(onSaveError);
    });
  }
}
