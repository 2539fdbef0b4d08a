export interface UserActivityService {
  /** Reports pointer, touch and keyboard input for as long as the app runs. */
  watchInput: (onInput: () => void) => void;
  /** The latest time saved by any tab, in milliseconds since the epoch. */
  readLastActivityTime: () => number | null;
  saveLastActivityTime: (time: number) => void;
}

/** Null on phones, which have their own screen lock and no idle sign-out. */
export const userActivity: UserActivityService | null = null;
