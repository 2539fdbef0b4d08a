import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims';
import { useFormatters } from '../../hooks/useFormatters';
import { LinkBanner } from '../shared/LinkBanner';

/** Offers the member's newest draft in place of a new claim. */
export function DraftReminder(): ReactNode {
  const { t } = useTranslation();
  const { formatProductName } = useFormatters();
  const navigation = useNavigation();
  const draft = useClaims().data?.find(({ state }) => state === 'draft');
  if (!draft) {
    return null;
  }
  return (
    <LinkBanner
      icon="create"
      tone="primary"
      title={t('common.draft.continue')}
      message={formatProductName(draft)}
      onPress={() => navigation.dispatch(StackActions.replace('EditClaim', { claimId: draft.id }))}
    />
  );
}
