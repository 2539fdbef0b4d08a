import {
  finishSyncs,
  linkInstitutions,
  setBirthDate,
  setConsentEnd,
  setInstitutionFailure,
} from '../../dev/testing/assets';
import { PIN } from '../../dev/testing/backend';
import { CERTIFICATE_PASSWORD, downloadCertificate } from '../../dev/testing/credentials';
import { matchTemplate, test } from '../support/screenshotTest';
import { chooseCertificateFile } from '../support/securityJourneys';

test('linking', async ({ page, app, captureScreen }) => {
  const { link, select, consent, progress, industries } = app.text.connections;
  const customer = await app.signInNewMember('empty');
  await linkInstitutions(customer, ['BANK000901']);
  await setInstitutionFailure(customer, 'BANK000902', '50001');
  await page.goto('/asset-hub');
  await app.pressButton(link);
  await app.fillField(select.search, 'xyz');
  await captureScreen('link-no-match', select.noMatch.title);
  await app.pressButton(app.text.common.clearSearch);
  await app.pressButton(select.selectAll);
  await page.getByRole('checkbox').last().click();
  await captureScreen('link-select', select.question);
  await page.getByRole('tab', { name: industries.card }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await app.pressButton(matchTemplate(select.submit));
  await captureScreen('link-consent', consent.question.link);
  await app.pressButton(consent.agree);
  await app.pressDigits(PIN);
  await captureScreen('link-running', matchTemplate(progress.caption));
  await finishSyncs(customer);
  await captureScreen('link-incomplete', progress.incomplete.title);
});

test('linking as a minor, then offline', async ({ page, app, captureScreen }) => {
  const { common, connections } = app.text;
  await setBirthDate(await app.signInNewMember('empty'), `${new Date().getFullYear() - 16}-01-01`);
  await page.goto('/connections/new');
  await app.pressButton(connections.select.selectAll);
  await page.context().setOffline(true);
  await captureScreen('link-minor-offline', common.offline.formPaused);
});

test('renewal with a certificate', async ({ page, app, captureScreen }) => {
  const { certificates, connections } = app.text;
  const customer = await app.signInOnFakePhone('empty');
  await page.goto('/security/certificates/add');
  await chooseCertificateFile(app, await downloadCertificate(customer));
  await app.submitField(certificates.password.label, CERTIFICATE_PASSWORD);
  await app.pressDigits(PIN);
  await app.getText(certificates.import.done).waitFor();
  await page.goto('/connections/new?institutionCodes=INVS000001');
  await captureScreen('link-renewal', connections.consent.useCertificate);
  await app.pressButton(connections.consent.useCertificate);
  await captureScreen('link-certificate', connections.consent.sign);
  await app.submitField(certificates.password.label, CERTIFICATE_PASSWORD);
  await app.getText(matchTemplate(connections.progress.caption)).waitFor();
  await finishSyncs(customer);
  await captureScreen('link-complete', connections.progress.complete.title);
});

test('connections', async ({ page, app, captureScreen }) => {
  const { common, connections } = app.text;
  const { detail, statuses, summaries, unlink } = connections;
  const customer = await app.signInNewMember('empty');
  await setInstitutionFailure(customer, 'BANK000902', '50001');
  await linkInstitutions(customer, ['BANK000901', 'BANK000902', 'BANK000903', 'CARD000001', 'INVS000001']);
  await finishSyncs(customer);
  await setConsentEnd(customer, 'BANK000903', 12);
  await setConsentEnd(customer, 'INVS000001', -7);
  await page.goto('/asset-hub');
  await app.pressButton(matchTemplate(connections.showAll));
  await app.scrollToCenter(app.getText(summaries.failed));
  await captureScreen('connections-card', summaries.failed);
  for (const status of ['failed', 'ending', 'expired'] as const) {
    await app.getText(matchTemplate(summaries[status])).click();
    await captureScreen(`connection-${status}`, statuses[status]);
    await app.pressButton(common.back);
  }
  await app.getText(connections.updated.now).click();
  await captureScreen('connection-current', detail.updateNow);
  await page.context().setOffline(true);
  await captureScreen('connection-offline', common.offline.disconnected);
  await page.context().setOffline(false);
  await app.pressButton(unlink.action);
  await captureScreen('connection-unlink', unlink.message);
  await page.goto('/connections/unknown');
  await captureScreen('connection-missing', detail.missing.title);
});

test('linking and a connection, loading and failed', async ({ page, app, captureScreen }) => {
  const { common, connections } = app.text;
  await app.signInNewMember('empty');
  await page.route('**/api/assets', () => undefined);
  await page.goto('/connections/new');
  await captureScreen('link-loading', connections.link);
  await page.goto('/connections/unknown');
  await captureScreen('connection-loading', connections.title);

  await page.route('**/api/assets', (route) => route.abort());
  await page.goto('/connections/new');
  await captureScreen('link-error', common.loadFailed);
  await page.goto('/connections/unknown');
  await captureScreen('connection-error', common.loadFailed);
});
