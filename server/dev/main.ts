import { networkInterfaces } from 'node:os';
import { runEntryPoint } from '../src/common/errors/startup-error.js';
import { parseConfig } from '../src/config/config.js';
import { startServer } from '../src/start-server.js';
import { getDevDatabaseUrl } from './database.js';
import { createDevEnvironment } from './dev-environment.js';
import { DEV_PORTS } from './dev-ports.js';
import { loadFixtures } from './fixtures/load-fixtures.js';

const DEV_RATE_LIMIT = '100000';

/** Expo's web origin under each address of this machine, so a phone's browser can call the API too. */
function listExpoOrigins(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...addresses].map((host) => `http://${host}:${DEV_PORTS.expo}`);
}

await runEntryPoint(async () => {
  const fakeServerUrl = `http://127.0.0.1:${DEV_PORTS.fakeServer}`;
  const trustAnchorsResponse = await fetch(`${fakeServerUrl}/pki/ca.pem`);
  const config = parseConfig({
    ...createDevEnvironment(getDevDatabaseUrl(), fakeServerUrl, await trustAnchorsResponse.text()),
    HOST: '0.0.0.0',
    PORT: String(DEV_PORTS.api),
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: listExpoOrigins().join(','),
    SECURE_COOKIES: 'false',
    SMS_LIMIT_PER_MINUTE: DEV_RATE_LIMIT,
    SMS_LIMIT_PER_DAY: DEV_RATE_LIMIT,
    ACCOUNT_CHECK_LIMIT_PER_DAY: DEV_RATE_LIMIT,
    DEPOSIT_LIMIT_PER_DAY: DEV_RATE_LIMIT,
    APPROVAL_LIMIT_PER_DAY: DEV_RATE_LIMIT,
    PIN_RESET_HOLD_SECONDS: '60',
  });
  await loadFixtures(await startServer(config));
});
