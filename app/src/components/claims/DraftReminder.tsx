import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../shared/Banner';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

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
    <Touchable onPress={() => navigation.dispatch(StackActions.replace('EditClaim', { claimId: draft.id }))}>
      <Banner
        icon="create"
        tone="primary"
        title={t('common.draft.continue')}
        message={formatProductName(draft)}
        trailing={<Icon name="chevron-forward" color="primary" />}
      />
    </Touchable>
  );
}
