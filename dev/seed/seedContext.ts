import type { Post } from '@sameroll/contracts/posts';

import type { SceneName } from '../scenes/sceneCatalog';
import type { InjectableBackend } from '../testing/testBackend';
import type { TestUser } from '../testing/testUser';
import type { SeedUserKey } from './seedUsers';

/** What each seed step works with. Steps write through the API, after setting backend.clock. */
export interface SeedContext {
  backend: InjectableBackend;
  users: Record<SeedUserKey, TestUser>;
  photos: Map<SceneName, Buffer>;
  /** Filled by seedPosts, oldest first. */
  posts: Post[];
}
