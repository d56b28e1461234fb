import moment from 'moment';

import { createTestBoost, createTestComment } from '../testing/testReactions';
import type { SeedContext } from './seedContext';
import type { SeedUserKey } from './seedUsers';

interface SeedReactions {
  boosts: [user: SeedUserKey, emoji: string][];
  comments: [user: SeedUserKey, body: string][];
}

const REACTIONS_BY_CAPTION: Record<string, SeedReactions> = {
  'Up at five, and worth it.': {
    boosts: [
      ['rosa', '❤️'],
      ['theo', '😍'],
    ],
    comments: [
      ['theo', 'You? At five?'],
      ['maya', 'I never went to bed'],
    ],
  },
  'Nobody wanted to drive home.': {
    boosts: [
      ['maya', '❤️'],
      ['sam', '❤️'],
      ['kenji', '🔥'],
      ['theo', '🔥'],
      ['amara', '🙌'],
    ],
    comments: [
      ['amara', 'I can still feel how cold that water was.'],
      ['kenji', 'Same time next month?'],
      ['maya', 'Print this for the kitchen wall!'],
    ],
  },
  'Took a wrong turn. Best one all week.': {
    boosts: [
      ['rosa', '❤️'],
      ['maya', '❤️'],
      ['maya', '🎨'],
    ],
    comments: [
      ['maya', "I'm claiming the blue one."],
      ['rosa', 'Worth every one of those stairs'],
    ],
  },
  'Windier than it looks': { boosts: [['rosa', '🌊']], comments: [] },
  'Stayed for the last of it': {
    boosts: [['amara', '😍']],
    comments: [['theo', 'That sky is showing off']],
  },
};

export async function seedReactions({
  backend,
  users,
  posts,
}: SeedContext): Promise<void> {
  for (const post of posts) {
    const reactions = REACTIONS_BY_CAPTION[post.caption];
    const time = moment(post.createdAt);
    for (const [user, emoji] of reactions?.boosts ?? []) {
      backend.clock.setTime(time.add(1, 'minute').format());
      await createTestBoost(users[user], post.id, emoji);
    }
    for (const [user, body] of reactions?.comments ?? []) {
      backend.clock.setTime(time.add(3, 'minutes').format());
      await createTestComment(users[user], post.id, body);
    }
  }
}
