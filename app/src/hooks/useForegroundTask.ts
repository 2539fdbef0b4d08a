import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Runs `task` on mount, on each return to the app, and when `inputKey` changes. Reports its errors. */
export function useForegroundTask(task: () => Promise<void>, inputKey: string): void {
  const { crashReporter } = useRuntime().services;
  const runTask = useEffectEvent(() => void task().catch(crashReporter.reportError));

  useEffect(() => {
    runTask();
    return focusManager.subscribe((isFocused) => isFocused && runTask());
  }, [inputKey]);
}
