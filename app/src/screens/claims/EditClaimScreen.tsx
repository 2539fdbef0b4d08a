import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import type { Claim } from '../../api/types';
import { FreezeGuard } from '../../components/account-freeze/FreezeGuard';
import { ClaimDraftSteps } from '../../components/claims/ClaimDraftSteps';
import { ClaimLoader } from '../../components/claims/ClaimLoader';
import { FiledClaims } from '../../components/claims/FiledClaims';
import { PayoutAccountStep } from '../../components/claims/PayoutAccountStep';
import { RequestedDocumentsStep } from '../../components/claims/RequestedDocumentsStep';
import type { RootScreenProps } from '../../navigation/routes';

export function EditClaimScreen({ route }: RootScreenProps<'EditClaim'>): ReactNode {
  return (
    <ClaimLoader claimId={route.params.claimId}>{(claim) => <ClaimEditor key={claim.id} claim={claim} />}</ClaimLoader>
  );
}

function ClaimEditor({ claim }: { claim: Claim }): ReactNode {
  const [isOpenedAsDraft] = useState(claim.state === 'draft');
  if (claim.state === 'draft') {
    return <ClaimDraftSteps claim={claim} />;
  }
  if (isOpenedAsDraft && claim.siblingClaims.length > 0) {
    return <FiledClaims claim={claim} />;
  }
  if (claim.isPayoutRefused) {
    return (
      <FreezeGuard>
        <PayoutAccountStep claim={claim} />
      </FreezeGuard>
    );
  }
  return claim.state === 'more_info' ? <RequestedDocumentsStep claim={claim} /> : <StatusRedirect claimId={claim.id} />;
}

/** Replaces the form once the claim is submitted, here or on another channel. */
function StatusRedirect({ claimId }: { claimId: string }): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => navigation.dispatch(StackActions.popTo('Claim', { claimId })), [navigation, claimId]),
  );
  return null;
}
