import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, FlatList } from 'react-native';
import { getToday } from '../../src/lib/dates';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  pressDigits,
  pullToRefresh,
  storeSignIn,
} from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { signOut } from '../support/journeys';
import {
  createDeferred,
  createEmptyResponse,
  createPage,
  createProblem,
  createStubApi,
  TOKENS,
} from '../support/stubApi';
import { launchStubbedGuest, launchStubbedMember } from '../support/stubbedApp';
import { EXHIBITION, POEM } from '../support/stubCulture';
import { createTestDevice } from '../support/testDevice';

const HANDLERS = {
  'GET /culture': () => createPage(EXHIBITION),
  'GET /culture/today': () => ({ date: getToday(), item: POEM }),
  'GET /culture/poem-1': () => POEM,
  'GET /culture/exhibition-1': () => EXHIBITION,
};

describe('the Culture tab', () => {
  it('says so when nothing is published', async () => {
    await launchStubbedGuest('culture');

    await expectText('The shelves are being filled');
  });

  it('loads the list on retry after a failure', async () => {
    const listItems = jest.fn(HANDLERS['GET /culture']).mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR'));
    await launchStubbedGuest('culture', { 'GET /culture': listItems });

    await pressButton('Try again');

    await expectText('The Moon Jar');
  });

  it('searches once typing has paused', async () => {
    const listItems = jest.fn((_init, query) => (query.has('search') ? createPage() : createPage(EXHIBITION)));
    await launchStubbedGuest('culture', { 'GET /culture': listItems });
    await pressButton('Search');
    const field = screen.getByLabelText('Title, author or venue');

    fireEvent.changeText(field, 'ja');
    await fillField('Title, author or venue', 'jazz');

    await screen.findByText('No results');
    expect(listItems.mock.calls.map(([, query]) => query.get('search'))).toEqual([null, 'jazz']);
  });

  it('closes the search on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchStubbedGuest('culture', HANDLERS);
    await pressButton('Search');
    const [, handleBackPress] = addListener.mock.lastCall;
    addListener.mockRestore();

    await act(async () => handleBackPress());

    await expectRole('button', { name: 'Search' });
  });

  it('appends the next page at the end of the list', async () => {
    await launchStubbedGuest('culture', {
      'GET /culture': (_init, query) =>
        query.get('cursor') === 'next' ? createPage(POEM) : { items: [EXHIBITION], nextCursor: 'next' },
    });
    await screen.findByText('The Moon Jar');

    await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));

    await expectText('First Snow');
  });

  it('marks an item in the other language', async () => {
    await launchStubbedGuest('culture', { 'GET /culture': () => createPage({ ...POEM, language: 'ko' }) });

    await expectText('Literature · Korean');
  });

  it('draws artwork for an image that fails to load', async () => {
    await launchStubbedGuest('culture', HANDLERS);
    const image = await screen.findByTestId('cover-image', { includeHiddenElements: true });

    await act(async () => fireEvent(image, 'error', { nativeEvent: { error: 'Not found' } }));

    expect(screen.getByTestId('cover-artwork', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('an item', () => {
  it('shows the venue and dates of an event', async () => {
    await launchStubbedGuest('culture/exhibition-1', HANDLERS);

    await expectText('River Gallery');
    expect(screen.getByText('Jan 5, 2020 – Feb 28, 2099')).toBeOnTheScreen();
  });

  it('is shared as its web address', async () => {
    const device = await launchStubbedMember('culture/poem-1', HANDLERS);

    await pressButton('Share');

    expect(device.linkSharing.shareLink).toHaveBeenCalledWith({
      title: 'First Snow',
      url: 'http://api.test/culture/poem-1',
    });
  });

  it('leaves the loaded list once the server has answered 404', async () => {
    await launchStubbedGuest('culture', { 'GET /culture': () => createPage(EXHIBITION) });
    await pressButton(/^The Moon Jar/);
    await screen.findByText('This isn’t available');

    await pressButton('Back');

    expect(screen.queryByText('The Moon Jar')).toBeNull();
  });

  it('is readable by a guest after an offline cold start', async () => {
    const device = createTestDevice(createStubApi(HANDLERS));
    await launchApp(device);
    await screen.findByText('First Snow');
    screen.unmount();
    device.network.disconnect();

    await launchApp(device, 'culture/poem-1');

    await expectText('I took my broom.');
  });

  it('has its corrected text offline once a list has loaded it', async () => {
    const exhibition = { ...EXHIBITION };
    const device = await launchStubbedMember('', { ...HANDLERS, 'GET /culture': () => createPage(exhibition) });
    await pressButton(/The Moon Jar/);
    await screen.findByText('Forty white jars.');
    await pressButton('Back');
    exhibition.body = 'Fifty white jars.';
    await pullToRefresh();
    await act(async () => device.network.disconnect());

    await pressButton(/The Moon Jar/);

    await expectText('Fifty white jars.');
  });

  it('is listed offline under a kind that was never opened', async () => {
    const device = await launchStubbedMember('', HANDLERS);
    await screen.findByText('The Moon Jar');
    await act(async () => device.network.disconnect());
    await pressControl('tab', 'Culture');

    await pressControl('radio', 'Exhibitions');

    await expectText('The Moon Jar');
  });

  it('stays on Home after an offline sign-out', async () => {
    const device = await launchStubbedMember('', HANDLERS);
    await screen.findByText('The Moon Jar');
    await act(async () => device.network.disconnect());

    await signOut();

    expect(screen.getByText('The Moon Jar')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('lists literature when nothing else is published', async () => {
    await launchStubbedGuest('', {
      'GET /culture': (_init, query) => (query.get('kind') === 'literature' ? createPage(POEM) : createPage()),
    });

    await expectText('First Snow');
  });

  it('drops an unpublished item on the return from another tab', async () => {
    let items = [EXHIBITION];
    await launchStubbedGuest('', { 'GET /culture': () => createPage(...items) });
    await screen.findByText('The Moon Jar');
    await pressControl('tab', 'Assets');
    items = [];
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await pressControl('tab', 'Home');
    clock.mockRestore();

    await expectText('The shelves are being filled');
  });
});

describe('a bookmark', () => {
  async function startBookmarkRequest() {
    const response = createDeferred();
    await launchStubbedMember('culture/poem-1', { ...HANDLERS, 'POST /bookmarks': () => response.promise });
    await pressButton('Bookmark First Snow');
    return response;
  }

  it('shows before the server answers', async () => {
    const response = await startBookmarkRequest();

    await expectRole('button', { name: 'Remove bookmark from First Snow' });
    // Ends the request, whose timeout would outlive the test.
    await act(async () => response.resolve(createEmptyResponse()));
  });

  it('is withdrawn with a message if its request fails', async () => {
    const response = await startBookmarkRequest();

    await act(async () => response.resolve(createProblem(500, 'INTERNAL_ERROR')));

    await expectText(/^We couldn’t change your bookmark/);
    await expectRole('button', { name: 'Bookmark First Snow' });
  });

  it('leaves the list of bookmarks when it is removed', async () => {
    let items = [POEM];
    await launchStubbedMember('culture', {
      ...HANDLERS,
      'GET /bookmarks': () => createPage(...items),
      'GET /bookmarks/ids': () => ({ items: items.map(({ id }) => id) }),
      'DELETE /bookmarks/poem-1': () => {
        items = [];
        return createEmptyResponse();
      },
    });
    await pressControl('radio', 'Bookmarks');

    await pressButton('Remove bookmark from First Snow');

    await expectText('No bookmarks yet');
  });

  describe('of a guest on Home', () => {
    async function startSignInFromPrompt() {
      const addBookmark = jest.fn(createEmptyResponse);
      const device = createTestDevice(
        createStubApi({ ...HANDLERS, 'POST /auth/pin': () => TOKENS, 'POST /bookmarks': addBookmark }),
      );
      await storeSignIn(device, { ...TOKENS, refreshToken: undefined });
      await launchApp(device);
      await pressButton('Bookmark First Snow');
      await pressButton('Sign in');
      return addBookmark;
    }

    it('is saved after sign-in', async () => {
      const addBookmark = await startSignInFromPrompt();

      await pressDigits('135790');

      await waitFor(() => expect(addBookmark).toHaveBeenCalledTimes(1));
    });

    it('is dropped if that sign-in is abandoned', async () => {
      const addBookmark = await startSignInFromPrompt();
      await pressButton(/^(Back|Close)$/);
      await pressButton('Sign in');

      await pressDigits('135790');

      await screen.findByText(/^Hello/);
      expect(addBookmark).not.toHaveBeenCalled();
    });
  });
});
