import type { UserActivityService } from './userActivity';

const STORAGE_KEY = 'ondam.lastActivityTime';
// Assistive technology sends `click` without pointer events. `scroll` is absent, because the app scrolls by itself.
const INPUT_EVENT_TYPES = ['pointerdown', 'pointermove', 'click', 'keydown', 'input', 'wheel'];

/** Serves a browser that blocks storage, where a sign-in does not outlast its tab either. */
let fallbackTime: number | null = null;

export const userActivity: UserActivityService | null = {
  watchInput(onInput) {
    for (const type of INPUT_EVENT_TYPES) {
      window.addEventListener(type, onInput, { capture: true, passive: true });
    }
  },

  readLastActivityTime() {
    try {
      return fallbackTime ?? (Number(localStorage.getItem(STORAGE_KEY)) || null);
    } catch {
      return null;
    }
  },

  saveLastActivityTime(time) {
    try {
      localStorage.setItem(STORAGE_KEY, String(time));
      fallbackTime = null;
    } catch {
      fallbackTime = time;
    }
  },
};
