import { useRuntime } from '../runtime/RuntimeContext';
import { useAuthState } from '../state/authStore';
import { useForegroundTask } from './useForegroundTask';
import { useLanguage } from './useLanguage';

/** Refills at launch, on each return to the app, and when the language or the member changes. */
export function useDailyLiteratureRefill(): void {
  const { dailyLiteratureScheduler } = useRuntime();
  const { userId } = useAuthState();
  const language = useLanguage();
  useForegroundTask(() => dailyLiteratureScheduler.refill(), JSON.stringify([userId, language]));
}
