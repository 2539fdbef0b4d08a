import { MemberSession } from '../../src/api/http/MemberSession';
import { createDeferred, TOKENS } from '../support/stubApi';

const REQUEST = { url: 'http://api.test/api/contracts', method: 'GET', headers: {} };

it('withholds a response that arrives after the session closed', async () => {
  const response = createDeferred();
  const session = new MemberSession(TOKENS, { transport: () => response.promise });
  const pendingRequest = session.sendRequest(REQUEST);
  session.close();

  response.resolve({ status: 200, body: '{}' });

  await expect(pendingRequest).rejects.toMatchObject({ code: 'SESSION_ENDED' });
});

it('does not save tokens that arrive after the session closed', async () => {
  const refresh = createDeferred();
  const onRefreshed = jest.fn();
  const session = new MemberSession({ userId: TOKENS.userId }, { requestTokens: () => refresh.promise, onRefreshed });
  const pendingRequest = session.sendRequest(REQUEST);
  session.close();

  refresh.resolve(TOKENS);

  await expect(pendingRequest).rejects.toMatchObject({ code: 'SESSION_ENDED' });
  expect(onRefreshed).not.toHaveBeenCalled();
});
