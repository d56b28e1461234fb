import { BOOST_MAX_COUNT, type BoostParams } from '@sameroll/contracts/boosts';
import type { Post } from '@sameroll/contracts/posts';

import { runTransaction } from '../db/transaction';
import { deleteBoost, insertBoost, lockOwnBoosts } from '../repository/boosts';
import { parseEmoji } from '../utils/emoji';
import { ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { createNotifications } from './notifications';
import { getVisiblePost } from './postReads';
import { publishReactionsChanged, requireVisiblePost } from './reactions';

export function addBoost(
  { db, clock }: Dependencies,
  userId: string,
  { postId, emoji: emojiText }: BoostParams,
): Promise<Post> {
  const emoji = parseEmoji(emojiText);
  return runTransaction(db, async transaction => {
    const { authorId } = await requireVisiblePost(transaction, userId, postId);
    const ownEmojis = await lockOwnBoosts(transaction, userId, postId);
    if (ownEmojis.includes(emoji)) {
      return getVisiblePost(transaction, userId, postId);
    }
    if (ownEmojis.length >= BOOST_MAX_COUNT) {
      throw new ServiceError(
        'too_many_boosts',
        `a user can add at most ${BOOST_MAX_COUNT} boosts to post ${postId}`,
      );
    }
    const createdAt = clock.getCurrentTime();
    await insertBoost(transaction, { postId, userId, emoji }, createdAt);
    await createNotifications(transaction, {
      kind: 'boost',
      actorId: userId,
      recipientIds: [authorId],
      postId,
      emoji,
      createdAt,
    });
    await publishReactionsChanged(transaction, userId, postId);
    return getVisiblePost(transaction, userId, postId);
  });
}

export function removeBoost(
  { db }: Dependencies,
  userId: string,
  { postId, emoji: emojiText }: BoostParams,
): Promise<Post> {
  const emoji = parseEmoji(emojiText);
  return runTransaction(db, async transaction => {
    await requireVisiblePost(transaction, userId, postId);
    if (await deleteBoost(transaction, { postId, userId, emoji })) {
      await publishReactionsChanged(transaction, userId, postId);
    }
    return getVisiblePost(transaction, userId, postId);
  });
}
