import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoBrowserBack } from '../../hooks/useUndoBrowserBack';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { Dialog } from './Dialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The `source` of an action that leaves the whole flow at the member's request, as the sidebar does. */
export const LEAVE_ACTION_SOURCE = 'leave';

interface BackGuardProps {
  /** Shows the flow's previous step instead of leaving. */
  onStepBack?: () => void;
  /** Without a previous step, asks before leaving. */
  hasUnsavedInput?: boolean;
  /** Whether the answers of previous steps are saved, so that leaving from a later step loses none. */
  isDraftSaved?: boolean;
}

/** A browser's back button resets the state when it skips pages or follows a reload. A screen's reset has a `source`. */
function isBrowserReset({ type, source }: NavigationAction): boolean {
  return type === 'RESET' && source === undefined;
}

function isLeaveAction(action: NavigationAction): boolean {
  return action.source === LEAVE_ACTION_SOURCE || isBrowserReset(action);
}

/** Handles the back buttons of the header, Android and browsers, and the iOS swipe, for a flow in one route. */
export function BackGuard({ onStepBack, hasUnsavedInput = false, isDraftSaved = false }: BackGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const undoBrowserBack = useUndoBrowserBack({ isBackBlocked: blockedAction !== null });
  useUnloadWarning({ hasUnsavedInput });

  usePreventRemove(onStepBack !== undefined || hasUnsavedInput, ({ data: { action } }) => {
    if (isLeaveAction(action) && (hasUnsavedInput || !isDraftSaved)) {
      setBlockedAction(action);
    } else if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (onStepBack) {
      onStepBack();
    } else {
      setBlockedAction(action);
    }
  });

  function cancelAction(action: NavigationAction): void {
    // React Navigation restores the URL only from history entries that it has recorded since the last reload.
    if (isBrowserReset(action)) {
      undoBrowserBack();
    }
    setBlockedAction(null);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmAction={{ label: t('common.discard.confirm'), onPress: () => navigation.dispatch(blockedAction) }}
      dismissAction={{ label: t('common.discard.cancel'), onPress: () => cancelAction(blockedAction) }}
    />
  );
}
