import type { Comment } from '@sameroll/contracts/comments';
import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { createCommentsQuery, deleteComment } from '../../../api/comments';
import { updatePages } from '../../../api/pages';
import { reloadCachedPost } from '../../../api/postCache';
import type { MenuAction } from '../../../components/MenuSheet';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useBlockAction } from '../../friends/hooks/useBlockAction';
import { useReportAction } from '../../reports/hooks/useReportAction';

function useDeleteComment(comment: Comment) {
  const account = useAccount();
  const { http, queryClient } = account;
  return useMutation({
    mutationFn: () => deleteComment(http, comment),
    onSuccess() {
      queryClient.setQueryData(
        createCommentsQuery(http, comment.postId).queryKey,
        data =>
          updatePages(data, comments =>
            comments.filter(({ id }) => id !== comment.id),
          ),
      );
      void reloadCachedPost(account, comment.postId);
    },
  });
}

/** Returns a function that opens the menu of a comment. */
export function useCommentMenu(
  comment: Comment,
  postAuthorId: string,
): () => void {
  const { userId } = useAccount();
  const { showMenu, showConfirmation } = useSheets();
  const createReportAction = useReportAction();
  const createBlockAction = useBlockAction();
  const deletion = useDeleteComment(comment);

  const deleteAction: MenuAction = {
    title: 'Delete comment',
    icon: Trash2,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: 'Delete this comment?',
        description: 'It disappears for everyone.',
        confirmTitle: 'Delete',
        onConfirm: () => deletion.mutate(),
      }),
  };

  if (comment.userId === userId) {
    return () => showMenu({ title: 'Your comment', actions: [deleteAction] });
  }
  return () =>
    showMenu({
      title: `Comment by ${comment.user.displayName}`,
      actions: [
        ...(postAuthorId === userId ? [deleteAction] : []),
        createReportAction({ kind: 'comment', id: comment.id }),
        createBlockAction(comment.user),
      ],
    });
}
