/** Connects the stores that use zustand's `persist` to the device's preferences. */

import type {PersistOptions} from 'zustand/middleware';

import type {KeyValueStore} from '@/services/capabilities/storage';
import {logError} from '@/utils/errors';

let preferences: KeyValueStore | undefined;

/** Call before `rehydrate`. */
export function setPreferenceStorage(storage: KeyValueStore): void {
  preferences = storage;
}

/** The value of the preference `name` is the store's state as JSON. */
export function getPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name,
    skipHydration: true,
    storage: {
      async getItem() {
        const text = await preferences?.getItem(name);
        return text ? {state: JSON.parse(text) as State} : null;
      },
      setItem: (_, {state}) =>
        preferences?.setItem(name, JSON.stringify(state)),
      removeItem: () => preferences?.setItem(name, ''),
    },
    onRehydrateStorage: () => (_, error) => {
      if (error) logError(`Preference ${name} was reset`, error);
    },
  };
}
