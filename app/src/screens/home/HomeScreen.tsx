import type { ReactNode } from 'react';
import { GuestHome } from '../../components/home/GuestHome';
import { MemberHome } from '../../components/home/MemberHome';
import { useIsMember } from '../../state/authStore';

export function HomeScreen(): ReactNode {
  return useIsMember() ? <MemberHome /> : <GuestHome />;
}
