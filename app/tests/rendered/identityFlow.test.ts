import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressDigits } from '../support/app';
import { expectAlert, expectText } from '../support/expectations';
import { acceptTerms } from '../support/journeys';
import { createEmptyResponse, createProblem } from '../support/stubApi';
import { launchStubbedGuest } from '../support/stubbedApp';

const JOIN_API = {
  'POST /join/validate-detail': ({ body }) => JSON.parse(body),
  'POST /join/sms': () => ({
    verificationId: 'verification-1',
    expiresInSeconds: 180,
    resendAfterSeconds: 60,
    codeLength: 6,
  }),
  'POST /join/verify': () => ({ verificationToken: 'token-1', isMember: false }),
  'POST /join/validate-pin': createEmptyResponse,
};

async function openCodeStep(handlers = {}) {
  await launchStubbedGuest('join', { ...JOIN_API, ...handlers });
  await fillField('Name', '김서연');
  await pressButton('Next');
  await fillField('Date of birth', '1985-03-01');
  await pressButton('Next');
  await fillField('Mobile number', '01012345678');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

async function openPinStep(handlers = {}) {
  await openCodeStep(handlers);
  await fillField('6-digit code', '482913');
  await acceptTerms();
}

function advanceClock(seconds: number) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + seconds * 1000);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it('keeps an answer when the member steps back', async () => {
  await openCodeStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('01012345678');
});

it('leaves a started form only after confirmation', async () => {
  await launchStubbedGuest('join');
  await fillField('Name', '김서연');
  await pressButton('Back');

  await pressButton('Leave');

  await expectText('Join with your mobile number.');
});

it('offers a new code after 60 seconds', async () => {
  await openCodeStep();
  expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  advanceClock(60);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled());
});

it('reports the code as expired after 3 minutes', async () => {
  await openCodeStep();

  advanceClock(180);

  await expectAlert('This code has expired. Ask for a new one.');
});

it('shows the attempts left after a wrong code', async () => {
  await openCodeStep({ 'POST /join/verify': () => createProblem(403, 'CODE_INCORRECT', { remainingAttempts: 4 }) });

  await fillField('6-digit code', '482 913');

  await expectAlert('That code isn’t right. Attempts left: 4');
});

it('requires every consent', async () => {
  await openCodeStep();
  await fillField('6-digit code', '482913');
  await pressControl('checkbox', 'Agree to all');

  await pressControl('checkbox', 'Use of personal data');

  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeDisabled();
});

it('starts the PIN again when the two entries differ', async () => {
  await openPinStep();
  await pressDigits('135790');
  await screen.findByText('Enter it once more');

  await pressDigits('135791');

  await expectAlert('The two didn’t match. Start again.');
});

it('verifies again with the details kept when the verification has expired', async () => {
  await openPinStep({ 'POST /join/validate-pin': () => createProblem(401, 'VERIFICATION_TOKEN_INVALID') });

  await pressDigits('135790');

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue('김서연'));
});
