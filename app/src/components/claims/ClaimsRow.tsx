import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims';
import { useFormatters } from '../../hooks/useFormatters';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { CLAIM_APPEARANCE } from './claimAppearance';

/** Opens the claim list, and names the state of the newest claim. */
export function ClaimsRow(): ReactNode {
  const { t } = useTranslation();
  const { formatProductName } = useFormatters();
  const navigation = useNavigation();
  const claim = useClaims().data?.[0];
  const stateLabel = claim && t(claim.isPayoutRefused ? 'claims.refusedPayout.badge' : `claims.states.${claim.state}`);
  return (
    <ListRow
      leading={<IconTile {...CLAIM_APPEARANCE} />}
      title={t('claims.title')}
      subtitle={claim ? `${formatProductName(claim)} · ${stateLabel}` : t('claims.summary')}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate('Claims')}
    />
  );
}
