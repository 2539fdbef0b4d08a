import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export function ErrorText({ message, align }: { message: string; align?: 'center' }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="secondary" color="error" align={align}>
      {message}
    </AppText>
  );
}
