export function useCurrentLocationSync(): void {}
