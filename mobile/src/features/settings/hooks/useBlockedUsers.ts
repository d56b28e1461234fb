import { useQuery } from '@tanstack/react-query';

import { createBlockedUsersQuery } from '../../../api/account';
import { useAccount } from '../../../context/AccountContext';

export function useBlockedUsers() {
  return useQuery(createBlockedUsersQuery(useAccount().http));
}
