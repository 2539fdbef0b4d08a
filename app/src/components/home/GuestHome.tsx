import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReloadCulture, useTodayLiterature } from '../../api/culture';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getToday } from '../../lib/dates';
import { useAuthState } from '../../state/authStore';
import { spacing } from '../../theme/tokens';
import { WifiWarning } from '../connectivity/WifiWarning';
import { CultureFeed } from '../culture/CultureFeed';
import { CultureOfflineBanner } from '../culture/CultureOfflineBanner';
import { TodayLiteratureCard } from '../culture/TodayLiteratureCard';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Deferred } from '../shared/Deferred';
import { HeaderCard } from '../shared/HeaderCard';
import { SplitRow } from '../shared/SplitRow';
import { TabHeader } from '../shared/TabHeader';
import { TabScreen } from '../shared/TabScreen';
import { TwoColumns } from '../shared/TwoColumns';

export function GuestHome(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { isDeviceRegistered } = useAuthState();
  const { data: todayLiterature, isPending } = useTodayLiterature(useLanguage());
  const refreshControl = useRefreshControl(useReloadCulture());
  return (
    <TabScreen hasGradient refreshControl={refreshControl}>
      <TabHeader
        overline={formatDate(getToday(), 'weekday')}
        title={t('common.appName')}
        refreshControl={refreshControl}
      />
      <WifiWarning isDismissible />
      {todayLiterature && <CultureOfflineBanner />}
      <TwoColumns aside={(isPending || todayLiterature?.item) && <TodayLiteratureCard />}>
        <HeaderCard>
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
      </TwoColumns>
      <Deferred isImmediate={!isPending}>
        <CultureFeed wideColumnCount={3} />
      </Deferred>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
