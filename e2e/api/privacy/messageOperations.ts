import { randomUUID } from 'node:crypto';

import type { Message } from '@sameroll/contracts/messages';
import {
  replaceDrawnPost,
  requestGuessGame,
} from '@sameroll/dev/testing/testGames';
import { prepareInstantInput } from '@sameroll/dev/testing/testInstants';
import { requestPoll, requestVote } from '@sameroll/dev/testing/testPolls';
import { expect } from 'vitest';

import { isVisible } from './accessRules';
import { pickGroupAction } from './groupOperations';
import { findDm, type ModelChat, type ModelMessage } from './modelState';
import { type StepContext, verifyWrite } from './StepContext';

function canSendMessage(
  context: StepContext,
  chat: ModelChat,
  senderId: string,
): boolean {
  const hasAccess = (userId: string) =>
    isVisible(context.getRules(userId).checkChat(chat));
  const hasRecipient = chat.memberIds.some(
    id => context.state.friendships.has(senderId, id) && hasAccess(id),
  );
  return hasAccess(senderId) && (chat.kind === 'group' || hasRecipient);
}

function appendMessage(
  context: StepContext,
  fields: Omit<ModelMessage, 'recipientIds' | 'isDeleted'>,
): void {
  const recipientIds = new Set(fields.chat.memberIds);
  const message = { ...fields, recipientIds, isDeleted: false };
  context.state.messages.push(message);
  context.expectedEvent = {
    subjectId: message.id,
    getOutcome: rules => rules.checkMessage(message),
  };
}

export async function sendText(context: StepContext) {
  const { state } = context;
  const chat = context.pickItem(state.chats);
  const user = context.pickUser(chat.memberIds);
  const id = randomUUID();
  const input = { id, kind: 'text', body: { text: id } };
  const request = user.post(`/chats/${chat.id}/messages`, input);
  if (await verifyWrite(request, canSendMessage(context, chat, user.id))) {
    appendMessage(context, { id, chat, senderId: user.id });
  }
}

export async function sendSnap(context: StepContext) {
  const { state } = context;
  const sharedPost = context.pickItem(state.posts);
  const user = context.pickUser([sharedPost.authorId]);
  const chat = context.pickItem(
    state.chats.filter(({ memberIds }) => memberIds.includes(user.id)),
  );
  const isAllowed =
    canSendMessage(context, chat, user.id) &&
    user.id === sharedPost.authorId &&
    !sharedPost.isDeleted;
  const id = randomUUID();
  const input = { id, kind: 'snap', body: { snapId: sharedPost.snapId } };
  const request = user.post(`/chats/${chat.id}/messages`, input);
  if (await verifyWrite(request, isAllowed)) {
    appendMessage(context, { id, chat, senderId: user.id, sharedPost });
  }
}

/** Always to the teen, whose toggle is all that sets an Instant's visibility apart from a text's. */
export async function sendInstant(context: StepContext) {
  const {
    state,
    family: { teen },
  } = context;
  const user = context.pickOtherUser(teen);
  const isAllowed =
    state.friendships.has(user.id, teen.id) &&
    context.hasFeature(teen.id, 'dms') &&
    context.hasFeature(teen.id, 'instants');
  const input = await prepareInstantInput(user, teen);
  const request = user.post<Message>('/instants', input);
  if (!(await verifyWrite(request, isAllowed))) {
    return;
  }
  const memberIds = [user.id, teen.id];
  let chat = findDm(state, memberIds);
  if (!chat) {
    chat = { id: (await request).body.chatId, kind: 'dm', memberIds };
    state.chats.push(chat);
  }
  appendMessage(context, {
    id: input.id,
    chat,
    senderId: user.id,
    isInstant: true,
  });
}

export async function deleteMessage(context: StepContext) {
  const message = context.pickItem(context.state.messages);
  const user = context.pickUser([message.senderId]);
  const isAllowed =
    user.id === message.senderId &&
    isVisible(context.getRules(user.id).checkMessage(message));
  if (await verifyWrite(user.delete(`/messages/${message.id}`), isAllowed)) {
    message.isDeleted = true;
  }
}

export async function createPoll(context: StepContext) {
  const { group: chat, user, hasAccess } = pickGroupAction(context);
  const id = randomUUID();
  const poll = { id, chat, senderId: user.id, voterIds: new Set<string>() };
  const request = requestPoll(user, chat.id, { id, question: id });
  if (await verifyWrite(request, hasAccess)) {
    appendMessage(context, poll);
  }
}

export async function castVote(context: StepContext) {
  const poll = context.pickItem(
    context.state.messages.filter(message => message.voterIds),
  );
  const user = context.pickUser([...poll.recipientIds]);
  const isAllowed =
    !poll.isDeleted && isVisible(context.getRules(user.id).checkMessage(poll));
  if (await verifyWrite(requestVote(user, poll.id, 0), isAllowed)) {
    poll.voterIds?.add(user.id);
  }
}

export async function startGuessGame(context: StepContext) {
  const { backend, state } = context;
  const { group: chat, user, hasAccess } = pickGroupAction(context);
  const memberRules = chat.memberIds.map(id => context.getRules(id));
  const playerIds = memberRules
    .filter(
      rules =>
        isVisible(rules.checkChat(chat)) && isVisible(rules.checkUser(user.id)),
    )
    .map(rules => rules.viewerId);
  const eligiblePosts = state.posts.filter(
    post =>
      post.visibility === 'all' &&
      playerIds.includes(post.authorId) &&
      memberRules.every(rules => isVisible(rules.checkPost(post))),
  );
  const authorCount = new Set(eligiblePosts.map(post => post.authorId)).size;
  const id = randomUUID();
  const request = requestGuessGame(user, chat.id, id);
  if (!(await verifyWrite(request, hasAccess && authorCount >= 2))) {
    return;
  }

  // No response names the drawn post, and the backend's draw is not seeded: check it, then replace it.
  const [drawnPostId] = await backend
    .db('guess_games')
    .where({ id })
    .pluck<string[]>('post_id');
  expect(eligiblePosts.map(post => post.id)).toContain(drawnPostId);
  const drawnPost = context.pickItem(eligiblePosts);
  await replaceDrawnPost(backend, id, drawnPost.id);

  appendMessage(context, {
    id,
    chat,
    senderId: user.id,
    game: { drawnPost, playerIds, phase: 'guessing' },
  });
}
