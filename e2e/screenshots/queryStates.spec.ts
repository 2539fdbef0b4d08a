import { once } from 'node:events';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/screenshotTest';

/** Screens that a URL opens, each with the request that its content waits for. */
const SCREENS = [
  { name: 'accounts', path: '/accounts', request: '/payment-accounts' },
  { name: 'banks', path: '/accounts/add', request: '/payment-accounts/banks' },
  { name: 'certificates', path: '/security/certificates', request: '/auth-methods' },
  { name: 'deletion', path: '/security/deletion', request: '/deletion-requests' },
  { name: 'notifications', path: '/notifications', request: '/notifications' },
  { name: 'otp', path: '/security/digital_otp', request: '/security-devices' },
  { name: 'result', path: '/transactions/unknown', request: '/transactions/unknown' },
  { name: 'security', path: '/security', request: '/auth-methods' },
  { name: 'security-devices', path: '/security/devices', request: '/devices' },
  { name: 'security-history', path: '/security/history', request: '/login-records' },
];

/** Withholds the responses to `request`, and returns the function that fails them. */
async function stallRequest({ page }: AppDriver, request: string): Promise<() => void> {
  const controller = new AbortController();
  const failure = once(controller.signal, 'abort');
  await page.route(`**/api${request}`, (route) => failure.then(() => route.fulfill({ status: 500, json: {} })));
  return () => controller.abort();
}

function waitForSkeleton({ page, text }: AppDriver): Promise<void> {
  return page.getByRole('progressbar', { name: text.common.loading }).last().waitFor();
}

test('loading and failed screens', async ({ page, app, captureScreen }) => {
  test.slow();
  await app.signInNewMember('loan');
  for (const { name, path, request } of SCREENS) {
    const failRequest = await stallRequest(app, request);
    await page.goto(path);
    await waitForSkeleton(app);
    await captureScreen(`${name}-loading`, /./);
    failRequest();
    await captureScreen(`${name}-error`, app.text.common.loadFailed);
    await page.unrouteAll();
  }
});

test('loading contracts', async ({ page, app, captureScreen }) => {
  const { contracts } = app.text;
  await app.signInNewMember('loan');
  await stallRequest(app, '/contracts');
  await page.goto('/contracts');
  await waitForSkeleton(app);
  await captureScreen('contracts-loading', contracts.groups.loan);

  await page.unrouteAll();
  await stallRequest(app, '/contracts/*');
  await page.reload();
  await app.getText(contracts.status.active).click();
  await waitForSkeleton(app);
  await captureScreen('detail-loading', contracts.headline.loan);
});

test('a quote that loads, fails and goes offline', async ({ page, context, app, captureScreen }) => {
  const { common, payments } = app.text;
  await app.signInNewMember('full');
  const failQuote = await stallRequest(app, '/transactions/quote');
  await page.goto('/contracts');
  await app.getText(payments.action.premium).click();
  await captureScreen('pay-confirm-loading', payments.confirm.title);
  failQuote();
  await captureScreen('pay-confirm-error', payments.unavailable);

  await page.unrouteAll();
  await app.pressButton(common.retry);
  await app.getText(payments.confirm.fee).waitFor();
  await context.setOffline(true);
  await captureScreen('pay-confirm-offline', common.offline.disconnected);
});

for (const [name, path, loadedText] of [
  ['accounts', '/accounts', /4821/],
  ['deletion', '/security/deletion', /IRP/],
] as const) {
  test(`${path} offline`, async ({ page, context, app, captureScreen }) => {
    await app.signInNewMember('loan');
    await page.goto(path);
    await app.getText(loadedText).waitFor();
    await context.setOffline(true);
    await page.getByRole('status').filter({ visible: true }).first().waitFor();
    await captureScreen(`${name}-offline`, loadedText);
  });
}

test('certificate providers that load and fail', async ({ page, app, captureScreen }) => {
  const { certificates, common, signIn } = app.text;
  const failProviders = await stallRequest(app, '/auth/cert/providers');
  await page.goto('/sign-in');
  await app.getText(signIn.methods.third_party_cert).click();
  await captureScreen('provider-loading', certificates.provider.question);
  failProviders();
  await captureScreen('provider-error', common.loadFailed);
});
