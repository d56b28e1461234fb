import { purgeAccount } from '@sameroll/backend/services/accounts';
import { featureSchema } from '@sameroll/contracts/limits';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import { setLimits } from '@sameroll/dev/testing/testParents';
import type { TestUser } from '@sameroll/dev/testing/testUser';

import { isVisible } from './accessRules';
import { endAlbumMembership } from './albumOperations';
import { endGroupMembership } from './groupOperations';
import type { ModelState } from './modelState';
import { type StepContext, verifyWrite } from './StepContext';

function cancelGamesOfPlayers(state: ModelState, userIds: string[]): void {
  for (const { game } of state.messages) {
    const isPlaying = userIds.every(id => game?.playerIds.includes(id));
    if (game?.phase === 'guessing' && isPlaying) {
      game.phase = 'cancelled';
    }
  }
}

function endFriendship(state: ModelState, userId: string, otherId: string) {
  if (state.friendships.has(userId, otherId)) {
    cancelGamesOfPlayers(state, [userId, otherId]);
  }
  state.friendships.deleteBothDirections(userId, otherId);
  state.bestFriends.deleteBothDirections(userId, otherId);
}

async function sendRequest(
  context: StepContext,
  sender: TestUser,
  userId: string,
) {
  const { friendRequests, friendships } = context.state;
  const isAllowed = isVisible(context.getRules(sender.id).checkUser(userId));
  await verifyWrite(sender.post('/friend-requests', { userId }), isAllowed);
  if (friendRequests.has(userId, sender.id)) {
    friendRequests.delete(userId, sender.id);
    friendships.add(sender.id, userId);
    friendships.add(userId, sender.id);
  } else if (isAllowed && !friendships.has(sender.id, userId)) {
    friendRequests.add(sender.id, userId);
  }
}

export async function requestFriendship(context: StepContext) {
  const [user, other] = context.pickUserPair();
  await sendRequest(context, user, other.id);
}

/** Crossed requests accept each other. */
export async function addFriend(context: StepContext) {
  const [user, other] = context.pickUserPair();
  await sendRequest(context, user, other.id);
  await sendRequest(context, other, user.id);
}

export async function removeFriend(context: StepContext) {
  const [user, other] = context.pickUserPair();
  await requireSuccess(user.delete(`/friends/${other.id}`));
  endFriendship(context.state, user.id, other.id);
}

export async function starFriend(context: StepContext) {
  const [user, other] = context.pickUserPair();
  const { friendships, bestFriends } = context.state;
  const request = user.put(`/best-friends/${other.id}`);
  if (await verifyWrite(request, friendships.has(user.id, other.id))) {
    bestFriends.add(user.id, other.id);
  }
}

export async function unstarFriend(context: StepContext) {
  const [user, other] = context.pickUserPair();
  await requireSuccess(user.delete(`/best-friends/${other.id}`));
  context.state.bestFriends.delete(user.id, other.id);
}

export async function blockUser(context: StepContext) {
  const [user, other] = context.pickUserPair();
  await requireSuccess(user.put(`/blocks/${other.id}`));
  context.state.blocks.add(user.id, other.id);
  context.state.friendRequests.deleteBothDirections(user.id, other.id);
  endFriendship(context.state, user.id, other.id);
}

/** Either user of a block sends the request, and only the blocker's has an effect. */
export async function unblockUser(context: StepContext) {
  const { user, otherId } = context.pickItem(
    context
      .listActiveUsers()
      .flatMap(candidate =>
        context.state.userIds
          .filter(
            id => !isVisible(context.getRules(candidate.id).checkUser(id)),
          )
          .map(id => ({ user: candidate, otherId: id })),
      ),
  );
  await requireSuccess(user.delete(`/blocks/${otherId}`));
  context.state.blocks.delete(user.id, otherId);
}

export async function setDisabledFeatures(context: StepContext) {
  const { family, state } = context;
  const disabled = featureSchema.options.filter(() =>
    context.pickItem([false, false, true]),
  );
  await setLimits(family, { disabled });
  state.disabledFeatures.set(family.teen.id, disabled);
}

/** At most one per sequence, so that enough users remain. */
export async function deleteAccount(context: StepContext) {
  const { deletedUserIds } = context.state;
  const adults = context
    .listActiveUsers()
    .filter(candidate => candidate !== context.family.teen);
  const user = context.pickItem(deletedUserIds.size === 0 ? adults : []);
  await requireSuccess(user.delete('/account'));
  deletedUserIds.add(user.id);
}

/** The job that follows a deletion. As an operation of its own, it can run late or repeat. */
export async function runPurgeJob(context: StepContext) {
  const { backend, state } = context;
  const userId = context.pickItem([...state.deletedUserIds]);
  await purgeAccount(backend, userId);
  state.purgedUserIds.add(userId);
  cancelGamesOfPlayers(state, [userId]);
  state.albums.forEach(album => endAlbumMembership(state, album, userId));
  state.chats
    .filter(chat => chat.kind === 'group')
    .forEach(group => endGroupMembership(context, group, userId));
}
