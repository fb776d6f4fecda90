export function useOfflineApps(): void {}
