import {create} from 'zustand';
import {persist} from 'zustand/middleware';

/** Dev panel switches, kept in local storage under `dev.<name>`. */
export function createControlStore<State>(name: string, defaults: State) {
  return create<State>()(persist(() => defaults, {name: `dev.${name}`}));
}
