import {definedTasks} from './expo-task-manager';

export const BackgroundTaskResult = {Success: 1, Failed: 2};

const registeredNames = new Set<string>();

export async function registerTaskAsync(name) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  registeredNames.add(name);
}

export async function unregisterTaskAsync(name) {
  registeredNames.delete(name);
}

/** Runs the registered tasks as the system does, and returns their results. */
export function runRegisteredTasks() {
  return Promise.all(
    [...registeredNames].map(name => definedTasks.get(name)()),
  );
}
