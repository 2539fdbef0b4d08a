/** The parts of the browser's Navigation API that the app uses. TypeScript 5.9 does not declare it. */
interface BrowserNavigateEvent extends Event {
  navigationType: 'push' | 'replace' | 'reload' | 'traverse';
  userInitiated: boolean;
}

interface BrowserNavigation {
  currentEntry: { key: string } | null;
  traverseTo(key: string): void;
  addEventListener(type: 'navigate', listener: (event: BrowserNavigateEvent) => void): void;
  removeEventListener(type: 'navigate', listener: (event: BrowserNavigateEvent) => void): void;
}

interface Window {
  /** Older browsers lack it. */
  navigation?: BrowserNavigation;
}
