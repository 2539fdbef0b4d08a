import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthMethods } from '../../api/authMethods';
import type { AuthMethod } from '../../api/types';
import { CertificateGuide } from '../../components/certificates/CertificateGuide';
import { RegisteredCertificate } from '../../components/certificates/RegisteredCertificate';
import { Avatar } from '../../components/shared/Avatar';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { ListRow } from '../../components/shared/ListRow';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { GroupTitle } from '../../components/shared/SectionTitle';
import { Skeleton } from '../../components/shared/Skeleton';
import { StatusView } from '../../components/shared/StatusView';
import { WideCard } from '../../components/shared/WideCard';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasSecureStorage } from '../../hooks/useHasSecureStorage';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/routes';

export function CertificatesScreen({ navigation }: RootScreenProps<'Certificates'>): ReactNode {
  const { t } = useTranslation();
  const query = useAuthMethods();
  const hasSecureStorage = useHasSecureStorage();
  const isWide = useIsWideLayout();
  useCaptureBlock();
  return (
    <Screen
      title={t('certificates.title')}
      aside={isWide && <CertificateGuide />}
      footer={
        query.data && (
          <>
            <Button label={t('certificates.import.title')} onPress={() => navigation.navigate('ImportCertificate')} />
            {!hasSecureStorage && (
              <Button
                label={t('certificates.transfer.send')}
                variant="tonal"
                onPress={() => navigation.navigate('TransferCertificate')}
              />
            )}
          </>
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton rowCounts={[3]} />}>
        {({ items }) => <CertificateList methods={items} />}
      </QueryView>
    </Screen>
  );
}

function CertificateList({ methods }: { methods: AuthMethod[] }): ReactNode {
  const { t } = useTranslation();
  const { selectTranslation, formatRecentTime } = useFormatters();
  const jointCertificates = methods.filter(({ kind }) => kind === 'joint_cert');
  const usedProviders = methods.filter(({ kind }) => kind === 'third_party_cert' || kind === 'financial_cert');
  if (jointCertificates.length + usedProviders.length === 0) {
    return (
      <WideCard>
        <StatusView
          icon="ribbon"
          tone="primary"
          title={t('certificates.empty.title')}
          message={t('certificates.empty.message')}
        />
      </WideCard>
    );
  }
  return (
    <>
      {jointCertificates.length === 0 && (
        <Banner
          icon="ribbon"
          tone="primary"
          title={t('certificates.empty.title')}
          message={t('certificates.empty.message')}
        />
      )}
      {jointCertificates.map((method) => (
        <RegisteredCertificate key={method.id} method={method} />
      ))}
      {usedProviders.length > 0 && (
        <>
          <GroupTitle title={t('certificates.usedProviders')} />
          <Card>
            {usedProviders.map(({ id, credentialId, providerName, providerNameEn, registeredAt }) => {
              const name = selectTranslation(providerName ?? '', providerNameEn ?? '');
              return (
                <ListRow
                  key={id}
                  leading={<Avatar name={name} code={credentialId} />}
                  title={name}
                  subtitle={t('certificates.lastUsed', { time: formatRecentTime(registeredAt) })}
                />
              );
            })}
          </Card>
        </>
      )}
    </>
  );
}
