import type { ReactNode } from 'react';
import type { Connection } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Avatar } from '../shared/Avatar';

/** Renders nothing where large text needs the width for the amount. */
export function ConnectionAvatar({ connection }: { connection: Connection }): ReactNode {
  const { selectTranslation } = useFormatters();
  if (useIsCompactLayout()) {
    return null;
  }
  return (
    <Avatar
      name={selectTranslation(connection.institutionName, connection.institutionNameEn)}
      code={connection.institutionCode}
      isMuted={connection.state === 'expired'}
    />
  );
}
