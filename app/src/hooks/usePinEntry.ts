import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../lib/apiError';
import { useRuntime } from '../runtime/RuntimeContext';
import { useKeyDown } from './useKeyDown';

export const PIN_LENGTH = 6;

type Attempt = () => Promise<void>;

interface PinEntry {
  enteredCount: number;
  /** Stays true after a failed attempt has cleared the digits. */
  hasTyped: boolean;
  isSubmitting: boolean;
  /** The failure of the latest attempt. A canceled biometric prompt is none. */
  error: Error | null;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  /** Runs an attempt that replaces the PIN, such as a biometric one. */
  runAttempt: (attempt: Attempt) => void;
  retryAttempt: () => void;
}

/** Collects digits from the keypad or a physical keyboard, and submits at the last one. */
export function usePinEntry(onSubmit: (pin: string) => Promise<void>): PinEntry {
  const { haptics } = useRuntime().services;
  const [pin, setPin] = useState('');
  const [hasTyped, setHasTyped] = useState(false);
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (attempt: Attempt) => attempt(),
    onError: haptics.signalError,
    onSettled: () => setPin(''),
  });
  const isSubmitting = pin.length === PIN_LENGTH || isPending;

  function changePin(newPin: string): void {
    if (isSubmitting) {
      return;
    }
    haptics.signalKeyPress();
    setPin(newPin);
    setHasTyped(true);
    if (newPin.length === PIN_LENGTH) {
      mutate(() => onSubmit(newPin));
    }
  }
  const appendDigit = (digit: string): void => changePin(pin + digit);
  const deleteDigit = (): void => changePin(pin.slice(0, -1));

  useKeyDown((key) => {
    if (/^\d$/.test(key)) {
      appendDigit(key);
    } else if (key === 'Backspace') {
      deleteDigit();
    }
  });

  return {
    enteredCount: pin.length,
    hasTyped,
    isSubmitting,
    error: hasErrorCode(error, 'BIOMETRICS_CANCELED') ? null : error,
    appendDigit,
    deleteDigit,
    runAttempt: mutate,
    retryAttempt: () => variables && mutate(variables),
  };
}
