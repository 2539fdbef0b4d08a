import type { ReactNode } from 'react';
import { useProfile } from '../../api/users';
import { FreezeOffer } from '../../components/account-freeze/FreezeOffer';
import { FrozenStatus } from '../../components/account-freeze/FrozenStatus';

/** Offers the freeze without waiting for the profile: the member may be in a hurry, and freezing twice is harmless. */
export function AccountFreezeScreen(): ReactNode {
  const frozenAt = useProfile().data?.frozenAt;
  return frozenAt ? <FrozenStatus frozenAt={frozenAt} /> : <FreezeOffer />;
}
