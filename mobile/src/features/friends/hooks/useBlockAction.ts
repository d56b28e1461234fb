import type { UserSummary } from '@sameroll/contracts/users';
import Ban from 'lucide-react-native/icons/ban';

import { blockUser } from '../../../api/blocks';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { getFirstName } from '../../../utils/formatNames';
import { useEndRelationship } from './useRelationshipMutation';

/** Returns a function that builds the "Block" entry of a menu. */
export function useBlockAction(): (user: UserSummary) => MenuAction {
  const { showConfirmation } = useSheets();
  const blockMutation = useEndRelationship(blockUser);

  return user => ({
    title: `Block ${getFirstName(user)}`,
    icon: Ban,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: `Block ${user.displayName}?`,
        description:
          "You won't see each other anywhere in Sameroll, and any friendship or streak ends. They won't be told.",
        confirmTitle: 'Block',
        onConfirm: () => blockMutation.mutate(user.id),
      }),
  });
}
