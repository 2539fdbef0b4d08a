import { describe, expect, it } from 'vitest';
import { createClient, createMember, createPerson, PIN, postRefresh, postVerified } from './support/members.js';
import { advanceClock, api } from './support/stack.js';

describe('an access token', () => {
  it('expires after 10 minutes', async () => {
    const member = await createMember();
    advanceClock(600);

    const { body } = await member.get('/me');

    expect(body).toMatchObject({ status: 401, code: 'TOKEN_INVALID' });
  });

  it('stops working at sign-out', async () => {
    const member = await createMember();
    await member.post('/auth/sign-out').expect(204);

    const response = await member.get('/me');

    expect(response.status).toBe(401);
  });
});

describe('a refresh token', () => {
  it('gives a working access token', async () => {
    const member = await createMember();
    advanceClock(600);

    const { body: tokens } = await postRefresh(member);

    const response = await createClient(tokens.accessToken).get('/me');
    expect(response.status).toBe(200);
  });

  it('works again after its response was lost', async () => {
    const member = await createMember();
    await postRefresh(member).expect(200);
    const { body: secondSuccessor } = await postRefresh(member).expect(200);

    const response = await postRefresh(secondSuccessor);

    expect(response.status).toBe(200);
  });

  it('revokes the sign-in when reused after its successor', async () => {
    const member = await createMember();
    const { body: successor } = await postRefresh(member);
    const { body: latestTokens } = await postRefresh(successor);

    await postRefresh(member).expect(401);

    const response = await createClient(latestTokens.accessToken).get('/me');
    expect(response.status).toBe(401);
  });

  it('stops working at sign-out', async () => {
    const member = await createMember();
    await member.post('/auth/sign-out');

    const response = await postRefresh(member);

    expect(response.status).toBe(401);
  });

  it('expires after 30 idle days', async () => {
    const member = await createMember();
    advanceClock(30 * 86_400);

    const response = await postRefresh(member);

    expect(response.status).toBe(401);
  });
});

describe('a browser', () => {
  function joinInBrowser() {
    return postVerified('/join/complete', createPerson(), { platform: 'web' });
  }

  function getCookieHeader(response) {
    return response
      .get('Set-Cookie')
      .map((cookie) => cookie.split(';')[0])
      .join('; ');
  }

  it('receives no refresh or device token in the body', async () => {
    const { body } = await joinInBrowser();

    expect(Object.keys(body)).toEqual(['userId', 'accessToken', 'hasNewDeviceToken']);
  });

  it('receives both tokens as HttpOnly, Secure, SameSite cookies', async () => {
    const response = await joinInBrowser();

    expect(response.get('Set-Cookie')).toEqual([
      expect.stringMatching(/^ondam_refresh_token=.+; HttpOnly; Secure; SameSite=Strict$/),
      expect.stringMatching(/^ondam_device_token=.+; HttpOnly; Secure; SameSite=Strict$/),
    ]);
  });

  it.each([
    [29, 200],
    [30, 401],
  ])('answers a refresh after %i minutes with status %i', async (minuteCount, expectedStatus) => {
    const cookieHeader = getCookieHeader(await joinInBrowser());
    advanceClock(minuteCount * 60);

    const response = await api.post('/auth/refresh').set('Cookie', cookieHeader).send({});

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['/auth/refresh', '/auth/pin'])('authenticates %s by cookie', async (path) => {
    const joinResponse = await joinInBrowser();

    const { body } = await api.post(path).set('Cookie', getCookieHeader(joinResponse)).send({ pin: PIN });

    expect(body).toEqual({
      userId: joinResponse.body.userId,
      accessToken: expect.any(String),
      hasNewDeviceToken: false,
    });
  });
});
