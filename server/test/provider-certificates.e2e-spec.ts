import { describe, expect, it } from 'vitest';
import { createClient, createDevice, createMember, createPerson, listFailedSignInMethods } from './support/members.js';
import { advanceClock, api, fakeState, sendInParallel } from './support/stack.js';

const device = createDevice();

/** Starts a request and applies `decision` to it at the provider. */
async function requestApproval(request, decision = {}) {
  const { body } = await api
    .post('/auth/cert/requests')
    .send({ providerCode: 'moa', ...request })
    .expect(201);
  Object.assign(fakeState.approvals.at(-1), decision);
  return body.requestToken;
}

function pollApproval(requestToken: string) {
  return api.post('/auth/cert/requests/poll').send({ requestToken, device });
}

async function signIn(requestToken: string) {
  await pollApproval(requestToken);
  return api.post('/auth/cert').send({ credential: { type: 'provider', requestToken }, device });
}

describe('an approved request', () => {
  it.each([
    ['moa', 'third_party_cert'],
    ['financial', 'financial_cert'],
  ])('of provider %s signs in as %s', async (providerCode, method) => {
    const member = await createMember();
    advanceClock(1);

    const { body: tokens } = await signIn(
      await requestApproval({ providerCode, person: member.person }, { state: 'approved' }),
    );

    const { body } = await createClient(tokens.accessToken).get('/login-records');
    expect(body.items[0]).toMatchObject({ method, success: true });
  });

  it('does not register the device for the PIN', async () => {
    const { person } = await createMember();

    const { body } = await signIn(await requestApproval({ person }, { state: 'approved' }));

    expect(body.hasNewDeviceToken).toBe(false);
  });

  it('can be polled again although the provider verifies only once', async () => {
    const { person } = await createMember();
    const requestToken = await requestApproval({ person }, { state: 'approved' });
    await pollApproval(requestToken);

    const { body } = await pollApproval(requestToken);

    expect(body.state).toBe('approved');
  });

  it('is accepted when the phone first polls just after the time limit', async () => {
    const requestToken = await requestApproval({ person: createPerson() }, { state: 'approved' });
    advanceClock(310);

    const { body } = await pollApproval(requestToken);

    expect(body.state).toBe('approved');
  });

  it('signs in once', async () => {
    const { person } = await createMember();
    const requestToken = await requestApproval({ person }, { state: 'approved' });
    await signIn(requestToken);

    const { body } = await signIn(requestToken);

    expect(body.code).toBe('CERTIFICATE_NOT_APPROVED');
  });

  it("is refused when the CI is not that of the device's member", async () => {
    const { deviceToken } = await createMember();
    const otherMember = await createMember();

    const { body } = await signIn(await requestApproval({ deviceToken }, { state: 'approved', ci: otherMember.ci }));

    expect(body.code).toBe('CERTIFICATE_HOLDER_MISMATCH');
  });

  it('is refused for a person who has not joined', async () => {
    const { body } = await signIn(await requestApproval({ person: createPerson() }, { state: 'approved' }));

    expect(body.code).toBe('NOT_A_MEMBER');
  });
});

describe('a request without approval', () => {
  it.each(['pending', 'declined', 'expired'])('does not sign in while %s', async (state) => {
    const { person } = await createMember();

    const { body } = await signIn(await requestApproval({ person }, { state }));

    expect(body.code).toBe('CERTIFICATE_NOT_APPROVED');
  });

  it('expires after its time limit', async () => {
    const requestToken = await requestApproval({ person: createPerson() });
    advanceClock(300);

    const { body } = await pollApproval(requestToken);

    expect(body.state).toBe('expired');
  });

  it('is recorded once when a known member declines it', async () => {
    const member = await createMember();
    const requestToken = await requestApproval({ person: member.person }, { state: 'declined' });

    await pollApproval(requestToken);
    await pollApproval(requestToken);

    expect(await listFailedSignInMethods(member)).toEqual(['third_party_cert']);
  });

  it('reports an unavailable provider', async () => {
    const { body } = await api.post('/auth/cert/requests').send({ providerCode: 'daon', person: createPerson() });

    expect(body).toMatchObject({ status: 503, code: 'CERTIFICATE_PROVIDER_UNAVAILABLE' });
  });

  it('is sent to one number at most 20 times a day', async () => {
    const person = createPerson();
    await sendInParallel(20, () => requestApproval({ person }));

    const { body } = await api.post('/auth/cert/requests').send({ providerCode: 'moa', person });

    expect(body.code).toBe('CERTIFICATE_REQUEST_LIMIT_REACHED');
  });
});
