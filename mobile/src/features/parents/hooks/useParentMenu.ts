import type { UserSummary } from '@sameroll/contracts/users';
import Camera from 'lucide-react-native/icons/camera';
import Settings from 'lucide-react-native/icons/settings';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { deleteParentLink } from '../../../api/parents';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import {
  navigateToTab,
  useRootNavigation,
} from '../../../navigation/routes/useRootNavigation';
import { getFirstName } from '../../../utils/formatNames';
import { useLinkMutation } from './useLinkMutation';

/** Returns the function that opens the menu of Parent mode. shownTeen is undefined before the first link. */
export function useParentMenu(shownTeen: UserSummary | undefined): () => void {
  const navigation = useRootNavigation();
  const { showMenu, showConfirmation } = useSheets();
  const unlinkMutation = useLinkMutation(deleteParentLink);

  function listLinkActions(teen: UserSummary): MenuAction[] {
    const name = getFirstName(teen);
    return [
      {
        title: 'Link another teen',
        icon: UserPlus,
        onPress: () => navigation.navigate('LinkTeen'),
      },
      {
        title: `Unlink ${name}`,
        icon: Unlink,
        isDestructive: true,
        onPress: () =>
          showConfirmation({
            title: `Unlink ${name}?`,
            description: `All of ${name}'s limits end now and their time totals are deleted. To link again, you'll need a new code from them.`,
            confirmTitle: 'Unlink',
            onConfirm: () => unlinkMutation.mutate(teen.id),
          }),
      },
    ];
  }

  return () =>
    showMenu({
      title: 'Options',
      actions: [
        {
          title: 'Use Sameroll yourself',
          subtitle: 'Your own camera, friends and chats',
          icon: Camera,
          onPress: () => navigateToTab(navigation, 'Camera'),
        },
        {
          title: 'Your settings',
          icon: Settings,
          onPress: () => navigation.navigate('Settings'),
        },
        ...(shownTeen ? listLinkActions(shownTeen) : []),
      ],
    });
}
