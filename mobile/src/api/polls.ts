import type { MessageOfKind } from '@sameroll/contracts/messages';
import type { CreatePollInput } from '@sameroll/contracts/polls';

import type { HttpClient } from './httpClient';

export type PollMessage = MessageOfKind<'poll'>;

export async function createPoll(
  http: HttpClient,
  chatId: string,
  input: CreatePollInput,
): Promise<PollMessage> {
  return (await http.post<PollMessage>(`/chats/${chatId}/polls`, input)).data;
}

export async function setVote(
  http: HttpClient,
  pollId: string,
  optionIndex: number,
): Promise<PollMessage> {
  const url = `/polls/${pollId}/vote`;
  return (await http.put<PollMessage>(url, { optionIndex })).data;
}

export async function closePoll(
  http: HttpClient,
  pollId: string,
): Promise<PollMessage> {
  return (await http.post<PollMessage>(`/polls/${pollId}/close`, {})).data;
}
