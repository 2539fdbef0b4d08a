import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSyncContracts } from '../../api/contracts';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTheme } from '../../theme/ThemeContext';
import { Banner } from '../shared/Banner';
import { IconButton } from '../shared/IconButton';

export function MissingContractsBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const sync = useSyncContracts();
  return (
    <Banner
      icon="alert-circle"
      tone="warning"
      title={t('assets.contractsMissing.title')}
      message={sync.error ? getErrorMessage(sync.error) : t('assets.contractsMissing.message')}
      trailing={
        sync.isPending ? (
          <ActivityIndicator color={colors.warning} aria-label={t('common.loading')} />
        ) : (
          <IconButton icon="refresh" label={t('common.retry')} onPress={sync.mutate} />
        )
      }
    />
  );
}
