export function useShareIntake(): void {}
