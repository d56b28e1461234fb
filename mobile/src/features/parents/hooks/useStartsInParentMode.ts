import { useQuery } from '@tanstack/react-query';

import { createFriendsQuery } from '../../../api/friends';
import { useAccount } from '../../../context/AccountContext';
import { useSessionManager } from '../../../context/SessionContext';
import { useProfile } from '../../profile/hooks/useProfile';

/** True after a sign-in through "I'm a parent", and for a parent who has no friends and so is not also a member. */
export function useStartsInParentMode(): boolean {
  const { http } = useAccount();
  const { isParent, isTeen } = useProfile();
  const session = useSessionManager().state.getValue();
  // This start uses the stored list. Loading it here keeps it current for the next one.
  const hasFriends = useQuery({
    ...createFriendsQuery(http),
    enabled: isParent,
    select: friends => friends.length > 0,
  }).data;
  const isParentSignIn = session.status === 'signedIn' && session.isParent;
  return !isTeen && (isParentSignIn || (isParent && !hasFriends));
}
