import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCertificateProviders } from '../../api/certificateSignIn';
import type { CertificateProvider } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { Avatar } from '../shared/Avatar';
import { Card } from '../shared/Card';
import { ErrorText } from '../shared/ErrorText';
import { ListRow } from '../shared/ListRow';
import { QueryView } from '../shared/QueryView';
import { Skeleton } from '../shared/Skeleton';

interface ProviderListProps {
  kind: CertificateProvider['kind'];
  /** A rejection is shown below the list. */
  onSelect: (provider: CertificateProvider) => Promise<void>;
}

export function ProviderList({ kind, onSelect }: ProviderListProps): ReactNode {
  const { t } = useTranslation();
  const { selectTranslation } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const query = useCertificateProviders();
  const selectMutation = useMutation({ mutationFn: onSelect });

  function renderProvider(provider: CertificateProvider): ReactNode {
    const { code, isAvailable } = provider;
    const name = selectTranslation(provider.name, provider.nameEn);
    return (
      <ListRow
        key={code}
        leading={<Avatar name={name} code={code} />}
        title={name}
        subtitle={isAvailable ? undefined : t('certificates.provider.unavailable')}
        subtitleColor="warning"
        trailing={
          selectMutation.isPending &&
          selectMutation.variables.code === code && <ActivityIndicator aria-label={t('common.loading')} />
        }
        trailingIcon={isAvailable ? 'chevron-forward' : undefined}
        onPress={isAvailable && !selectMutation.isPending ? () => selectMutation.mutate(provider) : undefined}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton rowCounts={[3]} />}>
      {({ items }) => {
        const providers = items.filter((provider) => provider.kind === kind);
        return (
          <>
            {providers.length > 0 ? (
              <Card>{providers.map(renderProvider)}</Card>
            ) : (
              <ErrorText message={t('errors.CERTIFICATE_PROVIDER_UNAVAILABLE')} />
            )}
            {selectMutation.error && <ErrorText message={getErrorMessage(selectMutation.error)} />}
          </>
        );
      }}
    </QueryView>
  );
}
