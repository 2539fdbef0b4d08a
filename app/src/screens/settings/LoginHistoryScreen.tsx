import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoginRecords } from '../../api/devices';
import { FreezeRow } from '../../components/account-freeze/FreezeRow';
import { SIGN_IN_METHOD_ICONS } from '../../components/auth/signInMethodIcons';
import { Badge } from '../../components/shared/Badge';
import { Banner } from '../../components/shared/Banner';
import { Card } from '../../components/shared/Card';
import { IconTile } from '../../components/shared/IconTile';
import { ListRow } from '../../components/shared/ListRow';
import { PagedListScreen } from '../../components/shared/PagedListScreen';
import { useFormatters } from '../../hooks/useFormatters';

export function LoginHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useLoginRecords();
  return (
    <PagedListScreen
      title={t('security.history.title')}
      query={query}
      header={<Banner message={t('security.history.notice')} />}
      renderItem={({ method, deviceName, success, at }) => (
        <ListRow
          leading={<IconTile icon={SIGN_IN_METHOD_ICONS[method]} tone={success ? 'neutral' : 'error'} />}
          title={t(`signIn.methods.${method}`)}
          subtitle={`${deviceName}\n${formatDateTime(at)}`}
          trailing={
            success ? (
              <Badge label={t('security.history.success')} tone="success" />
            ) : (
              <Badge label={t('security.history.failure')} tone="error" />
            )
          }
        />
      )}
      wideAside={
        <Card>
          <FreezeRow />
        </Card>
      }
    />
  );
}
