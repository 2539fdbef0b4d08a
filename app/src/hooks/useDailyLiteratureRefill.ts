import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAuthState } from '../state/authStore';
import { useLanguage } from './useLanguage';

/** Refills at launch, on each return to the app, and when the language or the member changes. */
export function useDailyLiteratureRefill(): void {
  const { dailyLiteratureScheduler, services } = useRuntime();
  const { userId } = useAuthState();
  const language = useLanguage();

  useEffect(() => {
    const refill = (): void => void dailyLiteratureScheduler.refill().catch(services.crashReporter.reportError);
    refill();
    return focusManager.subscribe((isFocused) => isFocused && refill());
  }, [dailyLiteratureScheduler, services, userId, language]);
}
