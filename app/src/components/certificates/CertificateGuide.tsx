import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SIGN_IN_METHOD_ICONS } from '../auth/signInMethodIcons';
import { SettingsRow } from '../settings/SettingsRow';
import { GuideCard } from '../shared/GuideCard';

const CERTIFICATE_KINDS = ['joint_cert', 'third_party_cert', 'financial_cert'] as const;

export function CertificateGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <GuideCard title={t('certificates.guide.title')}>
      {CERTIFICATE_KINDS.map((kind) => (
        <SettingsRow
          key={kind}
          icon={SIGN_IN_METHOD_ICONS[kind]}
          tone="primary"
          title={t(`signIn.methods.${kind}`)}
          subtitle={t(`certificates.guide.${kind}`)}
        />
      ))}
    </GuideCard>
  );
}
