export function useSharedLinks(): void {}
