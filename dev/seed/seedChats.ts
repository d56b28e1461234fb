import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import { fetchChat, openDm, sendSnap, sendText } from '../testing/testChats';
import { requireSuccess } from '../testing/testClient';
import type { SeedContext } from './seedContext';
import type { SeedUserKey } from './seedUsers';

export const LAKE_CREW_CHAT_ID = '6f1c2a52-8d0b-4c57-9a3e-1b7e5d40c9a1';

/** In place of a text, sends the snap of the sender's newest post. */
const NEWEST_SNAP = null;

type SeedMessage = [
  minutesAgo: number,
  sender: SeedUserKey,
  text: string | typeof NEWEST_SNAP,
];

const DMS: [friend: SeedUserKey, messages: SeedMessage[]][] = [
  [
    'kenji',
    [
      [1700, 'kenji', 'Ridge loop tomorrow? The forecast is clear until noon'],
      [1690, 'rosa', 'See you at the trailhead'],
    ],
  ],
  [
    'amara',
    [
      [1560, 'rosa', 'Did the market still have those peaches?'],
      [1545, 'amara', 'Last crate. I saved you four 🍑'],
      [210, 'amara', NEWEST_SNAP],
    ],
  ],
  [
    'theo',
    [
      [1620, 'theo', 'I still have your thermos'],
      [1600, 'rosa', 'Return it full and we are even'],
      [170, 'theo', 'Deal ☕'],
    ],
  ],
  [
    'maya',
    [
      [1500, 'rosa', 'Text me when you get back?'],
      [1470, 'maya', 'Home! Took the long way round'],
      [112, 'maya', NEWEST_SNAP],
      [111, 'maya', 'This is why it took so long'],
      [104, 'rosa', "Unreal. That one's going on the fridge"],
    ],
  ],
];

const GROUPS: {
  id: string;
  name: string;
  invitees: SeedUserKey[];
  messages: SeedMessage[];
}[] = [
  {
    id: randomUUID(),
    name: 'Sunday dinner',
    invitees: ['amara', 'theo'],
    messages: [
      [420, 'rosa', 'Mine at seven? I am making the lemon pasta'],
      [405, 'theo', "I'll bring bread"],
      [390, 'amara', 'Who has the good pan?'],
    ],
  },
  {
    id: LAKE_CREW_CHAT_ID,
    name: 'Lake crew',
    invitees: ['maya', 'theo', 'amara', 'kenji'],
    messages: [
      [1580, 'amara', 'Still finding sand in my bag'],
      [1575, 'kenji', NEWEST_SNAP],
      [1570, 'maya', 'Kenji!! Put that in the album'],
      [130, 'theo', 'Everyone free next Saturday?'],
      [129, 'theo', 'I can borrow the van again'],
      [120, 'amara', 'In, as long as we leave after nine'],
      [100, 'rosa', 'Kenji, loser drives 🚗'],
    ],
  },
];

/** Sends the messages, and marks them as read for every member. */
async function sendMessages(
  { backend, users, posts }: SeedContext,
  chatId: string,
  messages: SeedMessage[],
): Promise<void> {
  for (const [minutesAgo, senderKey, text] of messages) {
    const sender = users[senderKey];
    const sentAt = moment().subtract(minutesAgo, 'minutes');
    backend.clock.setTime(sentAt.toDate());
    const snapId = posts
      .filter(
        post =>
          post.authorId === sender.id &&
          sentAt.isAfter(post.createdAt) &&
          post.snapId,
      )
      .at(-1)?.snapId;
    if (text !== NEWEST_SNAP) {
      await sendText(sender, chatId, text);
    } else if (snapId) {
      await sendSnap(sender, chatId, snapId);
    }
  }
  const { memberIds, lastMessage } = await fetchChat(users.rosa, chatId);
  const members = Object.values(users).filter(({ id }) =>
    memberIds.includes(id),
  );
  for (const member of members) {
    await requireSuccess(
      member.put(`/chats/${chatId}/read-marker`, {
        sequenceNumber: lastMessage?.sequenceNumber,
      }),
    );
  }
}

export async function seedChats(context: SeedContext): Promise<void> {
  const { users } = context;
  for (const [friendKey, messages] of DMS) {
    const chat = await openDm(users.rosa, users[friendKey]);
    await sendMessages(context, chat.id, messages);
  }
  for (const { id, name, invitees, messages } of GROUPS) {
    const memberIds = invitees.map(key => users[key].id);
    await requireSuccess(
      users.rosa.post('/chats', { id, kind: 'group', name, memberIds }),
    );
    await sendMessages(context, id, messages);
  }
}
