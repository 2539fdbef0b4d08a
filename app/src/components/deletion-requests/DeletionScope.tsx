import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../settings/SettingsRow';
import { Card } from '../shared/Card';
import { GroupTitle } from '../shared/SectionTitle';

const PERSONAL_DATA = [
  { name: 'assets', icon: 'pie-chart' },
  { name: 'plans', icon: 'calendar' },
  { name: 'photos', icon: 'image' },
  { name: 'drafts', icon: 'document-attach' },
] as const;

const ACCOUNT_DATA = [{ name: 'account', icon: 'key' }] as const;

const RETAINED_RECORDS = [
  { name: 'contracts', icon: 'document-text' },
  { name: 'transactions', icon: 'receipt' },
  { name: 'claims', icon: 'medkit' },
] as const;

export function RemovedData({ closesAccount }: { closesAccount: boolean }): ReactNode {
  const { t } = useTranslation();
  const entries = closesAccount ? [...ACCOUNT_DATA, ...PERSONAL_DATA] : PERSONAL_DATA;
  return (
    <>
      <GroupTitle title={t('deletion.removedTitle')} />
      <Card>
        {entries.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone="error"
            title={t(`deletion.removed.${name}.title`)}
            subtitle={t(`deletion.removed.${name}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}

export function RetainedRecords(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <GroupTitle title={t('deletion.keptUnderLaw')} />
      <Card>
        {RETAINED_RECORDS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deletion.retained.${name}.title`)}
            subtitle={t(`deletion.retained.${name}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}
