export function useSyncTask(): void {}
