import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoginRecords } from '../../api/devices';
import { SIGN_IN_METHOD_ICONS } from '../../components/auth/signInMethodIcons';
import { Badge } from '../../components/shared/Badge';
import { Banner } from '../../components/shared/Banner';
import { IconTile } from '../../components/shared/IconTile';
import { ListRow } from '../../components/shared/ListRow';
import { PagedList } from '../../components/shared/PagedList';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { useFormatters } from '../../hooks/useFormatters';

export function LoginHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useLoginRecords();
  return (
    <ScreenFrame title={t('security.history.title')} background="surface">
      <PagedList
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
      />
    </ScreenFrame>
  );
}
