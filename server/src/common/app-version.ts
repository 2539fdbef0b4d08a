import { z } from 'zod';

export const appVersionSchema = z.string().regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/, 'expected <major>.<minor>.<patch>');

export function isOlderVersion(version: string, otherVersion: string): boolean {
  return version.localeCompare(otherVersion, 'en', { numeric: true }) < 0;
}
