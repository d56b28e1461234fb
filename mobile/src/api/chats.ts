import type { Chat, CreateChatInput } from '@sameroll/contracts/chats';
import { queryOptions } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';
import { createListQuery } from './pages';
import { shareItemsById } from './shareItemsById';

export const CHATS_QUERY_KEY = ['chats'];

export function createChatsQuery(http: HttpClient) {
  return queryOptions({
    ...createListQuery<Chat>(http, CHATS_QUERY_KEY, '/chats'),
    structuralSharing: shareItemsById,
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

export async function saveChatReadMarker(
  http: HttpClient,
  chatId: string,
  sequenceNumber: number,
): Promise<void> {
  await http.put(`/chats/${chatId}/read-marker`, { sequenceNumber });
}

export async function removeHiddenGroupMembers(
  http: HttpClient,
  chatId: string,
): Promise<undefined> {
  await http.delete(`/chats/${chatId}/hidden-members`);
}
