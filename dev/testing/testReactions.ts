import { randomUUID } from 'node:crypto';

import type { Comment } from '@sameroll/contracts/comments';
import type { Post } from '@sameroll/contracts/posts';

import type { InjectableBackend } from './testBackend';
import { requireSuccess, type TestClient } from './testClient';
import { createTestPost } from './testPosts';
import { createFriendPair, createTestFriend } from './testUser';

/** A post and two friends of its author, who are not friends of each other. */
export async function createPostWithViewers(backend: InjectableBackend) {
  const [author, friend] = await createFriendPair(backend);
  const otherFriend = await createTestFriend(backend, author);
  return { author, friend, otherFriend, post: await createTestPost(author) };
}

export function buildBoostUrl(postId: string, emoji: string): string {
  return `/posts/${postId}/boosts/${encodeURIComponent(emoji)}`;
}

export function createTestBoost(
  user: TestClient,
  postId: string,
  emoji = '🔥',
): Promise<Post> {
  return requireSuccess(user.put<Post>(buildBoostUrl(postId, emoji)));
}

export function createTestComment(
  user: TestClient,
  postId: string,
  body = 'Lovely light',
): Promise<Comment> {
  return requireSuccess(
    user.post<Comment>(`/posts/${postId}/comments`, { id: randomUUID(), body }),
  );
}
