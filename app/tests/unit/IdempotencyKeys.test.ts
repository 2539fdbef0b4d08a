import { IdempotencyKeys } from '../../src/runtime/IdempotencyKeys';
import { createTestDevice } from '../support/testDevice';

const REPAYMENT = { contractId: 'loan-1', kind: 'repayment', amountKrw: '200000' };

/** Both resolve with the key that the request carried. */
const sendAnswered = (keys, fields) => keys.sendWithKey(fields, (key) => Promise.resolve(key));
const sendUnanswered = (keys, fields) => keys.sendWithKey(fields, (key) => Promise.reject(key)).catch((key) => key);

afterEach(() => jest.useRealTimers());

it('reuses the key of an unanswered request after a restart', async () => {
  const device = createTestDevice();
  const firstKey = await sendUnanswered(new IdempotencyKeys(device), REPAYMENT);

  expect(await sendAnswered(new IdempotencyKeys(device), REPAYMENT)).toBe(firstKey);
});

it('gives simultaneous identical requests one key', async () => {
  const keys = new IdempotencyKeys(createTestDevice());

  const [firstKey, secondKey] = await Promise.all([sendAnswered(keys, REPAYMENT), sendAnswered(keys, REPAYMENT)]);

  expect(secondKey).toBe(firstKey);
});

it('uses a new key once the request was answered', async () => {
  const keys = new IdempotencyKeys(createTestDevice());
  const firstKey = await sendAnswered(keys, REPAYMENT);

  expect(await sendAnswered(keys, REPAYMENT)).not.toBe(firstKey);
});

it('uses a new key for another amount', async () => {
  const keys = new IdempotencyKeys(createTestDevice());
  const firstKey = await sendUnanswered(keys, REPAYMENT);

  expect(await sendAnswered(keys, { ...REPAYMENT, amountKrw: '300000' })).not.toBe(firstKey);
});

it('uses a new key a day after an unanswered request', async () => {
  const keys = new IdempotencyKeys(createTestDevice());
  const firstKey = await sendUnanswered(keys, REPAYMENT);
  jest.useFakeTimers({ now: Date.now() + 86_400_000 });

  expect(await sendAnswered(keys, REPAYMENT)).not.toBe(firstKey);
});
