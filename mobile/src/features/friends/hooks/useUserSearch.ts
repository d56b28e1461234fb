import { useQuery } from '@tanstack/react-query';

import { createUserSearchQuery } from '../../../api/friends';
import { useAccount } from '../../../context/AccountContext';

export function useUserSearch(username: string) {
  return useQuery(createUserSearchQuery(useAccount().http, username));
}
