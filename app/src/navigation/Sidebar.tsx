import { getPathFromState, type NavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../components/navigation/BrandMark';
import { QuickActions } from '../components/navigation/QuickActions';
import { SidebarLink } from '../components/navigation/SidebarLink';
import { LEAVE_ACTION_SOURCE } from '../components/shared/BackGuard';
import { useIsMember } from '../state/authStore';
import { createThemedStyles } from '../theme/ThemeContext';
import { sizes, spacing } from '../theme/tokens';
import { linking } from './linking';
import {
  createSidebarAction,
  getEntryRoute,
  getSelectedEntry,
  isFlowRoute,
  type SidebarEntryName,
} from './sidebarRoutes';

const MAIN_ENTRIES = [
  { name: 'Home', labelKey: 'common.tabs.Home', icon: 'home' },
  { name: 'Contracts', labelKey: 'common.tabs.Contracts', icon: 'document-text' },
  { name: 'Assets', labelKey: 'common.tabs.Assets', icon: 'pie-chart' },
  { name: 'Culture', labelKey: 'common.tabs.Culture', icon: 'book' },
  { name: 'Claims', labelKey: 'common.sidebar.claims', icon: 'medkit' },
  { name: 'Schedule', labelKey: 'common.sidebar.schedule', icon: 'calendar' },
  { name: 'Retirement', labelKey: 'common.sidebar.retirement', icon: 'leaf' },
] as const;
const SETTINGS_ENTRY = { name: 'Settings', labelKey: 'settings.title', icon: 'settings' } as const;

type SidebarEntry = (typeof MAIN_ENTRIES)[number] | typeof SETTINGS_ENTRY;

/** Replaces the tab bar in the wide layout, beside every screen. */
export function Sidebar({
  navigationRef,
}: {
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMember = useIsMember();
  const routeName = useSyncExternalStore(
    useCallback((onChange) => navigationRef.addListener('state', onChange), [navigationRef]),
    () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined) ?? '',
  );

  function openEntry(name: SidebarEntryName): void {
    const state = navigationRef.getRootState();
    if (state) {
      navigationRef.dispatch({ ...createSidebarAction(state, name), source: LEAVE_ACTION_SOURCE });
    }
  }

  function renderLink({ name, labelKey, icon }: SidebarEntry): ReactNode {
    const isSelected = name === getSelectedEntry(routeName);
    return (
      <SidebarLink
        key={name}
        label={t(labelKey)}
        icon={isSelected ? icon : `${icon}-outline`}
        href={getPathFromState({ routes: [getEntryRoute(name)] }, linking.config)}
        isSelected={isSelected}
        onPress={() => openEntry(name)}
      />
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('common.sidebar.label')}
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <BrandMark />
        <View>{MAIN_ENTRIES.map(renderLink)}</View>
        <View style={styles.footer}>
          {/* A quick action would start a second flow on top of the unfinished one. */}
          {isMember && !isFlowRoute(routeName) && <QuickActions />}
          {renderLink(SETTINGS_ENTRY)}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: {
    width: sizes.sidebarWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: spacing.xxl, padding: spacing.lg, paddingTop: spacing.xxxl },
  footer: { gap: spacing.sm, marginTop: 'auto' },
}));
