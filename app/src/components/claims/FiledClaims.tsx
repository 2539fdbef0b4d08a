import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { SuccessScreen } from '../shared/SuccessScreen';
import { ClaimLinksCard } from './ClaimLinksCard';

/** Ends a filing on several policies. */
export function FiledClaims({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claims = [claim, ...claim.siblingClaims];
  return (
    <SuccessScreen title={t('claims.filed.title', { claimCount: claims.length })} message={t('claims.filed.message')}>
      <ClaimLinksCard claims={claims} onOpen={(claimId) => navigation.navigate('Claim', { claimId })} />
    </SuccessScreen>
  );
}
