import { useEffect, useRef } from 'react';
import { watchHistoryButtons } from '../components/browser/watchHistoryButtons';

export function useUndoBrowserBack({ isBackBlocked }: { isBackBlocked: boolean }): () => void {
  const originEntryKey = useRef<string>(undefined);
  useEffect(() => {
    if (isBackBlocked) {
      return undefined;
    }
    return watchHistoryButtons(() => {
      originEntryKey.current = window.navigation?.currentEntry?.key;
    });
  }, [isBackBlocked]);
  return () => {
    if (originEntryKey.current !== undefined) {
      window.navigation?.traverseTo(originEntryKey.current);
    }
  };
}
