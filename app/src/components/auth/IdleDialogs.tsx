import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IDLE_TIMEOUT_MINUTES } from '../../runtime/IdleMonitor';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Dialog } from '../shared/Dialog';

/** The warning before an idle sign-out, and the explanation after it. */
export function IdleDialogs(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idleMonitor, idleStore, sessionManager } = useRuntime();
  const warningSeconds = useStore(idleStore, (state) => state.warningSeconds);
  const hasTimedOut = useStore(idleStore, (state) => state.hasTimedOut);
  const extendSession = (): void => idleMonitor?.extendSession();
  const closeNotice = (): void => idleStore.setState({ hasTimedOut: false });

  function openSignIn(): void {
    closeNotice();
    navigation.navigate('SignIn');
  }

  if (hasTimedOut) {
    return (
      <Dialog
        key="notice"
        title={t('common.idle.signedOutTitle')}
        message={t('common.idle.signedOutMessage', { minutes: IDLE_TIMEOUT_MINUTES })}
        confirmAction={{ label: t('common.idle.signInAgain'), onPress: openSignIn }}
        dismissAction={{ label: t('common.close'), onPress: closeNotice }}
      />
    );
  }
  return (
    warningSeconds !== null && (
      <Dialog
        title={t('common.idle.warningTitle')}
        message={t('common.idle.warningMessage', { seconds: warningSeconds })}
        confirmAction={{ label: t('common.idle.stay'), onPress: extendSession }}
        dismissAction={{ label: t('settings.signOut.action'), onPress: () => void sessionManager.signOut() }}
        onClose={extendSession}
      />
    )
  );
}
