export function useTrashTask(): void {}
