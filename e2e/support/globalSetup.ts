import { resolve } from 'node:path';
import type { FullConfig } from '@playwright/test';
import { forkTestStack } from '../../dev/testing/forkTestStack';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');

export default function startBackend({ metadata }: FullConfig): Promise<() => Promise<void>> {
  return forkTestStack({
    WEB_APP_DIRECTORY: resolve(PROJECT_DIRECTORY, String(metadata.webAppDirectory)),
    CONSOLE_DIRECTORY: resolve(PROJECT_DIRECTORY, 'console/dist'),
  });
}
