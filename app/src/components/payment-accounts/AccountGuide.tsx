import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../settings/SettingsRow';
import { GuideCard } from '../shared/GuideCard';

const TOPICS = [
  { name: 'paying', icon: 'arrow-up-circle', tone: 'primary' },
  { name: 'receiving', icon: 'arrow-down-circle', tone: 'pension' },
  { name: 'verification', icon: 'shield-checkmark', tone: 'neutral' },
] as const;

export function AccountGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <GuideCard title={t('paymentAccounts.guide.title')}>
      {TOPICS.map(({ name, icon, tone }) => (
        <SettingsRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`paymentAccounts.guide.${name}.title`)}
          subtitle={t(`paymentAccounts.guide.${name}.detail`)}
        />
      ))}
    </GuideCard>
  );
}
