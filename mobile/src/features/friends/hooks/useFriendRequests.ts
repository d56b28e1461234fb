import { useQuery } from '@tanstack/react-query';

import { createFriendRequestsQuery } from '../../../api/friends';
import { useAccount } from '../../../context/AccountContext';

export function useFriendRequests() {
  return useQuery(createFriendRequestsQuery(useAccount().http));
}

export function useHasIncomingRequests(): boolean {
  return (
    useFriendRequests().data?.some(
      request => request.direction === 'incoming',
    ) ?? false
  );
}
