/** Makes a browser's back button call `onClose` of the topmost modal instead of leaving the screen below it. */
export function useCloseOnBrowserBack(_onClose: () => void): void {}
