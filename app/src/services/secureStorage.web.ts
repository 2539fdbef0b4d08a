import type { KeyValueStorage } from './plainStorage';

/** Browsers have no secure storage. Their long-lived tokens are HttpOnly cookies. */
export const secureStorage: KeyValueStorage | null = null;
