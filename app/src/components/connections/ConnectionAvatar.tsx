import type { ReactNode } from 'react';
import type { Connection } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Avatar } from '../shared/Avatar';

export function ConnectionAvatar({ connection }: { connection: Connection }): ReactNode {
  const { formatInstitutionName } = useFormatters();
  return (
    <Avatar
      name={formatInstitutionName(connection)}
      code={connection.institutionCode}
      isMuted={connection.state === 'expired'}
    />
  );
}
