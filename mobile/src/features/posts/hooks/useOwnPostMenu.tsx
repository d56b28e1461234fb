import type { Post } from '@sameroll/contracts/posts';
import type { Snap } from '@sameroll/contracts/snaps';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { EditVisibilitySheet } from '../components/EditVisibilitySheet';

/** Returns a function that opens the author's menu of a post. */
export function useOwnPostMenu(post: Post, onDelete: () => void): () => void {
  const navigation = useRootNavigation();
  const { showMenu, showSheet, showConfirmation } = useSheets();

  const visibilityAction: MenuAction = {
    title: 'Edit visibility',
    icon: Eye,
    onPress: () =>
      showSheet(closeSheet => (
        <EditVisibilitySheet post={post} onClose={closeSheet} />
      )),
  };

  const createExportAction = (snap: Snap): MenuAction => ({
    title: 'Export card',
    icon: Share,
    onPress: () => navigation.navigate('ExportCard', { snap }),
  });

  const deleteAction: MenuAction = {
    title: 'Delete post',
    icon: Trash2,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: 'Delete this post?',
        description: post.snap
          ? "The snap is deleted everywhere, from albums and chats too, with its boosts and comments. You can't undo this."
          : "Its boosts and comments go with it. You can't undo this.",
        confirmTitle: 'Delete',
        onConfirm: onDelete,
      }),
  };

  return () =>
    showMenu({
      title: 'Your post',
      actions: [
        visibilityAction,
        ...(post.snap ? [createExportAction(post.snap)] : []),
        deleteAction,
      ],
    });
}
