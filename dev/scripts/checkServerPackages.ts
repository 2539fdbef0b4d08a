import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules/@nestjs/cli')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
