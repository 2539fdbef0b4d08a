import { resolve } from 'node:path';
import type { FullConfig } from '@playwright/test';
import { forkTestStack } from '../../dev/testing/forkTestStack';

export default function startBackend({ metadata }: FullConfig): Promise<() => Promise<void>> {
  return forkTestStack({ WEB_APP_DIRECTORY: resolve(__dirname, '../..', String(metadata.webAppDirectory)) });
}
