import { enrollCustomer, PIN } from '../../../dev/testing/backend';
import { CERTIFICATE_PASSWORD, downloadCertificate } from '../../../dev/testing/credentials';
import { fillField, pressButton, pressDigits } from '../support/app';
import { expectAlert, expectText } from '../support/expectations';
import { launchAsMember, openSignInMethod, signOut } from '../support/journeys';

async function chooseFile({ device }, file: Buffer) {
  device.certificateFiles.pickedFile = file;
  await pressButton('Choose files');
}

async function registerCertificate() {
  await fillField('Certificate password', CERTIFICATE_PASSWORD);
  await pressButton('Next');
  await pressDigits(PIN);
}

it('signs in with an imported certificate', async () => {
  const member = await launchAsMember('loan', 'security/certificates/add');
  await chooseFile(member, await downloadCertificate(member.customer));
  await registerCertificate();
  await pressButton('Done');
  await signOut();
  for (const name of ['Sign in', 'Other ways to sign in', 'Joint certificate']) {
    await pressButton(name);
  }
  await fillField('Certificate password', CERTIFICATE_PASSWORD);

  await pressButton('Sign in');

  await expectText('Hello, 서연');
});

it('receives a certificate by its transfer code', async () => {
  const { customer } = await launchAsMember('loan', 'security/certificates/add');
  const { accessToken } = await enrollCustomer(customer, 'web');
  const response = await fetch(`${process.env.TEST_SERVER_URL}/api/certificates/transfers`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      bundle: { format: 'pkcs12', pkcs12: (await downloadCertificate(customer)).toString('base64') },
    }),
  });
  await pressButton('Receive from my PC');
  await fillField('13-digit code', (await response.json()).code);
  await pressButton('Next');

  await registerCertificate();

  await expectText('Certificate registered');
});

it.each([
  ['valid', 'wrong password', /isn’t this certificate’s password/],
  ['expired', CERTIFICATE_PASSWORD, /This certificate expired on \w+ \d+, \d{4}/],
  ['revoked', CERTIFICATE_PASSWORD, /was revoked/],
  ['self_signed', CERTIFICATE_PASSWORD, /doesn’t accept certificates from this issuer/],
  ['valid', CERTIFICATE_PASSWORD, /isn’t registered/],
])('refuses sign-in with an unregistered %s certificate and "%s"', async (status, password, expectedMessage) => {
  const member = await openSignInMethod('Joint certificate');
  await chooseFile(member, await downloadCertificate(member.customer, status));
  await fillField('Certificate password', password);

  await pressButton('Sign in');

  await expectAlert(expectedMessage);
});

it('refuses a file that is not a certificate', async () => {
  const member = await launchAsMember('loan', 'security/certificates/add');

  await chooseFile(member, Buffer.from('<html></html>'));

  await expectAlert(/isn’t a certificate/);
});

it('refuses an unknown transfer code', async () => {
  await launchAsMember('loan', 'security/certificates/add');
  await pressButton('Receive from my PC');
  await fillField('13-digit code', '1234 5678 90123');

  await pressButton('Next');

  await expectAlert(/wrong or no longer valid/);
});
