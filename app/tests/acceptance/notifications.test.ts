import { screen } from '@testing-library/react-native';
import { enrollCustomer } from '../../../dev/testing/backend';
import { createSubmittedClaim, decideClaim } from '../../../dev/testing/claims';
import { launchApp, pressButton } from '../support/app';
import { createMember } from '../support/claimJourneys';
import { expectRole, expectText } from '../support/expectations';

async function openTwoNotifications() {
  const { customer, tokens, device } = await createMember();
  await createSubmittedClaim(tokens);
  await decideClaim(customer, { decision: 'rejected', message: 'Cosmetic care isn’t covered.' });
  await enrollCustomer(customer, 'web');
  await launchApp(device);
  await pressButton('Notifications, 2 unread');
}

it.each([
  ['Your claim was rejected', 'We can’t pay this claim'],
  ['A new device signed in', 'Windows'],
])('opens the screen of "%s"', async (title, expectedText) => {
  await openTwoNotifications();

  await pressButton(title);

  await expectText(expectedText);
});

it('marks an opened notification as read', async () => {
  await openTwoNotifications();

  await pressButton('Your claim was rejected');

  await screen.findByText('We can’t pay this claim');
  await pressButton('Back');
  await pressButton('Back');
  await expectRole('button', { name: 'Notifications, 1 unread' });
});

it('marks all notifications as read', async () => {
  await openTwoNotifications();

  await pressButton('Mark all as read');

  await pressButton('Back');
  await expectRole('button', { name: 'Notifications' });
});
