export const definedTasks = new Map<string, () => Promise<unknown>>();

export function defineTask(name, executor) {
  definedTasks.set(name, executor);
}
