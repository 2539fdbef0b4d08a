import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { getDatabaseName } from '../database.js';
import { createPortfolio } from '../fixtures/portfolios.js';
import { TEST_LOGINS } from '../fixtures/test-logins.js';
import { issueSecurityCard } from './core-system/security-cards.routes.js';
import { addCustomer, createEmptyState, type FakeState } from './state.js';

/** One file per database, because the two must agree. */
export function getStateFilePath(databaseUrl: string): string {
  return `dev/state/${encodeURIComponent(getDatabaseName(databaseUrl))}.json`;
}

export async function loadState(filePath: string): Promise<FakeState> {
  const state = await createEmptyState();
  for (const login of TEST_LOGINS) {
    issueSecurityCard(addCustomer(state, login, createPortfolio(login.portfolio)));
  }
  if (existsSync(filePath)) {
    Object.assign(state, JSON.parse(readFileSync(filePath, 'utf8')));
  }
  return state;
}

/** Renames a complete file into place, so an interrupt cannot leave half of one. */
export function saveState(filePath: string, state: FakeState): void {
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, JSON.stringify(state));
  renameSync(`${filePath}.tmp`, filePath);
}
