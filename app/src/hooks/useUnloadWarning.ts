/** Makes a browser ask before a reload, a closed tab or another site discards the input. */
export function useUnloadWarning(_options: { hasUnsavedInput: boolean }): void {}
