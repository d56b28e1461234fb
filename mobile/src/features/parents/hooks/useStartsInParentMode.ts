import { createFriendsQuery } from '../../../api/friends';
import { useAccount } from '../../../context/AccountContext';
import { useSessionManager } from '../../../context/SessionContext';
import { useProfile } from '../../profile/hooks/useProfile';

/** True after a sign-in through "I'm a parent", and for a parent who has no friends and so is not also a member. */
export function useStartsInParentMode(): boolean {
  const { http, queryClient } = useAccount();
  const { isParent, isTeen } = useProfile();
  const session = useSessionManager().state.getValue();
  const friends = queryClient.getQueryData(createFriendsQuery(http).queryKey);
  const isParentSignIn = session.status === 'signedIn' && session.isParent;
  return !isTeen && (isParentSignIn || (isParent && !friends?.length));
}
