import { beforeEach, describe, expect, it } from 'vitest';
import memberApi from '../openapi.json' with { type: 'json' };
import staffApi from '../staff-openapi.json' with { type: 'json' };
import { ClientLimitsService } from '../src/rate-limits/client-limits.service.js';
import { createMember } from './support/members.js';
import { fillPath, listPublicRoutes } from './support/routes.js';
import { advanceClock, database, sendInParallel, startInstance } from './support/stack.js';

const ONE_PER_MINUTE = { PUBLIC_READ_LIMIT_PER_MINUTE: 1, PUBLIC_WRITE_LIMIT_PER_MINUTE: 1 };

beforeEach(() => database.query('DELETE FROM rate_limit_counters'));

describe('the rate limit of public routes', () => {
  it('covers every public route', async () => {
    const { api } = await startInstance(ONE_PER_MINUTE);
    await api.get('/culture');
    await api.post('/auth/refresh');

    const unlimitedRoutes = [];
    for (const { method, path } of [memberApi, staffApi].flatMap(listPublicRoutes)) {
      const { body } = await api[method](fillPath(path));
      if (body.code !== 'RATE_LIMITED') {
        unlimitedRoutes.push(`${method} ${path}`);
      }
    }

    expect(unlimitedRoutes).toEqual([]);
  });

  it('admits exactly the limit of parallel writes across two instances', async () => {
    const settings = { PUBLIC_WRITE_LIMIT_PER_MINUTE: 7 };
    const instances = [await startInstance(settings), await startInstance(settings)];

    const responses = await Promise.all(
      instances.map(({ api }) => sendInParallel(10, () => api.post('/auth/refresh'))),
    );

    expect(responses.flat().filter(({ status }) => status !== 429)).toHaveLength(7);
  });

  it('admits no more than the limit of reads across two instances', async () => {
    const settings = { PUBLIC_READ_LIMIT_PER_MINUTE: 60 };
    const instances = [await startInstance(settings), await startInstance(settings)];

    let admittedCount = 0;
    for (let index = 0; index < 110; index++) {
      const { status } = await instances[index % 2].api.get('/culture/invalid-id');
      admittedCount += status === 429 ? 0 : 1;
    }

    expect(admittedCount).toBe(60);
  });

  it('leaves the unused quota to another instance after parallel reads', async () => {
    const settings = { PUBLIC_READ_LIMIT_PER_MINUTE: 100 };
    const [firstInstance, secondInstance] = [await startInstance(settings), await startInstance(settings)];
    const limitsService = firstInstance.app.get(ClientLimitsService);
    await Promise.all([1, 2, 3].map(() => limitsService.countRequest('127.0.0.1', 'read')));

    expect((await secondInstance.api.get('/culture')).status).toBe(200);
  });

  it('names the rest of the minute in Retry-After', async () => {
    const { api } = await startInstance(ONE_PER_MINUTE);
    await api.get('/culture/today');
    advanceClock(15);

    const { headers } = await api.get('/culture/today');

    expect(headers['retry-after']).toBe('45');
  });

  it('admits the client again in the next minute', async () => {
    const { api } = await startInstance(ONE_PER_MINUTE);
    await sendInParallel(2, () => api.post('/auth/refresh'));
    advanceClock(60);

    expect((await api.post('/auth/refresh').send({})).status).toBe(401);
  });

  it.each(['/contracts', '/health/live'])('does not apply to %s', async (path) => {
    const { accessToken } = await createMember();
    const { api } = await startInstance(ONE_PER_MINUTE);

    const responses = await sendInParallel(2, () => api.get(path).auth(accessToken, { type: 'bearer' }));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it.each([
    ['ignores X-Forwarded-For by default', [], '192.0.2.1', '192.0.2.2', 429],
    ['separates the clients of a trusted proxy', ['127.0.0.0/8'], '192.0.2.1', '192.0.2.2', 401],
    ['ignores an address that the client prepends', ['127.0.0.1'], '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['treats an IPv6 /64 network as one client', ['127.0.0.1'], '2001:db8::1', '2001:db8::2', 429],
    ['separates IPv4-mapped addresses', ['127.0.0.1'], '::ffff:192.0.2.1', '::ffff:192.0.2.2', 401],
  ])('%s', async (_title, trustedProxies, firstHeader, secondHeader, expectedStatus) => {
    const { api } = await startInstance({ ...ONE_PER_MINUTE, TRUSTED_PROXIES: trustedProxies });
    await api.post('/auth/refresh').set('X-Forwarded-For', firstHeader).send({});

    const { status } = await api.post('/auth/refresh').set('X-Forwarded-For', secondHeader).send({});

    expect(status).toBe(expectedStatus);
  });
});
