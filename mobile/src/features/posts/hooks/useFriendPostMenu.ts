import type { Post } from '@sameroll/contracts/posts';

import { useSheets } from '../../../components/SheetProvider';
import { useBlockAction } from '../../friends/hooks/useBlockAction';
import { useReportAction } from '../../reports/hooks/useReportAction';

/** Returns a function that opens the menu of someone else's post. */
export function useFriendPostMenu(post: Post): () => void {
  const { showMenu } = useSheets();
  const createReportAction = useReportAction();
  const createBlockAction = useBlockAction();

  return () =>
    showMenu({
      title: `Post by ${post.author.displayName}`,
      actions: [
        createReportAction({ kind: 'post', id: post.id }),
        createBlockAction(post.author),
      ],
    });
}
