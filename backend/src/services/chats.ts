import type { Chat } from '@sameroll/contracts/chats';
import type { Page } from '@sameroll/contracts/common';

import type { Database } from '../db/database';
import { publishEvent } from '../realtime/publishEvent';
import { type ChatRow, findChat, findChats } from '../repository/chatReads';
import { advanceReadMarker, updateChatMuted } from '../repository/chatWrites';
import { findMessages } from '../repository/messageReads';
import { buildSinglePage } from '../utils/pagination';
import { createNotFoundError } from '../utils/serviceError';
import { requireMembership } from './chatAccess';
import type { Dependencies } from './dependencies';
import { buildMessages } from './messageReads';

export function publishChatChanged(
  db: Database,
  userIds: string[],
  chatId: string,
): Promise<void> {
  return publishEvent(db, userIds, {
    type: 'chat.changed',
    payload: { chatId },
  });
}

async function buildChats(
  dependencies: Dependencies,
  viewerId: string,
  rows: ChatRow[],
): Promise<Chat[]> {
  const messageRows = await findMessages(
    dependencies.db,
    rows.flatMap(row => row.lastMessageId ?? []),
  );
  const messages = await buildMessages(dependencies, viewerId, messageRows);
  const messageByChatId = new Map(
    messages.map(message => [message.chatId, message]),
  );
  return rows.map(row => ({
    ...row,
    memberIds: row.members.map(member => member.id),
    lastMessage: messageByChatId.get(row.id) ?? null,
  }));
}

export async function listChats(
  dependencies: Dependencies,
  userId: string,
): Promise<Page<Chat>> {
  const rows = await findChats(dependencies.db, userId);
  return buildSinglePage(await buildChats(dependencies, userId, rows));
}

export async function getChat(
  dependencies: Dependencies,
  userId: string,
  chatId: string,
): Promise<Chat> {
  await requireMembership(dependencies.db, userId, chatId);
  const row = await findChat(dependencies.db, userId, chatId);
  const [chat] = row ? await buildChats(dependencies, userId, [row]) : [];
  if (!chat) {
    throw createNotFoundError('chat', chatId);
  }
  return chat;
}

export async function setChatMuted(
  { db }: Dependencies,
  userId: string,
  chatId: string,
  isMuted: boolean,
): Promise<void> {
  await requireMembership(db, userId, chatId);
  await updateChatMuted(db, chatId, userId, isMuted);
  await publishChatChanged(db, [userId], chatId);
}

/** The marker is private: only the reader's own devices learn of it. */
export async function markChatRead(
  { db }: Dependencies,
  userId: string,
  chatId: string,
  sequenceNumber: number,
): Promise<void> {
  await requireMembership(db, userId, chatId);
  const marker = await advanceReadMarker(db, chatId, userId, sequenceNumber);
  if (marker !== undefined) {
    await publishEvent(db, [userId], {
      type: 'chat.read',
      payload: { chatId, sequenceNumber: marker },
    });
  }
}
