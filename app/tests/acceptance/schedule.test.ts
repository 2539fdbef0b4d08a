import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, toggleSwitch } from '../support/app';
import { expectLabel, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';

/** Adds "Rent" on the next January 31, and leaves the calendar on the February after it. */
async function addMonthlyItemFromJanuary31() {
  await launchAsMember('empty', 'schedule');
  await screen.findByText('Nothing this month');
  while (!screen.queryByText(/^January \d{4}$/)) {
    await pressButton('Next month');
  }
  await pressButton(/, Jan 31/);
  await pressButton('Add event');
  await fillField('Title', 'Rent');
  await pressControl('radio', 'Every month');
  await fillField('Amount (optional)', '700000');
  await pressButton('Save');
  await screen.findByText('Event saved');
  await pressButton('Next month');
}

it('repeats an item from January 31 on the last day of shorter months', async () => {
  await addMonthlyItemFromJanuary31();

  await expectLabel(/Feb 2[89], .*Added by you$/);
  await pressButton('Next month');
  await expectLabel(/Mar 31, .*Added by you$/);
  await pressButton('Next month');
  await expectLabel(/Apr 30, .*Added by you$/);
});

it('changes every repeat and keeps the 31st when a later repeat is edited', async () => {
  await addMonthlyItemFromJanuary31();

  await pressButton(/Rent/);
  await fillField('Amount (optional)', '750000');
  await pressButton('Save');

  await expectText('Total ₩750,000');
  await pressButton('Next month');
  await expectLabel(/Mar 31, .*Added by you$/);
  expect(screen.getByText('Total ₩750,000')).toBeOnTheScreen();
});

it('deletes every repeat of an item', async () => {
  await addMonthlyItemFromJanuary31();
  await pressButton(/Rent/);

  await pressButton('Delete event');
  await pressButton('Delete');
  await screen.findByText('Event deleted');
  await pressButton('Next month');

  await expectText('Nothing this month');
});

it('schedules the reminders of an item that is added', async () => {
  const { device } = await launchAsMember('empty', 'schedule');
  await toggleSwitch('Due-date reminders');
  await pressButton('Next month');
  await pressButton('Next month');
  await pressButton('Add event');
  await fillField('Title', 'Rent');
  await fillField('Amount (optional)', '700000');

  await pressButton('Save');

  await waitFor(() => expect(device.notifications.scheduled).toMatchObject([{ title: 'Payment reminder' }]));
});
