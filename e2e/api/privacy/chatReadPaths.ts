import type { Chat } from '@sameroll/contracts/chats';
import type { Page } from '@sameroll/contracts/common';
import type { Message } from '@sameroll/contracts/messages';
import { getImageLabel, readImageLabel } from '@sameroll/dev/testing/testMedia';

import { type AccessRules, isVisible, type Outcome } from './accessRules';
import type { ModelChat, ModelMessage } from './modelState';
import {
  HIDDEN_USER_OUTCOMES,
  predictIfVisible,
  type ReadPath,
} from './readPath';

const HIDDEN_MESSAGE_OUTCOMES: Outcome[] = [
  'hidden: not a member',
  'hidden: sent before joining',
  'hidden: feature disabled',
  'hidden: Instants disabled',
  ...HIDDEN_USER_OUTCOMES,
];

function listMessages(rules: AccessRules, chat: ModelChat): ModelMessage[] {
  return rules.state.messages.filter(
    message => message.chat === chat && isVisible(rules.checkMessage(message)),
  );
}

function predictContent(rules: AccessRules, message: ModelMessage) {
  const { id, isDeleted, sharedPost, voterIds, game } = message;
  if (isDeleted) {
    return null;
  }
  if (message.isInstant) {
    return 'instant';
  }
  if (voterIds) {
    return rules.filterVisibleUserIds([...voterIds]).sort();
  }
  if (game) {
    return isVisible(rules.checkGameImage(message)) ? game.phase : 'cancelled';
  }
  return sharedPost ? sharedPost.mediaKey : { text: id };
}

function extractContent({ kind, body }: Message) {
  if (kind === 'instant') {
    return kind;
  }
  if (kind === 'poll') {
    return Object.keys(body.votes).sort();
  }
  if (kind === 'game' && body.type === 'guess') {
    return body.state.phase;
  }
  return kind === 'snap' ? body.snap.mediaKey : body;
}

function defineMessageList(name: string, path: string): ReadPath {
  return {
    name,
    outcomes: ['visible: recipient', ...HIDDEN_MESSAGE_OUTCOMES],
    listCases: rules =>
      rules.state.messages.map(target => ({
        outcome: rules.checkMessage(target),
        url: `/chats/${target.chat.id}/${path}`,
        predictResult: () =>
          predictIfVisible(
            rules.checkChat(target.chat),
            new Map(
              listMessages(rules, target.chat).map(message => [
                message.id,
                predictContent(rules, message),
              ]),
            ),
          ),
      })),
    extractResult: ({ items }: Page<Message>) =>
      new Map(items.map(message => [message.id, extractContent(message)])),
  };
}

function predictChat(rules: AccessRules, chat: ModelChat) {
  const messages = listMessages(rules, chat).filter(item => !item.isDeleted);
  return {
    memberIds: rules.filterVisibleUserIds(chat.memberIds).sort(),
    lastMessageId: messages.at(-1)?.id,
    isUnread: messages.some(message => message.senderId !== rules.viewerId),
  };
}

function extractChat({ memberIds, lastMessage, isUnread }: Chat) {
  return {
    memberIds: memberIds.sort(),
    lastMessageId: lastMessage?.id,
    isUnread,
  };
}

export const CHAT_READ_PATHS: ReadPath[] = [
  {
    name: 'chat list',
    outcomes: [
      'visible: member',
      'visible: no block',
      'hidden: feature disabled',
      'hidden: not a member',
      ...HIDDEN_USER_OUTCOMES,
    ],
    listCases: rules =>
      rules.state.chats.map(target => ({
        outcome: rules.checkChat(target),
        url: '/chats',
        predictResult: () =>
          new Map(
            rules.state.chats
              .filter(chat => isVisible(rules.checkChat(chat)))
              .map(chat => [chat.id, predictChat(rules, chat)]),
          ),
      })),
    extractResult: ({ items }: Page<Chat>) =>
      new Map(items.map(chat => [chat.id, extractChat(chat)])),
  },
  defineMessageList('messages', 'messages'),
  defineMessageList('message catch-up', 'changes?afterRevision=0'),
  {
    name: 'game image',
    outcomes: [
      'visible: author',
      'visible: friend',
      'hidden: game cancelled',
      'hidden: not a member',
      'hidden: sent before joining',
    ],
    listCases: rules =>
      rules.state.messages
        .filter(message => message.game)
        .map(message => ({
          outcome: rules.checkGameImage(message),
          url: `/games/${message.id}/image`,
          predictResult: () =>
            predictIfVisible(
              rules.checkGameImage(message),
              message.game && getImageLabel(message.game.drawnPost.id),
            ),
        })),
    extractResult: readImageLabel,
  },
];
