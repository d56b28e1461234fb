import type { Page } from '@sameroll/contracts/common';
import {
  FEED_PAGE_SIZE,
  JOURNAL_PAGE_SIZE,
  type Post,
} from '@sameroll/contracts/posts';

import type { Database } from '../db/database';
import {
  findFeedPosts,
  findJournalPosts,
  findVisiblePost,
} from '../repository/postReads';
import { buildPage, decodeCursor } from '../utils/pagination';
import { createNotFoundError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';

export async function getVisiblePost(
  db: Database,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const post = await findVisiblePost(db, viewerId, postId);
  if (!post) {
    throw createNotFoundError('post', postId);
  }
  return post;
}

export async function listFeed(
  { db }: Dependencies,
  viewerId: string,
  cursor?: string,
): Promise<Page<Post>> {
  const posts = await findFeedPosts(
    db,
    viewerId,
    decodeCursor(cursor),
    FEED_PAGE_SIZE + 1,
  );
  return buildPage(posts, FEED_PAGE_SIZE, post => ({
    time: post.createdAt,
    id: post.id,
  }));
}

export async function listJournal(
  { db }: Dependencies,
  userId: string,
  cursor?: string,
): Promise<Page<Post>> {
  const posts = await findJournalPosts(
    db,
    userId,
    decodeCursor(cursor),
    JOURNAL_PAGE_SIZE + 1,
  );
  return buildPage(posts, JOURNAL_PAGE_SIZE, post => ({
    time: post.localTakenAt,
    id: post.id,
  }));
}
