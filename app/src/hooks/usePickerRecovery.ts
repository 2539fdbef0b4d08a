import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Reopens the form whose photo was taken while Android had destroyed the app. */
export function usePickerRecovery(): void {
  const { pickerRecovery } = useRuntime();
  const linkTo = useLinkTo();
  const openScreen = useEffectEvent((screenUrl: string) => linkTo(screenUrl));
  useEffect(() => {
    void pickerRecovery.recoverPick().then((screenUrl) => {
      if (screenUrl !== null) {
        openScreen(screenUrl);
      }
    });
  }, [pickerRecovery]);
}
