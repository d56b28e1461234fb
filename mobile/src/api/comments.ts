import type { Comment, CreateCommentInput } from '@sameroll/contracts/comments';

import type { HttpClient } from './httpClient';
import { createPagedQuery } from './pages';

/** Newest first. */
export function createCommentsQuery(http: HttpClient, postId: string) {
  return createPagedQuery<Comment>(
    http,
    ['comments', postId],
    `/posts/${postId}/comments`,
  );
}

export async function publishComment(
  http: HttpClient,
  postId: string,
  input: CreateCommentInput,
): Promise<Comment> {
  return (await http.post<Comment>(`/posts/${postId}/comments`, input)).data;
}

export async function deleteComment(
  http: HttpClient,
  { id, postId }: Pick<Comment, 'id' | 'postId'>,
): Promise<void> {
  await http.delete(`/posts/${postId}/comments/${id}`);
}
