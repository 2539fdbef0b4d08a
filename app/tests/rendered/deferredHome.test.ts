import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { ASSETS_KEY } from '../../src/api/assets';
import { Deferred } from '../../src/components/shared/Deferred';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { expectText } from '../support/expectations';
import { createDeferred, createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

jest.mock('../../src/components/shared/Deferred');

/** Replaces `Deferred`, whose background render can take longer than a failing request. */
function DeferredUntilOverviewFails({ children }) {
  const { queryClient } = useRuntime();
  const status = useSyncExternalStore(
    (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    () => queryClient.getQueryState(ASSETS_KEY)?.status,
  );
  return status === 'error' && children;
}

it("shows a net worth failure that precedes the mount of Home's body", async () => {
  jest.mocked(Deferred).mockImplementation(DeferredUntilOverviewFails);
  const response = createDeferred();
  await launchStubbedMember('', { 'GET /assets': () => response.promise });
  await expectText(/서연/);

  response.resolve(createProblem(500, 'INTERNAL_ERROR'));

  await expectText('We couldn’t load your net worth.');
});
