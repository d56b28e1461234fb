import type { Chat } from '@sameroll/contracts/chats';
import type { UserSummary } from '@sameroll/contracts/users';

import { formatNameList, getFirstName } from '../../../utils/formatNames';

export function listOtherMembers(chat: Chat, viewerId: string): UserSummary[] {
  return chat.members.filter(member => member.id !== viewerId);
}

/** The other member of a DM. Undefined for a group. */
export function findPeer(
  chat: Chat,
  viewerId: string,
): UserSummary | undefined {
  return chat.kind === 'dm' ? listOtherMembers(chat, viewerId)[0] : undefined;
}

function listOtherNames(chat: Chat, viewerId: string): string[] {
  return listOtherMembers(chat, viewerId).map(getFirstName).sort();
}

/** A group without a name is titled after its members. */
export function getChatTitle(chat: Chat, viewerId: string): string {
  return (
    chat.name ??
    findPeer(chat, viewerId)?.displayName ??
    (formatNameList(listOtherNames(chat, viewerId)) || 'Just you')
  );
}

/** "Amara, Kenji, Maya, you". */
export function formatMemberNames(chat: Chat, viewerId: string): string {
  const names = listOtherNames(chat, viewerId);
  return names.length > 0 ? [...names, 'you'].join(', ') : 'Just you';
}
