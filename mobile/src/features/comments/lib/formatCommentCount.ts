import { formatCount } from '../../../utils/formatCount';

export function formatCommentCount(commentCount: number): string {
  return commentCount === 0
    ? 'No comments yet'
    : formatCount(commentCount, 'comment');
}
