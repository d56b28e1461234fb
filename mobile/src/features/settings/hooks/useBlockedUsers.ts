import { useQuery } from '@tanstack/react-query';

import { createBlockedUsersQuery } from '../../../api/blocks';
import { useAccount } from '../../../context/AccountContext';

export function useBlockedUsers() {
  return useQuery(createBlockedUsersQuery(useAccount().http));
}
