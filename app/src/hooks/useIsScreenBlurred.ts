import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

/** True from a `blur` event of the enclosing screen until its next `focus`. False at mount and outside a screen. */
export function useIsScreenBlurred(): boolean {
  const navigation = use(NavigationContext);
  const [isBlurred, setIsBlurred] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsBlurred(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsBlurred(false)), [navigation]);
  return isBlurred;
}
