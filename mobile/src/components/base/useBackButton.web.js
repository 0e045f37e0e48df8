/** Does nothing: a browser's Back button always moves through its history. */
export function useBackButton() {}
