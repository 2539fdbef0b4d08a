import { screen } from '@testing-library/react-native';
import { createCustomer, enrollCustomer, PIN } from '../../../dev/testing/backend';
import { publishCultureItem } from '../../../dev/testing/culture';
import { launchApp, pressButton, pressControl, pressDigits, storeSignIn } from '../support/app';
import { expectRole } from '../support/expectations';
import { createTestDevice } from '../support/testDevice';

function publishBook(title: string) {
  return publishCultureItem({
    kind: 'book',
    language: 'en',
    title,
    author: 'Ann Lee',
    body: 'Twelve essays on walking home.',
  });
}

it('prompts a guest who bookmarks to sign in, and keeps the item readable', async () => {
  const title = `Night Walks ${crypto.randomUUID()}`;
  await publishBook(title);
  await launchApp(createTestDevice());
  await pressControl('tab', 'Culture');
  await pressControl('radio', 'Books');
  await pressButton(`${title}, Book, Ann Lee`);

  await pressButton(`Bookmark ${title}`);

  expect(screen.getByText('Sign in to bookmark')).toBeOnTheScreen();
  expect(screen.getByText('Twelve essays on walking home.')).toBeOnTheScreen();
});

it('completes a guest’s bookmark after sign-in', async () => {
  const title = `Morning Walks ${crypto.randomUUID()}`;
  const itemId = await publishBook(title);
  const device = createTestDevice();
  await storeSignIn(device, { ...(await enrollCustomer(await createCustomer('empty'))), refreshToken: undefined });
  await launchApp(device, `culture/${itemId}`);
  await pressButton(`Bookmark ${title}`);
  await pressButton('Sign in');

  await pressDigits(PIN);

  await screen.findByText('Saved to your bookmarks');
  await pressButton('Explore more culture');
  await pressControl('radio', 'Bookmarks');
  await expectRole('button', { name: `${title}, Book, Ann Lee` });
});
