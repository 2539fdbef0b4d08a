import { useEffect } from 'react';

export function useUnloadWarning({ hasUnsavedInput }: { hasUnsavedInput: boolean }): void {
  useEffect(() => {
    if (!hasUnsavedInput) {
      return undefined;
    }
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedInput]);
}
