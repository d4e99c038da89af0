import { createContext, use } from 'react';

import type { Account } from './openAccount.ts';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called while an account is signed in');
  return account;
}
