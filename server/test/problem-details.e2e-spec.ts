import { describe, expect, it } from 'vitest';
import { createMember, createPerson, postVerified } from './support/members.js';
import { api, database, dropBlockedConnection } from './support/stack.js';

describe('an error response', () => {
  it('is an RFC 9457 problem', async () => {
    const response = await api.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toEqual({
      title: 'Not Found',
      status: 404,
      code: 'NOT_FOUND',
      detail: 'Cannot GET /api/unknown',
    });
  });

  it('reports a dropped database connection as 503', async () => {
    const member = await createMember();

    const [{ body }] = await database.transaction(async (manager) => {
      await manager.query('LOCK TABLE notifications');
      return Promise.all([member.get('/notifications'), dropBlockedConnection()]);
    });

    expect(body).toMatchObject({ status: 503, code: 'DATABASE_UNAVAILABLE' });
  });

  it('reports malformed JSON', async () => {
    const { body } = await api.post('/join/sms').type('json').send('{"name":');

    expect(body).toMatchObject({ status: 400, code: 'INVALID_REQUEST' });
  });

  it('reports a form body', async () => {
    const { body } = await api.post('/join/sms').type('form').send(createPerson());

    expect(body).toMatchObject({ status: 400, code: 'INVALID_REQUEST' });
  });

  it('reports an oversized body', async () => {
    const { body } = await api.post('/join/sms').send({ name: 'x'.repeat(70_000) });

    expect(body).toMatchObject({ status: 413, code: 'PAYLOAD_TOO_LARGE' });
  });

  it('names a malformed id', async () => {
    const member = await createMember();

    const { body } = await member.get('/contracts/1');

    expect(body).toMatchObject({ status: 400, detail: 'id: Invalid UUID' });
  });

  it('names a field that contains NUL', async () => {
    const { body } = await postVerified('/join/complete', createPerson(), { deviceName: 'a\u0000b' });

    expect(body).toMatchObject({ status: 400, detail: 'deviceName: must not contain control characters' });
  });
});
