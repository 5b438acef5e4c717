export function usePlaceNameTask(): void {}
