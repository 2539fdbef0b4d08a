import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False in the background, and on iOS also in the app switcher and under a system prompt. True at mount. */
export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsActive(state === 'active'));
    return () => subscription.remove();
  }, []);
  return isActive;
}
