import { createCustomer, enrollCustomer, PIN, runJobs } from '../../dev/testing/backend';
import { createSubmittedClaim } from '../../dev/testing/claims';
import { matchTemplate, test } from '../support/screenshotTest';

test('data deletion', async ({ page, app, captureScreen }) => {
  const { deletion } = app.text;
  const customer = await app.signInNewMember('loan');
  await page.goto('/security');
  await app.getText(deletion.title).scrollIntoViewIfNeeded();
  await captureScreen('deletion-security', deletion.title);
  await app.pressButton(deletion.title);
  await captureScreen('deletion-request', deletion.data.question);
  await app.pressButton(deletion.data.submit);
  await app.pressDigits(PIN);
  await captureScreen('deletion-received', deletion.timeline.received);
  await runJobs(customer);
  await captureScreen('deletion-done', deletion.phases.done.title);
  await page.reload();
  await captureScreen('deletion-earlier', matchTemplate(deletion.lastDeleted));
  await page.goto('/contracts/loan');
  await captureScreen('deletion-retained-list', new RegExp(deletion.keptUnderLaw));
  await app.getText(new RegExp(deletion.keptUnderLaw)).click();
  await captureScreen('deletion-retained-detail', deletion.retainedContract);
});

test('a closure that waits', async ({ page, app, captureScreen }) => {
  const { deletion } = app.text;
  const customer = await createCustomer('full');
  await createSubmittedClaim(await enrollCustomer(customer));
  await app.signInCustomer(customer);
  await page.goto('/security/deletion');
  await page.getByRole('tab', { name: deletion.closeAccount }).click();
  await captureScreen('closure-request', deletion.blockers.open_claim);
  await app.pressButton(deletion.closure.submit);
  await app.pressDigits(PIN);
  await captureScreen('closure-waiting', deletion.phases.waiting.title);
});

test('a closure', async ({ page, app, captureScreen }) => {
  const { deletion } = app.text;
  const customer = await app.signInNewMember('empty');
  await page.goto('/security/deletion');
  await page.getByRole('tab', { name: deletion.closeAccount }).click();
  await app.pressButton(deletion.closure.submit);
  await app.pressDigits(PIN);
  await app.getText(deletion.keptUnderLaw).waitFor();
  await runJobs(customer);
  await captureScreen('closure-done', deletion.closed.title);
});
