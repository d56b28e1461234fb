export function formatCommentCount(commentCount: number): string {
  if (commentCount === 0) {
    return 'No comments yet';
  }
  return commentCount === 1 ? '1 comment' : `${commentCount} comments`;
}
