import type { Post } from '@sameroll/contracts/posts';
import type { Snap } from '@sameroll/contracts/snaps';

import { getLocalTime } from './calendar';

export type PhotoPost = Post & { snap: Snap };

export function filterPhotoPosts(posts: Post[]): PhotoPost[] {
  return posts.filter((post): post is PhotoPost => post.snap !== null);
}

export function describePhotoPost(post: PhotoPost): string {
  return `Snap from ${getLocalTime(post).format('D MMMM, HH:mm')}. ${post.caption}`.trim();
}
