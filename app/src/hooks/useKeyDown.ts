/** Reports physical key presses in browsers. React Native has no such event outside a text field. */
export function useKeyDown(_onKeyDown: (key: string) => void): void {}
