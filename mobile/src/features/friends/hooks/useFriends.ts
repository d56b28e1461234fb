import { useQuery } from '@tanstack/react-query';

import { createFriendsQuery } from '../../../api/friends';
import { useAccount } from '../../../context/AccountContext';

export function useFriends() {
  return useQuery(createFriendsQuery(useAccount().http));
}
