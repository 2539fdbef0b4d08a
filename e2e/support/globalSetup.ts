import { resolve } from 'node:path';
import { forkTestStack } from '../../dev/testing/forkTestStack';

export default function startBackend(): Promise<() => Promise<void>> {
  return forkTestStack({ WEB_APP_DIRECTORY: resolve(__dirname, '../../app/dist/web') });
}
