import { useFocusEffect } from '@react-navigation/native';
import { useRuntime } from '../runtime/RuntimeContext';

/** Blocks screenshots and screen recording while the calling component is on the focused screen. */
export function useCaptureBlock(): void {
  useFocusEffect(useRuntime().services.screenCapture.blockCapture);
}
