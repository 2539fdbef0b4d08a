import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims';
import { CLAIM_APPEARANCE } from '../../components/claims/claimAppearance';
import { ClaimRow } from '../../components/claims/ClaimRow';
import { OfflineNotice } from '../../components/connectivity/OfflineNotice';
import { CoverageRow } from '../../components/coverage/CoverageRow';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { PagedListScreen } from '../../components/shared/PagedListScreen';
import { StatusView } from '../../components/shared/StatusView';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsOffline } from '../../state/connectionStore';

export function ClaimsScreen({ navigation }: RootScreenProps<'Claims'>): ReactNode {
  const { t } = useTranslation();
  const query = useClaims();
  const isOffline = useIsOffline();
  return (
    <PagedListScreen
      title={t('claims.title')}
      query={query}
      header={<OfflineNotice />}
      emptyContent={
        <StatusView {...CLAIM_APPEARANCE} title={t('claims.empty.title')} message={t('claims.empty.message')} />
      }
      renderItem={(claim) => <ClaimRow claim={claim} />}
      wideAside={
        <Card>
          <CoverageRow />
        </Card>
      }
      footer={
        <Button label={t('claims.file')} isDisabled={isOffline} onPress={() => navigation.navigate('NewClaim')} />
      }
    />
  );
}
