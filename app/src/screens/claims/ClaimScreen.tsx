import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReloadNotifiedData } from '../../api/notifications';
import type { Claim, ClaimState } from '../../api/types';
import { ClaimDetails } from '../../components/claims/ClaimDetails';
import { ClaimLinksCard } from '../../components/claims/ClaimLinksCard';
import { ClaimLoader } from '../../components/claims/ClaimLoader';
import { ClaimStatusCard } from '../../components/claims/ClaimStatusCard';
import { ClaimTimeline } from '../../components/claims/ClaimTimeline';
import { DocumentGrid } from '../../components/claims/DocumentGrid';
import { OfflineNotice } from '../../components/connectivity/OfflineNotice';
import { Button, type ButtonProps } from '../../components/shared/Button';
import { Screen } from '../../components/shared/Screen';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsOffline } from '../../state/connectionStore';

export function ClaimScreen({ route }: RootScreenProps<'Claim'>): ReactNode {
  return <ClaimLoader claimId={route.params.claimId}>{(claim) => <ClaimStatus claim={claim} />}</ClaimLoader>;
}

function ClaimStatus({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // Large text would break the claim number across two lines of the header, so the status card shows it instead.
  const isCompact = useIsCompactLayout();
  const refreshControl = useRefreshControl(useReloadNotifiedData());
  const { id, claimNo, contractId, state } = claim;
  const submittedDocuments = claim.documents.filter(({ isSubmitted }) => isSubmitted);

  const editClaim = (): void => navigation.navigate('EditClaim', { claimId: id });
  const actions: Partial<Record<ClaimState, ButtonProps>> = {
    draft: { label: t('common.draft.continue'), isDisabled: isOffline, onPress: editClaim },
    more_info: { label: t('claims.addDocument'), isDisabled: isOffline, onPress: editClaim },
    approved: claim.isPayoutRefused
      ? { label: t('claims.refusedPayout.action'), isDisabled: isOffline, onPress: editClaim }
      : undefined,
    rejected: {
      label: t('claims.fileAgain'),
      variant: 'tonal',
      isDisabled: isOffline,
      onPress: () => navigation.navigate('NewClaim', { contractId }),
    },
    paid: {
      label: t('claims.viewContract'),
      variant: 'tonal',
      onPress: () => navigation.navigate('ContractDetail', { contractId }),
    },
  };
  const action = actions[state];

  return (
    <Screen
      title={claimNo && !isCompact ? t('claims.numberedTitle', { claimNo }) : t('claims.title')}
      refreshControl={refreshControl}
      footer={action && <Button {...action} />}
      aside={
        <>
          <ClaimDetails claim={claim} />
          {claim.siblingClaims.length > 0 && (
            <>
              <SectionTitle title={t('claims.siblingClaims')} />
              <ClaimLinksCard
                claims={claim.siblingClaims}
                onOpen={(claimId) => navigation.dispatch(StackActions.replace('Claim', { claimId }))}
              />
            </>
          )}
          {submittedDocuments.length > 0 && <SectionTitle title={t('claims.submittedDocuments')} />}
          <DocumentGrid claimId={id} documents={submittedDocuments} />
        </>
      }
    >
      <OfflineNotice />
      <ClaimStatusCard claim={claim} showsClaimNo={isCompact} />
      <ClaimTimeline claim={claim} />
    </Screen>
  );
}
