import type { Chat, CreateChatInput } from '@sameroll/contracts/chats';
import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';
import { createListQuery } from './pages';

export const CHATS_QUERY_KEY = ['chats'];

/** Matches by id rather than by index, so that a chat that only moved keeps its identity. */
function shareUnchangedChats(oldData: unknown, newData: unknown): Chat[] {
  const oldChats = (oldData ?? []) as Chat[];
  const oldChatById = new Map(oldChats.map(chat => [chat.id, chat]));
  return (newData as Chat[]).map(chat =>
    replaceEqualDeep(oldChatById.get(chat.id), chat),
  );
}

export function createChatsQuery(http: HttpClient) {
  return queryOptions({
    ...createListQuery<Chat>(http, CHATS_QUERY_KEY, '/chats'),
    structuralSharing: shareUnchangedChats,
  });
}

export async function createChat(
  http: HttpClient,
  input: CreateChatInput,
): Promise<Chat> {
  return (await http.post<Chat>('/chats', input)).data;
}

export async function renameGroup(
  http: HttpClient,
  { chatId, name }: { chatId: string; name: string },
): Promise<Chat> {
  return (await http.patch<Chat>(`/chats/${chatId}`, { name })).data;
}

export async function addGroupMembers(
  http: HttpClient,
  { chatId, memberIds }: { chatId: string; memberIds: string[] },
): Promise<Chat> {
  return (await http.post<Chat>(`/chats/${chatId}/members`, { memberIds }))
    .data;
}

export async function removeGroupMember(
  http: HttpClient,
  { chatId, userId }: { chatId: string; userId: string },
): Promise<undefined> {
  await http.delete(`/chats/${chatId}/members/${userId}`);
}

export async function setChatMuted(
  http: HttpClient,
  { chatId, isMuted }: { chatId: string; isMuted: boolean },
): Promise<undefined> {
  const url = `/chats/${chatId}/mute`;
  await (isMuted ? http.put(url, {}) : http.delete(url));
}

export async function saveReadMarker(
  http: HttpClient,
  chatId: string,
  sequenceNumber: number,
): Promise<void> {
  await http.put(`/chats/${chatId}/read-marker`, { sequenceNumber });
}
