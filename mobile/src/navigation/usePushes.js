export function usePushes() {}
