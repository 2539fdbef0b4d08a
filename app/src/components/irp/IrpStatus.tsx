import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpDraftApi } from '../../api/irp';
import { useReloadNotifiedData } from '../../api/notifications';
import type { IrpApplication } from '../../api/types';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOffline } from '../../state/connectionStore';
import type { Tone } from '../../theme/colors';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Badge } from '../shared/Badge';
import { Button, type ButtonProps } from '../shared/Button';
import { DeleteDraftButton } from '../shared/DeleteDraftButton';
import { Screen } from '../shared/Screen';
import { StatusCard } from '../shared/StatusCard';
import { IrpDetailsCard } from './IrpDetailsCard';
import { IrpTimeline } from './IrpTimeline';

const STATE_TONES: Record<IrpApplication['state'], Tone> = {
  draft: 'neutral',
  submitted: 'primary',
  approved: 'success',
  rejected: 'error',
};

export function IrpStatus({
  application,
  maxMonthlyKrw,
}: {
  application: IrpApplication;
  maxMonthlyKrw: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteDraft } = useIrpDraftApi();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(useReloadNotifiedData());
  const { id, state, contractId, rejectionReason } = application;
  const stage = contractId === null ? state : 'opened';
  const formAction = { isDisabled: isOffline, onPress: () => navigation.navigate('IrpApplication') };

  function getMainAction(): ButtonProps | null {
    if (contractId !== null) {
      return { label: t('irp.viewContract'), onPress: () => navigation.navigate('ContractDetail', { contractId }) };
    }
    if (state === 'draft') {
      return { ...formAction, label: t('common.draft.continue') };
    }
    return state === 'rejected' ? { ...formAction, label: t('irp.applyAgain') } : null;
  }

  const mainAction = getMainAction();
  return (
    <Screen
      title={t('irp.title')}
      refreshControl={refreshControl}
      footer={mainAction && <Button {...mainAction} />}
      aside={
        <>
          <IrpDetailsCard application={application} />
          {stage === 'draft' && <DeleteDraftButton onDelete={() => deleteDraft(id)} />}
          {stage === 'opened' && maxMonthlyKrw !== '0' && (
            <Button {...formAction} label={t('irp.openAnother')} variant="text" size="small" />
          )}
        </>
      }
    >
      <OfflineNotice />
      <StatusCard
        badge={<Badge label={t(`irp.states.${state}`)} tone={STATE_TONES[state]} />}
        title={t(`irp.status.${stage}.title`)}
        message={rejectionReason ?? t(`irp.status.${stage}.message`)}
      />
      <IrpTimeline application={application} />
    </Screen>
  );
}
