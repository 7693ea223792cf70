export function useCachePruning(): void {}
