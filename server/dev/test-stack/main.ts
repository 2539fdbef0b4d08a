// Runs the API, the fake server and a temporary database for the acceptance and browser tests.
// Sends their addresses to the parent process, and cleans up when that process disconnects.
import { once } from 'node:events';
import { DataSource } from 'typeorm';
import { runEntryPoint } from '../../src/common/errors/startup-error.js';
import { ExchangeRate } from '../../src/exchange-rates/exchange-rate.entity.js';
import { ExchangeRatesService } from '../../src/exchange-rates/exchange-rates.service.js';
import { getRelativeDate } from '../fixtures/history.js';
import { startTestStack } from './start-test-stack.js';

await runEntryPoint(async () => {
  const disconnection = once(process, 'disconnect');
  const { WEB_APP_DIRECTORY, CONSOLE_DIRECTORY } = process.env;
  const stack = await startTestStack({ WEB_APP_DIRECTORY, CONSOLE_DIRECTORY });
  await stack.app.get(ExchangeRatesService).refreshRates();
  // Tests share the rates, so one currency is always stale.
  await stack.app
    .get(DataSource)
    .manager.update(ExchangeRate, { currency: 'THB' }, { rateDate: getRelativeDate({ days: -14 }) });
  process.send?.({ TEST_SERVER_URL: stack.serverUrl, TEST_FAKE_SERVER_URL: stack.fakeServerUrl });
  await disconnection;
  await stack.stopStack();
});
