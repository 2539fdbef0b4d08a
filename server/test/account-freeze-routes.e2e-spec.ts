import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import memberApi from '../openapi.json' with { type: 'json' };
import { freezeAccount } from './support/account-freeze.js';
import { createBorrower, createPaymentBody } from './support/payments.js';
import { fillPath, listProtectedRoutes } from './support/routes.js';

const BLOCKED_ROUTES = [
  'post /auth-methods/biometric',
  'post /auth-methods/pin',
  'post /auth-methods/pin/validate',
  'post /auth-methods/pin/verify',
  'post /certificates',
  'delete /certificates/{id}',
  'post /certificates/challenges',
  'post /certificates/transfers',
  'post /certificates/transfers/redeem',
  'post /claims/{id}/payout',
  'post /connections',
  'post /connections/challenges',
  'post /deletion-requests',
  'post /payment-accounts',
  'post /payment-accounts/verifications',
  'post /security-devices/registration',
  'post /security-devices/registration/card',
  'post /security-devices/registration/complete',
  'post /security-devices/registration/otp',
  'post /security-devices/registration/verify',
  'post /transactions',
  'post /transactions/challenges',
  'post /transactions/quote',
];

const ALLOWED_ROUTES = [
  'post /account-freeze',
  'post /account-freeze/lift',
  'post /assets',
  'put /assets/{id}',
  'delete /assets/{id}',
  'post /bookmarks',
  'delete /bookmarks/{id}',
  'post /claims',
  'patch /claims/{id}',
  'delete /claims/{id}',
  'post /claims/{id}/documents',
  'delete /claims/{id}/documents/{documentId}',
  'post /claims/{id}/submit',
  'delete /connections/{id}',
  'post /connections/{id}/sync',
  'post /connections/sync',
  'post /contracts/sync',
  'delete /deletion-requests/{id}/closure',
  'delete /devices/{id}',
  'post /irp',
  'delete /irp/{id}',
  'post /irp/{id}/photo',
  'post /irp/{id}/submit',
  'post /me/photo',
  'delete /me/photo',
  'put /notification-prefs/member',
  'post /notifications/{id}/read',
  'post /notifications/read-all',
  'post /retirement',
  'post /retirement/preview',
  'post /schedule',
  'put /schedule/{id}',
  'delete /schedule/{id}',
  'post /tax-credit/preview',
  'put /tax-credit/salary-band',
  // Last, because it ends the session that calls the others.
  'post /auth/sign-out',
];

describe('the routes of a frozen account', () => {
  const memberRoutes = listProtectedRoutes(memberApi).map(({ method, path }) => `${method} ${path}`);
  const readRoutes = memberRoutes.filter((route) => route.startsWith('get '));

  /** Every request has the body of a valid payment, because that route validates it before it checks the freeze. */
  async function listRefusedRoutes(routes: string[]) {
    const payer = await freezeAccount(await createBorrower());
    const payment = createPaymentBody(payer);
    const refusedRoutes = [];
    for (const route of routes) {
      const [method, path] = route.split(' ');
      const { body } = await payer[method](fillPath(path), payment).set('Idempotency-Key', randomUUID());
      if (body.code === 'ACCOUNT_FROZEN') {
        refusedRoutes.push(route);
      }
    }
    return refusedRoutes;
  }

  it('classifies every mutating member route as blocked or allowed', () => {
    const mutatingRoutes = memberRoutes.filter((route) => !readRoutes.includes(route));

    expect([...BLOCKED_ROUTES, ...ALLOWED_ROUTES].sort()).toEqual(mutatingRoutes.sort());
  });

  it('refuses every blocked route', async () => {
    expect(await listRefusedRoutes(BLOCKED_ROUTES)).toEqual(BLOCKED_ROUTES);
  });

  it('refuses no read and no allowed route', async () => {
    expect(await listRefusedRoutes([...readRoutes, ...ALLOWED_ROUTES])).toEqual([]);
  });
});
