export function useScreenViewReporting(): void {}
