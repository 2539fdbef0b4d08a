import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FreezeRow } from '../../components/account-freeze/FreezeRow';
import { TERMS_DOCUMENTS } from '../../components/auth/termsDocuments';
import { DailyLiteratureCard } from '../../components/daily-literature/DailyLiteratureCard';
import { DueRemindersCard } from '../../components/due-reminders/DueRemindersCard';
import { PermissionsRow } from '../../components/permissions/PermissionsRow';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { AppText } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { Screen } from '../../components/shared/Screen';
import { GroupTitle } from '../../components/shared/SectionTitle';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsMember } from '../../state/authStore';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services.deviceInfo;
  const isMember = useIsMember();
  // It goes to the shorter column, and has the same position on a phone either way.
  const displaySection = (
    <>
      <GroupTitle title={t('settings.sections.display')} />
      <DisplaySettings />
    </>
  );
  return (
    <Screen
      title={t('settings.title')}
      aside={
        <>
          {isMember && displaySection}
          {!isMember && (
            <>
              <GroupTitle title={t('security.sections.privacy')} />
              <Card>
                <PermissionsRow />
              </Card>
            </>
          )}
          <GroupTitle title={t('settings.sections.terms')} />
          <Card>
            {TERMS_DOCUMENTS.map((document) => (
              <SettingsRow
                key={document}
                icon="document-text"
                tone="neutral"
                title={t(`terms.${document}.title`)}
                onPress={() => navigation.navigate('Terms', { document })}
              />
            ))}
          </Card>
          {isMember && <SignOutButton />}
          <AppText variant="caption" color="caption" align="center">
            {t('settings.version', { version: appVersion })}
          </AppText>
        </>
      }
    >
      {isMember && (
        <>
          <GroupTitle title={t('settings.sections.account')} />
          <Card>
            <SettingsRow
              icon="shield-checkmark"
              tone="primary"
              title={t('security.title')}
              subtitle={t('security.summary')}
              onPress={() => navigation.navigate('Security')}
            />
            <FreezeRow />
            <SettingsRow
              icon="wallet"
              tone="primary"
              title={t('paymentAccounts.title')}
              onPress={() => navigation.navigate('PaymentAccounts')}
            />
          </Card>
        </>
      )}
      <GroupTitle title={t('notifications.title')} />
      {isMember && <DueRemindersCard />}
      <DailyLiteratureCard />
      {!isMember && displaySection}
    </Screen>
  );
}
