import type { NavigationContainerRef } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PAGE_TITLE_KEYS } from './pageTitles';

const TITLE_KEYS: Record<string, ParseKeys> = PAGE_TITLE_KEYS;

/** Sets the browser tab's title. React Navigation's `documentTitle` misses a route whose guard hides its screen. */
export function usePageTitle(navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>): void {
  const { t } = useTranslation();

  useEffect(() => {
    function getScreenTitle(): string | undefined {
      const titleKey = TITLE_KEYS[navigationRef.getCurrentRoute()?.name ?? ''];
      const options: { title?: string } | undefined = navigationRef.getCurrentOptions();
      return options?.title ?? (titleKey && t(titleKey));
    }

    function updateTitle(): void {
      if (Platform.OS === 'web' && navigationRef.isReady()) {
        document.title = [getScreenTitle(), t('common.appName')].filter(Boolean).join(' · ');
      }
    }

    updateTitle();
    const unsubscribers = (['state', 'options'] as const).map((event) => navigationRef.addListener(event, updateTitle));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigationRef, t]);
}
