import { runEntryPoint } from './common/errors/startup-error.js';
import { parseConfig } from './config/config.js';
import { startServer } from './start-server.js';

await runEntryPoint(() => startServer(parseConfig(process.env)));
