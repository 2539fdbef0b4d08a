import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export function useKeyDown(onKeyDown: (key: string) => void): void {
  const navigation = useNavigation();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isInDialog = event.target instanceof Element && event.target.closest('[aria-modal]') !== null;
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (navigation.isFocused() && !isInDialog && !hasModifier && !event.repeat) {
      onKeyDown(event.key);
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
