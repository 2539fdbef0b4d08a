import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMaskLabel } from './useMaskLabel';

/** Has VoiceOver and TalkBack read `message`; unlike browsers, they do not read a new alert by themselves. */
export function useAnnouncement(message: string): void {
  const getMaskLabel = useMaskLabel();
  const announcement = getMaskLabel?.(message) ?? message;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
