import type { Friend } from '@sameroll/contracts/friends';
import { useMutation } from '@tanstack/react-query';

import { FRIENDS_QUERY_KEY, setBestFriend } from '../../../api/friends';
import { useAccount } from '../../../context/AccountContext';

export function useSetBestFriend(friendId: string) {
  const { http, queryClient } = useAccount();

  function updateCachedFriend(isBestFriend: boolean) {
    queryClient.setQueryData<Friend[]>(FRIENDS_QUERY_KEY, friends =>
      friends?.map(friend =>
        friend.id === friendId ? { ...friend, isBestFriend } : friend,
      ),
    );
  }

  return useMutation({
    // Sends rapid presses in order.
    scope: { id: `bestFriend/${friendId}` },
    mutationFn: (isBestFriend: boolean) =>
      setBestFriend(http, friendId, isBestFriend),
    async onMutate(isBestFriend) {
      await queryClient.cancelQueries({ queryKey: FRIENDS_QUERY_KEY });
      updateCachedFriend(isBestFriend);
    },
    onError(_error, isBestFriend) {
      updateCachedFriend(!isBestFriend);
      void queryClient.invalidateQueries({ queryKey: FRIENDS_QUERY_KEY });
    },
  });
}
