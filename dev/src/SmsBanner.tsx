import { getFontFamily } from '@ondam/app/src/theme/fontFamilies';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { FakeServerClient, SentMessage } from './FakeServerClient';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 12_000;

/** Shows a message that the fake server "sent", as the phone's notification would. A tap dismisses it. */
export function SmsBanner({ fakeServer }: { fakeServer: FakeServerClient }): ReactNode {
  const [message, setMessage] = useState<SentMessage | null>(null);

  useEffect(() => {
    async function showUnreadMessage(): Promise<void> {
      const unreadMessage = await fakeServer.takeUnreadMessage().catch(() => null);
      if (unreadMessage) {
        setMessage(unreadMessage);
      }
    }
    const timer = setInterval(() => void showUnreadMessage(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fakeServer]);

  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Pressable role="alert" onPress={() => setMessage(null)} style={styles.banner}>
      <Text style={styles.recipient}>Message to {message.phone}</Text>
      <Text style={styles.text}>{message.text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 4,
    right: '3%',
    width: '94%',
    maxWidth: 420,
    padding: 12,
    borderRadius: 16,
    backgroundColor: '#1C2B3A',
  },
  recipient: { color: '#A9BACB', fontSize: 12 },
  text: { color: '#FFFFFF', fontSize: 14, fontFamily: getFontFamily('ko', 'regular') },
});
