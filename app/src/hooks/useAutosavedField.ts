import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsOffline } from '../state/connectionStore';

const AUTOSAVE_DELAY_MS = 600;

export interface AutosavedField<Value> {
  value: Value | null;
  /** Why the latest save failed. */
  error: Error | null;
  isSaved: boolean;
  setValue: (value: Value) => void;
  /** Saves now instead of after the delay. Rejects if the server refuses the value. */
  flushValue: () => Promise<void>;
}

/**
 * A form field that saves itself shortly after its last change, and keeps its value when that fails.
 * `saveValue` resolves with the value that the server stored.
 */
export function useAutosavedField<Value extends string>(
  storedValue: Value | null,
  saveValue: (value: Value) => Promise<Value | null>,
): AutosavedField<Value> {
  const [editedValue, setEditedValue] = useState<Value | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const save = useMutation({ mutationFn: saveValue });
  const isSaved = editedValue === null || save.isSuccess;
  const isChangedElsewhere = save.isSuccess && save.data !== storedValue;
  const isOffline = useIsOffline();

  const retryFailedSave = useEffectEvent(() => save.isError && save.mutate(save.variables));
  useEffect(() => {
    if (!isOffline) {
      retryFailedSave();
    }
  }, [isOffline]);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return {
    value: isChangedElsewhere ? storedValue : (editedValue ?? storedValue),
    error: save.error,
    isSaved,
    setValue(value) {
      setEditedValue(value);
      save.reset();
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => save.mutate(value), AUTOSAVE_DELAY_MS);
    },
    async flushValue() {
      clearTimeout(timerRef.current);
      if (editedValue !== null && !save.isSuccess) {
        await save.mutateAsync(editedValue);
      }
    },
  };
}
