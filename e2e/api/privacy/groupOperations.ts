import { randomUUID } from 'node:crypto';

import { isVisible } from './accessRules';
import { findDm, type ModelChat, removeMember } from './modelState';
import { type StepContext, verifyWrite } from './StepContext';

export function endGroupMembership(
  context: StepContext,
  group: ModelChat,
  userId: string,
): void {
  if (!group.memberIds.includes(userId)) {
    return;
  }
  removeMember(context.state, group, userId);
  const messages = context.state.messages.filter(({ chat }) => chat === group);
  for (const message of messages) {
    message.recipientIds.delete(userId);
    message.voterIds?.delete(userId);
    const { game } = message;
    if (game?.phase === 'guessing' && game.playerIds.includes(userId)) {
      const hasPendingGuess = game.playerIds.some(id =>
        isVisible(context.getRules(id).checkMessage(message)),
      );
      game.phase = hasPendingGuess ? 'guessing' : 'revealed';
    }
  }
}

export function pickGroupAction(context: StepContext) {
  const group = context.pickItem(
    context.state.chats.filter(chat => chat.kind === 'group'),
  );
  const user = context.pickUser(group.memberIds);
  const hasAccess = isVisible(context.getRules(user.id).checkChat(group));
  return { group, user, hasAccess };
}

export async function createChat(context: StepContext) {
  const [user, other] = context.pickUserPair();
  const { chats, friendships } = context.state;
  const memberIds = [user.id, other.id];
  const kind = findDm(context.state, memberIds)
    ? 'group'
    : context.pickItem(['group', 'dm'] as const);
  const id = randomUUID();
  const request = user.post('/chats', {
    id,
    kind,
    name: id,
    memberIds: [other.id],
  });
  const isEnabled =
    kind === 'dm'
      ? context.hasFeature(user.id, 'dms')
      : memberIds.every(memberId => context.hasFeature(memberId, 'groups'));
  const isAllowed = isEnabled && friendships.has(user.id, other.id);
  if (await verifyWrite(request, isAllowed)) {
    chats.push({ id, kind, memberIds });
  }
}

export async function addGroupMember(context: StepContext) {
  const { group, user, hasAccess } = pickGroupAction(context);
  const invitee = context.pickOtherUser(user);
  const isFriend = context.state.friendships.has(user.id, invitee.id);
  const request = user.post(`/chats/${group.id}/members`, {
    memberIds: [invitee.id],
  });
  const canJoin =
    group.memberIds.includes(invitee.id) ||
    context.hasFeature(invitee.id, 'groups');
  if (await verifyWrite(request, hasAccess && isFriend && canJoin)) {
    group.memberIds = [...new Set([...group.memberIds, invitee.id])];
  }
}

export async function removeGroupMember(context: StepContext) {
  const { group, user, hasAccess } = pickGroupAction(context);
  const memberId = context.pickItem(group.memberIds);
  const isAllowed =
    hasAccess && [memberId, group.memberIds[0]].includes(user.id);
  const request = user.delete(`/chats/${group.id}/members/${memberId}`);
  if (await verifyWrite(request, isAllowed)) {
    endGroupMembership(context, group, memberId);
  }
}
