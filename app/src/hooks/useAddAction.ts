import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { motion } from '../theme/tokens';

/** iOS cannot present a sheet while it still dismisses the action menu that requested it. */
const MENU_DISMISSAL_MS = Platform.OS === 'ios' ? motion.iosModalDismissalMs : 0;

/** Calls `openForm` when a route receives the `add` action. `openForm` must clear that parameter. */
export function useAddAction(action: 'add' | undefined, openForm: () => void): void {
  const handleAction = useEffectEvent(openForm);
  useEffect(() => {
    if (action !== 'add') {
      return undefined;
    }
    const timer = setTimeout(() => handleAction(), MENU_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [action]);
}
