import { randomUUID } from 'node:crypto';

import type { MessageOfKind } from '@sameroll/contracts/messages';
import type { CreatePollInput } from '@sameroll/contracts/polls';

import type { InjectableBackend } from './testBackend';
import { setUpGroup } from './testChats';
import { requireSuccess, type TestClient } from './testClient';

type PollMessage = MessageOfKind<'poll'>;

export function requestPoll(
  sender: TestClient,
  chatId: string,
  fields: Partial<CreatePollInput> = {},
) {
  return sender.post<PollMessage>(`/chats/${chatId}/polls`, {
    id: randomUUID(),
    question: 'Where next?',
    options: ['Lake', 'Market'],
    ...fields,
  });
}

export function requestVote(
  voter: TestClient,
  pollId: string,
  optionIndex: number,
) {
  return voter.put<PollMessage>(`/polls/${pollId}/vote`, { optionIndex });
}

/** The group of setUpGroup, with a poll by its owner. */
export async function setUpPoll(
  backend: InjectableBackend,
  fields?: Partial<CreatePollInput>,
) {
  const group = await setUpGroup(backend);
  const poll = await requireSuccess(
    requestPoll(group.owner, group.chat.id, fields),
  );
  return { ...group, poll };
}
