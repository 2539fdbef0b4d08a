import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getToday } from '../../lib/dates';
import { useAuthState } from '../../state/authStore';
import { spacing } from '../../theme/tokens';
import { WifiWarning } from '../connection/WifiWarning';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { HeaderCard } from '../shared/HeaderCard';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SectionTitle } from '../shared/SectionTitle';
import { SplitRow } from '../shared/SplitRow';
import { TabHeader } from '../shared/TabHeader';
import { TabScreen } from '../shared/TabScreen';
import { WelcomeIllustration } from './WelcomeIllustration';

const FEATURES = [
  { name: 'contracts', icon: 'shield-checkmark', tone: 'primary' },
  { name: 'payments', icon: 'card', tone: 'pension' },
  { name: 'security', icon: 'keypad', tone: 'investment' },
] as const;

export function GuestHome(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { isDeviceRegistered } = useAuthState();
  return (
    <TabScreen hasGradient>
      <TabHeader overline={formatDate(getToday(), 'weekday')} title={t('common.appName')} />
      <WifiWarning isDismissible />
      <HeaderCard>
        <WelcomeIllustration />
        <AppText role="heading" variant="section" color="heading">
          {t('home.guest.title')}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('home.guest.message')}
        </AppText>
        <SplitRow style={styles.actions}>
          <Button
            label={t('auth.join')}
            variant={isDeviceRegistered ? 'tonal' : 'filled'}
            onPress={() => navigation.navigate('Join')}
            style={styles.action}
          />
          <Button
            label={t('auth.signIn')}
            variant={isDeviceRegistered ? 'filled' : 'tonal'}
            onPress={() => navigation.navigate('SignIn')}
            style={styles.action}
          />
        </SplitRow>
      </HeaderCard>
      <SectionTitle title={t('home.guest.featuresTitle')} />
      <Card>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`home.guest.${name}.title`)}
            subtitle={t(`home.guest.${name}.message`)}
          />
        ))}
      </Card>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
