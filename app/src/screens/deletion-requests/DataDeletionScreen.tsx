import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequests } from '../../api/deletionRequests';
import type { DeletionRequest } from '../../api/types';
import { FreezeGuard } from '../../components/account-freeze/FreezeGuard';
import { RequestStatus } from '../../components/deletion-requests/RequestStatus';
import { RequestSteps } from '../../components/deletion-requests/RequestSteps';
import { ErrorState } from '../../components/shared/ErrorState';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';

export function DataDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: requestList, error, refetch } = useDeletionRequests();
  // Once shown, a request stays on screen when it is done. A later visit starts a new one.
  const [shownRequest, setShownRequest] = useState<DeletionRequest | null>(null);

  if (!requestList) {
    return (
      <Screen title={t('deletion.title')} background="surface">
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton rowCounts={[4, 3]} />}
      </Screen>
    );
  }

  const openRequest = requestList.items.find(({ state }) => state === 'received');
  if (openRequest && openRequest.id !== shownRequest?.id) {
    setShownRequest(openRequest);
  }
  if (!shownRequest) {
    return (
      <FreezeGuard>
        <RequestSteps requestList={requestList} onCreated={setShownRequest} />
      </FreezeGuard>
    );
  }
  return (
    <RequestStatus
      request={requestList.items.find(({ id }) => id === shownRequest.id) ?? shownRequest}
      closureBlockers={requestList.closureBlockers}
    />
  );
}
