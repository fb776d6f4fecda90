export function useScheduleSync(): void {}
