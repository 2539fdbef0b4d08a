import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import type { IconName } from '../shared/Icon';
import { GroupTitle } from '../shared/SectionTitle';
import { useToast } from '../shared/Toast';

const EFFECTS = [
  { name: 'transactions', icon: 'card' },
  { name: 'securityChanges', icon: 'key' },
  { name: 'devices', icon: 'phone-portrait' },
] as const satisfies { name: string; icon: IconName }[];

const HOTLINES = [
  { name: 'police', phone: '112' },
  { name: 'supervisor', phone: '1332' },
] as const;

/** Whom to call, and what a freeze does. */
export function FreezeDetails(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  function callHotline(phone: string): void {
    Linking.openURL(`tel:${phone}`).catch(() => showToast(t('accountFreeze.hotlines.cannotCall', { phone })));
  }

  return (
    <>
      <GroupTitle title={t('accountFreeze.hotlines.title')} />
      <Card>
        {HOTLINES.map(({ name, phone }) => (
          <SettingsRow
            key={name}
            icon="call"
            tone="primary"
            title={t(`accountFreeze.hotlines.${name}`, { phone })}
            onPress={() => callHotline(phone)}
          />
        ))}
      </Card>
      <GroupTitle title={t('accountFreeze.effects.title')} />
      <Card>
        {EFFECTS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`accountFreeze.effects.${name}.title`)}
            subtitle={t(`accountFreeze.effects.${name}.detail`)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="caption">
        {t('accountFreeze.effects.exceptions')}
      </AppText>
    </>
  );
}
