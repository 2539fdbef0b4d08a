import { screen, waitFor } from '@testing-library/react-native';
import { PIN } from '../../../dev/testing/backend';
import { answerCardQuestion, issueSecurityCard } from '../../../dev/testing/credentials';
import { fillField, pressButton, pressDigits } from '../support/app';
import { expectText } from '../support/expectations';
import { enterReceivedCode, enterRepayment, launchAsMember, resetPin, verifyIdentity } from '../support/journeys';

/** From the register prompt of a 1,500,000 won repayment, through the PIN and the 1-won code. */
async function authorizeRegistration(deviceName: string) {
  const { customer, device } = await launchAsMember('loan', 'contracts');
  await enterRepayment('1500000');
  for (const name of ['Repay ₩1,500,000', deviceName, 'Send me ₩1']) {
    await pressButton(name);
  }
  await pressDigits(PIN);
  await enterReceivedCode('4-digit code', customer);
  return { customer, device };
}

/** From the first step of an OTP's registration to the result of the repayment that opened it. */
async function payWithNewOtp(customer) {
  await pressButton('Send me ₩1');
  await pressDigits(PIN);
  await enterReceivedCode('4-digit code', customer);
  await pressButton('Done');
  await pressButton('Use this code');
  await pressDigits(PIN);
}

async function readCardAnswer(card) {
  const question = await screen.findByText(/^First 2 digits/);
  return answerCardQuestion(card, question.props.children);
}

async function registerCard() {
  const { customer } = await authorizeRegistration('Security card');
  const card = await issueSecurityCard(customer);
  await fillField('Serial number', card.serial);
  await pressButton('Next');
  await fillField('4 digits, in that order', await readCardAnswer(card));
  await pressButton('Register');
  await pressButton('Done');
  return { customer, card };
}

async function payWithCardAnswer(answer: string) {
  await fillField('4 digits, in that order', answer);
  await pressButton('Next');
  await pressDigits(PIN);
}

async function payWithWrongCardAnswer(card) {
  await payWithCardAnswer((await readCardAnswer(card)) === '0000' ? '1111' : '0000');
}

it('registers an OTP from the prompt and pays the kept amount with one tap', async () => {
  await authorizeRegistration('Digital OTP');
  await pressButton('Done');
  await pressButton('Use this code');

  await pressDigits(PIN);

  await expectText('₩1,500,000 repaid');
});

it('registers a security card from the prompt and pays the kept amount with it', async () => {
  const { card } = await registerCard();

  await payWithCardAnswer(await readCardAnswer(card));

  await expectText('₩1,500,000 repaid');
});

it('pays with a new OTP when the card is not at hand', async () => {
  const { customer } = await registerCard();

  await pressButton('No card at hand? Register an OTP');
  await payWithNewOtp(customer);

  await expectText('₩1,500,000 repaid');
});

it('returns to the card with the attempts left after a wrong answer', async () => {
  const { card } = await registerCard();

  await payWithWrongCardAnswer(card);

  await screen.findByLabelText('4 digits, in that order');
  expect(screen.getByRole('alert')).toHaveTextContent('That code wasn’t right. Attempts left: 2');
});

it('offers to replace a card that 3 wrong answers suspended', async () => {
  const { card } = await registerCard();

  for (let attemptCount = 0; attemptCount < 3; attemptCount++) {
    await payWithWrongCardAnswer(card);
  }

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Security card' })).toHaveTextContent(/Suspended.*Replace/),
  );
});

it('shows the time left when a PIN reset holds registration', async () => {
  const { customer } = await launchAsMember('loan', 'reset-password');
  await verifyIdentity(customer);
  await resetPin();
  await pressButton('Settings');
  await pressButton('Security');

  await pressButton('Digital OTP');

  await expectText('24 hr left');
});

describe('an OTP that this phone does not hold', () => {
  async function openCodeEntry() {
    const { customer, device } = await authorizeRegistration('Digital OTP');
    await pressButton('Done');
    await pressButton('Back');
    await device.secureStorage.removeItem(
      [...device.secureStorage.values.keys()].find((key) => key.startsWith('ondam.otp.')),
    );
    await pressButton('Repay ₩1,500,000');
    return customer;
  }

  async function payWithWrongCode() {
    await fillField('OTP code', '000000');
    await pressButton('Next');
    await pressDigits(PIN);
  }

  it('shows the attempts left after a wrong code', async () => {
    await openCodeEntry();

    await payWithWrongCode();

    await screen.findByLabelText('OTP code');
    expect(screen.getByRole('alert')).toHaveTextContent('That code wasn’t right. Attempts left: 4');
  });

  it('is replaced from the code entry', async () => {
    const customer = await openCodeEntry();

    await pressButton('No access to it? Register a new OTP');
    await payWithNewOtp(customer);

    await expectText('₩1,500,000 repaid');
  });

  it('offers a replacement after 5 wrong codes', async () => {
    await openCodeEntry();

    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await payWithWrongCode();
    }

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Digital OTP' })).toHaveTextContent(/Suspended.*Replace/),
    );
  });
});
