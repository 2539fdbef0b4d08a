import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { BottomBar } from '../components/navigation/BottomBar';
import { QuickActions } from '../components/navigation/QuickActions';
import { TabPill } from '../components/navigation/TabPill';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { AssetsScreen } from '../screens/assets/AssetsScreen';
import { ContractsScreen } from '../screens/contracts/ContractsScreen';
import { CultureScreen } from '../screens/culture/CultureScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useIsMember } from '../state/authStore';
import { PAGE_TITLE_KEYS } from './pageTitles';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

/** In the order of the screens below. */
const TABS = [
  { name: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'Contracts', icon: 'document-text-outline', selectedIcon: 'document-text' },
  { name: 'Assets', icon: 'pie-chart-outline', selectedIcon: 'pie-chart' },
  { name: 'Culture', icon: 'book-outline', selectedIcon: 'book' },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <Tab.Navigator
      // A browser's back button returns to the previous tab; Android's returns to Home.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={({ route }) => ({ headerShown: false, title: t(PAGE_TITLE_KEYS[route.name]) })}
      screenLayout={Platform.OS === 'web' ? ({ children }) => <InertWhenHidden>{children}</InertWhenHidden> : undefined}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Contracts" getComponent={() => ContractsScreen} />
      <Tab.Screen name="Assets" getComponent={() => AssetsScreen} />
      <Tab.Screen name="Culture" getComponent={() => CultureScreen} />
    </Tab.Navigator>
  );
}

/** Browsers keep a hidden tab in the page, where the Tab key would reach its controls. */
function InertWhenHidden({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View {...{ inert: !isFocused }} style={styles.fill}>
      {children}
    </View>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const tabs = TABS.map((tab) => ({
    ...tab,
    label: t(`common.tabs.${tab.name}`),
    onPress: () => navigation.navigate(tab.name),
  }));
  return (
    <BottomBar direction="row">
      <TabPill tabs={tabs} selectedIndex={state.index} />
      {isMember && <QuickActions />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
