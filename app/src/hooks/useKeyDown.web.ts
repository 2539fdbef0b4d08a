import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export function useKeyDown(onKeyDown: (key: string) => void): void {
  const navigation = useNavigation();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (navigation.isFocused() && !event.ctrlKey && !event.metaKey && !event.altKey && !event.repeat) {
      onKeyDown(event.key);
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
