import { createServer } from '@sameroll/backend/server/createServer';
import type { Dependencies } from '@sameroll/backend/services/dependencies';
import moment from 'moment-timezone';

import { FakeClock } from '../fakes/FakeClock';
import type { InjectableBackend } from '../testing/testBackend';
import { createTestUser } from '../testing/testUser';
import type { SeedContext } from './seedContext';
import { createSeedPhotos } from './seedPhotos';
import { SEED_USERS } from './seedUsers';
import { seedFriends } from './seedFriends';
import { seedPosts } from './seedPosts';
import { seedWorkouts } from './seedWorkouts';
import { seedReactions } from './seedReactions';
import { seedAlbums } from './seedAlbums';
import { seedChats } from './seedChats';
import { seedStreaks } from './seedStreaks';
import { seedGames } from './seedGames';
import { seedInstants } from './seedInstants';
import { seedParents } from './seedParents';
import { seedNotifications } from './seedNotifications';

const SEED_STEPS = [
  seedFriends,
  seedPosts,
  seedWorkouts,
  seedReactions,
  seedAlbums,
  seedChats,
  seedStreaks,
  seedGames,
  seedInstants,
  seedParents,
  seedNotifications,
];

const ACCOUNT_AGE_DAYS = 60;
// A table that exists only while seeding, so that an interrupted seed is redone.
const INCOMPLETE_SEED_MARKER = 'incomplete_seed';

async function createSeedUsers(
  backend: InjectableBackend,
): Promise<SeedContext['users']> {
  const users: Partial<SeedContext['users']> = {};
  for (const { key, username, displayName, email, phone, age } of SEED_USERS) {
    const birthYear = moment().year() - age;
    const user = await createTestUser(backend, {
      username,
      displayName,
      email,
      birthYear,
      timeZone: moment.tz.guess(),
    });
    await backend.db('accounts').where({ id: user.id }).update({ phone });
    users[key] = user;
  }
  return users as SeedContext['users'];
}

/** Fills a migrated database that has no accounts. Returns false when it already has some. */
export async function seedDatabase(
  dependencies: Dependencies,
): Promise<boolean> {
  const { db } = dependencies;
  if (await db.schema.hasTable(INCOMPLETE_SEED_MARKER)) {
    await db.raw('truncate accounts, chats cascade');
  } else if (await db('accounts').first('id')) {
    return false;
  }
  await db.raw('create table if not exists ?? ()', [INCOMPLETE_SEED_MARKER]);
  const photos = await createSeedPhotos();
  const clock = new FakeClock();
  const config = { ...dependencies.config, LOG_LEVEL: 'error' as const };
  const backend = {
    ...dependencies,
    clock,
    server: createServer({ ...dependencies, clock, config }),
  };
  try {
    clock.setTime(moment().subtract(ACCOUNT_AGE_DAYS, 'days').toDate());
    const context: SeedContext = {
      backend,
      photos,
      users: await createSeedUsers(backend),
      posts: [],
    };
    for (const runStep of SEED_STEPS) {
      await runStep(context);
    }
  } finally {
    await backend.server.close();
  }
  await db.schema.dropTable(INCOMPLETE_SEED_MARKER);
  return true;
}
