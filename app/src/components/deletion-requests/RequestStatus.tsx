import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletionRequest, DeletionRequestList } from '../../api/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StatusCard } from '../shared/StatusCard';
import { Timeline, type TimelineEntry } from '../shared/Timeline';
import { CancelClosureButton } from './CancelClosureButton';
import { ClosureBlockers } from './ClosureBlockers';
import { RetainedRecords } from './DeletionScope';

const PHASE_TONES = { deleting: 'primary', closing: 'primary', waiting: 'warning', done: 'success' } as const;

interface RequestStatusProps extends Pick<DeletionRequestList, 'closureBlockers'> {
  request: DeletionRequest;
}

export function RequestStatus({ request, closureBlockers }: RequestStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const phase = getPhase({ request, closureBlockers });
  const title = t(`deletion.phases.${phase}.title`);
  useAnnouncement(title);

  function createEntry(name: 'received' | 'deleted' | 'closed', reachedAt: string | null): TimelineEntry {
    return {
      status: reachedAt === null ? 'upcoming' : 'done',
      title: t(`deletion.timeline.${name}`),
      caption: reachedAt === null ? undefined : formatDateTime(reachedAt),
    };
  }
  const entries = [
    createEntry('received', request.requestedAt),
    createEntry('deleted', request.dataDeletedAt),
    ...(request.closesAccount ? [createEntry('closed', request.doneAt)] : []),
  ];

  return (
    <Screen
      title={t(request.closesAccount ? 'deletion.closeAccount' : 'deletion.title')}
      aside={
        <>
          {phase === 'waiting' && <ClosureBlockers blockers={closureBlockers} />}
          <RetainedRecords />
        </>
      }
      footer={
        phase === 'waiting' ? (
          <CancelClosureButton requestId={request.id} />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <OfflineNotice />
      <StatusCard
        badge={<Badge label={t(`deletion.phases.${phase}.badge`)} tone={PHASE_TONES[phase]} />}
        title={title}
        message={t(`deletion.phases.${phase}.message`)}
      />
      <Timeline entries={entries} />
    </Screen>
  );
}

function getPhase({ request, closureBlockers }: RequestStatusProps): keyof typeof PHASE_TONES {
  if (request.closesAccount) {
    return closureBlockers.length > 0 ? 'waiting' : 'closing';
  }
  return request.state === 'done' ? 'done' : 'deleting';
}
