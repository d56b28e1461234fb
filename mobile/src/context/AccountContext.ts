import { createContext } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { Account } from './openAccount';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
