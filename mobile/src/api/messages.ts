import type {
  Message,
  MessageChanges,
  MessageChangesQuery,
  MessagePage,
  SendMessageInput,
} from '@sameroll/contracts/messages';

import type { HttpClient } from './httpClient';

export async function fetchMessagePage(
  http: HttpClient,
  chatId: string,
  cursor?: number,
): Promise<MessagePage> {
  const url = `/chats/${chatId}/messages`;
  return (await http.get<MessagePage>(url, { params: { cursor } })).data;
}

export async function fetchMessageChanges(
  http: HttpClient,
  chatId: string,
  params: MessageChangesQuery,
): Promise<MessageChanges> {
  const url = `/chats/${chatId}/changes`;
  return (await http.get<MessageChanges>(url, { params })).data;
}

export async function sendMessage(
  http: HttpClient,
  chatId: string,
  input: SendMessageInput,
): Promise<Message> {
  return (await http.post<Message>(`/chats/${chatId}/messages`, input)).data;
}

export async function deleteMessage(
  http: HttpClient,
  messageId: string,
): Promise<void> {
  await http.delete(`/messages/${messageId}`);
}
