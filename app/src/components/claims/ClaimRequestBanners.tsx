import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims';
import { Banner } from '../shared/Banner';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

/** One banner for each claim that waits for the member's documents or account. */
export function ClaimRequestBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useClaims()
    .data?.filter(({ state, isPayoutRefused }) => state === 'more_info' || isPayoutRefused)
    .map(({ id, isPayoutRefused }) => (
      <Touchable key={id} onPress={() => navigation.navigate('Claim', { claimId: id })}>
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t(isPayoutRefused ? 'claims.refusedPayout.title' : 'claims.documentRequest')}
          trailing={<Icon name="chevron-forward" color="warning" />}
        />
      </Touchable>
    ));
}
