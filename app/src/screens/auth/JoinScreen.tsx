import type { ReactNode } from 'react';
import { IdentityFlow } from '../../components/auth/IdentityFlow';

export function JoinScreen(): ReactNode {
  return <IdentityFlow purpose="join" />;
}
