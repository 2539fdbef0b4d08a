import { create } from 'zustand';

/** `isExpired` is true from a 401 response until the next sign-in. */
export const useSessionStore = create(() => ({ isExpired: false }));
