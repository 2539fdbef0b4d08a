import { createContext, use } from 'react';
import type { StaffAccount } from '../api/types';

export const AccountContext = createContext<StaffAccount | null>(null);

export function useCurrentAccount(): StaffAccount {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useCurrentAccount was called outside AccountContext');
  }
  return account;
}
