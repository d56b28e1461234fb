import { randomUUID } from 'node:crypto';

import type { CreatePostInput, Post } from '@sameroll/contracts/posts';
import type { Snap } from '@sameroll/contracts/snaps';

import { requireSuccess, type TestClient } from './testClient';
import { uploadTestImage } from './testMedia';

interface TestSnapOptions {
  image?: Buffer;
  takenAt?: string;
}

export async function createTestSnap(
  user: TestClient,
  { image, takenAt = new Date().toISOString() }: TestSnapOptions = {},
): Promise<Snap> {
  const { mediaKey } = await uploadTestImage(user, { image });
  return requireSuccess(
    user.post<Snap>('/snaps', { id: randomUUID(), mediaKey, takenAt }),
  );
}

/** Uploads an image and posts it, by default to all friends. */
export async function createTestPost(
  user: TestClient,
  {
    image,
    takenAt,
    ...fields
  }: TestSnapOptions & Partial<CreatePostInput> = {},
): Promise<Post> {
  const snap = await createTestSnap(user, { image, takenAt });
  return requireSuccess(
    user.post<Post>('/posts', {
      id: randomUUID(),
      snapId: snap.id,
      visibility: 'all',
      ...fields,
    }),
  );
}
