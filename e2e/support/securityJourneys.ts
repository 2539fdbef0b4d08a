import { type Customer, PIN } from '../../dev/testing/backend';
import type { AppDriver } from './AppDriver';

export async function chooseCertificateFile(app: AppDriver, buffer: Buffer): Promise<void> {
  await app.chooseFiles(app.text.certificates.file.choose, [
    { name: '인증서.pfx', mimeType: 'application/x-pkcs12', buffer },
  ]);
}

/** The PIN and the 1-won code that start a security device's registration. */
export async function authorizeRegistration(app: AppDriver, customer: Customer): Promise<void> {
  await app.pressButton(app.text.paymentAccounts.number.submit);
  await app.pressDigits(PIN);
  await app.enterReceivedCode(app.text.paymentAccounts.code.label, customer);
}

export async function confirmLargeRepayment(app: AppDriver): Promise<void> {
  const { common, payments } = app.text;
  await app.page.goto('/contracts');
  await app.getText(payments.action.repayment).click();
  await app.fillField(payments.amount.label, '1500000');
  await app.pressButton(common.next);
  await app.pressButton(/1,500,000/);
}
