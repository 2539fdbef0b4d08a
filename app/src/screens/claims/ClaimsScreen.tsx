import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims';
import { CLAIM_APPEARANCE } from '../../components/claims/claimAppearance';
import { ClaimRow } from '../../components/claims/ClaimRow';
import { OfflineNotice } from '../../components/connection/OfflineNotice';
import { Button } from '../../components/shared/Button';
import { PagedList } from '../../components/shared/PagedList';
import { ScreenFooter } from '../../components/shared/ScreenFooter';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { StatusView } from '../../components/shared/StatusView';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsOffline } from '../../state/connectionStore';

export function ClaimsScreen({ navigation }: RootScreenProps<'Claims'>): ReactNode {
  const { t } = useTranslation();
  const query = useClaims();
  const isOffline = useIsOffline();
  return (
    <ScreenFrame title={t('claims.title')} background="surface">
      <PagedList
        query={query}
        header={<OfflineNotice />}
        emptyContent={
          <StatusView {...CLAIM_APPEARANCE} title={t('claims.empty.title')} message={t('claims.empty.message')} />
        }
        renderItem={(claim) => <ClaimRow claim={claim} />}
      />
      <ScreenFooter>
        <Button label={t('claims.file')} isDisabled={isOffline} onPress={() => navigation.navigate('NewClaim')} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
