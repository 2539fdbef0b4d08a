import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { concurrently } from 'concurrently';
import { DEV_PORTS } from '../../server/dev/dev-ports';

async function exitIfPortIsInUse(port: number, settingName: string): Promise<void> {
  const server = createServer().listen(port, '0.0.0.0');
  try {
    await once(server, 'listening');
    server.close();
  } catch {
    console.error(`Port ${port} is in use. Stop the process that holds it, or set ${settingName}.`);
    process.exit(1);
  }
}

function prepareDatabase(): void {
  const flags = process.argv.includes('--reset') ? '--reset' : '';
  const { status } = spawnSync(`npm run --silent dev:prepare -- ${flags}`, {
    cwd: 'server',
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

async function startDevelopment(): Promise<void> {
  await exitIfPortIsInUse(DEV_PORTS.api, 'API_PORT');
  await exitIfPortIsInUse(DEV_PORTS.fakeServer, 'FAKE_SERVER_PORT');
  await exitIfPortIsInUse(DEV_PORTS.expo, 'EXPO_PORT');
  await exitIfPortIsInUse(DEV_PORTS.console, 'CONSOLE_PORT');
  prepareDatabase();

  console.log(`
  App          http://localhost:${DEV_PORTS.expo}
  Console      http://localhost:${DEV_PORTS.console}/console/
  API          http://localhost:${DEV_PORTS.api}/api
  Test logins  http://localhost:${DEV_PORTS.fakeServer} (also in dev/README.md)
`);

  const { result } = concurrently(
    [
      { name: 'fakes', command: 'npm run --silent dev:fakes', cwd: 'server' },
      { name: 'api', command: `wait-on tcp:127.0.0.1:${DEV_PORTS.fakeServer} && npm run --silent dev`, cwd: 'server' },
      {
        name: 'console',
        command: `wait-on tcp:127.0.0.1:${DEV_PORTS.api} && vite --port ${DEV_PORTS.console} --strictPort --logLevel warn`,
        cwd: 'console',
      },
      {
        name: 'app',
        // Expo starts last, so an app that loads can always reach the API.
        command: `wait-on tcp:127.0.0.1:${DEV_PORTS.api} && expo start --port ${DEV_PORTS.expo}`,
        cwd: 'dev',
        env: { EXPO_PUBLIC_API_PORT: DEV_PORTS.api, EXPO_PUBLIC_FAKE_SERVER_PORT: DEV_PORTS.fakeServer },
        // Gives Expo the terminal itself, which its QR code and keys need.
        raw: true,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  await result.catch(() => process.exit(1));
}

void startDevelopment();
