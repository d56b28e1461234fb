import { requireSuccess } from '../testing/testClient';
import { createFriendship } from '../testing/testUser';
import type { SeedContext } from './seedContext';

export async function seedFriends({
  backend,
  users,
}: SeedContext): Promise<void> {
  const { rosa, maya, theo, amara, kenji, noor, sam } = users;
  const group = [rosa, maya, theo, amara, kenji];
  for (const [index, user] of group.entries()) {
    for (const otherUser of group.slice(index + 1)) {
      await createFriendship(user, otherUser);
    }
  }
  await createFriendship(sam, rosa);
  for (const friend of [maya, theo, amara]) {
    await requireSuccess(rosa.put(`/best-friends/${friend.id}`));
    await requireSuccess(friend.put(`/best-friends/${rosa.id}`));
  }
  backend.clock.resetTime();
  await requireSuccess(noor.post('/friend-requests', { userId: rosa.id }));
}
