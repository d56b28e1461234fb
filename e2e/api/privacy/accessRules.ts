/** Who may see what, as the product promises it. This module shares no code with the backend. */
import type { Feature } from '@sameroll/contracts/limits';

import type {
  ModelAlbum,
  ModelChat,
  ModelComment,
  ModelMessage,
  ModelPost,
  ModelState,
} from './modelState';

/** The result of a rule with its reason, which the test counts. */
export type Outcome = `${'visible' | 'hidden'}: ${string}`;

export type OutcomeById = Map<string | null, Outcome>;

export function isVisible(outcome: Outcome): boolean {
  return outcome.startsWith('visible');
}

/** Returns the first hidden outcome, or the last outcome if none is hidden. */
function requireAll(outcome: Outcome, ...otherOutcomes: Outcome[]): Outcome {
  return otherOutcomes.reduce(
    (result, next) => (isVisible(result) ? next : result),
    outcome,
  );
}

export class AccessRules {
  constructor(
    readonly state: ModelState,
    readonly viewerId: string,
  ) {}

  checkUser(userId: string): Outcome {
    const { blocks, deletedUserIds } = this.state;
    if (deletedUserIds.has(userId)) {
      return 'hidden: account deleted';
    }
    if (blocks.has(this.viewerId, userId)) {
      return 'hidden: viewer blocks';
    }
    return blocks.has(userId, this.viewerId)
      ? 'hidden: viewer is blocked'
      : 'visible: no block';
  }

  checkFeature(feature: Feature | null): Outcome {
    const disabled = this.state.disabledFeatures.get(this.viewerId) ?? [];
    if (!feature || !disabled.includes(feature)) {
      return 'visible: feature enabled';
    }
    // Instants are the one feature that hides part of a visible chat, so they are counted apart.
    return feature === 'instants'
      ? 'hidden: Instants disabled'
      : 'hidden: feature disabled';
  }

  filterVisibleUserIds(userIds: string[]): string[] {
    return userIds.filter(userId => isVisible(this.checkUser(userId)));
  }

  checkPost(post: ModelPost): Outcome {
    if (post.isDeleted) {
      return 'hidden: post deleted';
    }
    return post.authorId === this.viewerId
      ? 'visible: author'
      : requireAll(
          this.checkUser(post.authorId),
          this.checkFeature(post.workoutId ? 'workouts' : null),
          this.checkAudience(post),
        );
  }

  private checkAudience(post: ModelPost): Outcome {
    if (!this.state.friendships.has(post.authorId, this.viewerId)) {
      return 'hidden: not a friend';
    }
    switch (post.visibility) {
      case 'all':
        return 'visible: friend';
      case 'best':
        return this.state.bestFriends.has(post.authorId, this.viewerId)
          ? 'visible: best friend'
          : 'hidden: not a best friend';
      case 'custom':
        return post.audienceIds.includes(this.viewerId)
          ? 'visible: in audience'
          : 'hidden: not in audience';
      case 'private':
        return 'hidden: private';
    }
  }

  checkWorkout(post: ModelPost): Outcome {
    return requireAll(this.checkFeature('workouts'), this.checkPost(post));
  }

  checkReaction(post: ModelPost, userId: string): Outcome {
    return requireAll(this.checkPost(post), this.checkUser(userId));
  }

  checkComment({ post, userId, isDeleted }: ModelComment): Outcome {
    return isDeleted
      ? 'hidden: comment deleted'
      : this.checkReaction(post, userId);
  }

  checkMembership({ memberIds }: ModelAlbum | ModelChat): Outcome {
    return memberIds.includes(this.viewerId)
      ? 'visible: member'
      : 'hidden: not a member';
  }

  checkAlbumSnap(album: ModelAlbum, post: ModelPost): Outcome {
    return post.isDeleted
      ? 'hidden: post deleted'
      : requireAll(this.checkMembership(album), this.checkUser(post.authorId));
  }

  checkChat(chat: ModelChat): Outcome {
    const requiredUserIds = chat.kind === 'dm' ? chat.memberIds : [];
    return requireAll(
      this.checkFeature(chat.kind === 'dm' ? 'dms' : 'groups'),
      this.checkMembership(chat),
      ...requiredUserIds.map(userId => this.checkUser(userId)),
    );
  }

  /** A deleted message stays visible, without its content. */
  checkMessage({
    chat,
    senderId,
    recipientIds,
    isInstant,
  }: ModelMessage): Outcome {
    return requireAll(
      this.checkChat(chat),
      this.checkUser(senderId),
      this.checkFeature(isInstant ? 'instants' : null),
      recipientIds.has(this.viewerId)
        ? 'visible: recipient'
        : 'hidden: sent before joining',
    );
  }

  checkGameImage(message: ModelMessage): Outcome {
    const { game, isDeleted } = message;
    return !game || game.phase === 'cancelled' || isDeleted
      ? 'hidden: game cancelled'
      : requireAll(this.checkMessage(message), this.checkPost(game.drawnPost));
  }

  /** The post, an album and a message each grant the image. */
  checkMedia(post: ModelPost): Outcome {
    const postOutcome = this.checkPost(post);
    if (isVisible(postOutcome) || post.isDeleted) {
      return postOutcome;
    }
    const isInAlbum = this.state.albums.some(
      album =>
        album.posts.has(post) && isVisible(this.checkAlbumSnap(album, post)),
    );
    if (isInAlbum) {
      return 'visible: in album';
    }
    const isInChat = this.state.messages.some(
      message =>
        message.sharedPost === post &&
        !message.isDeleted &&
        isVisible(this.checkMessage(message)),
    );
    return isInChat ? 'visible: in chat' : postOutcome;
  }

  /** The outcome for every id that the model knows. */
  checkAllIds(): OutcomeById {
    const { userIds, posts, comments, albums, chats, messages } = this.state;
    const outcomes: OutcomeById = new Map();
    userIds.forEach(userId => outcomes.set(userId, this.checkUser(userId)));
    comments.forEach(item => outcomes.set(item.id, this.checkComment(item)));
    albums.forEach(item => outcomes.set(item.id, this.checkMembership(item)));
    chats.forEach(item => outcomes.set(item.id, this.checkChat(item)));
    messages.forEach(item => outcomes.set(item.id, this.checkMessage(item)));
    for (const post of posts) {
      const postOutcome = this.checkPost(post);
      const mediaOutcome = this.checkMedia(post);
      outcomes.set(post.id, postOutcome).set(post.workoutId, postOutcome);
      outcomes.set(post.snapId, mediaOutcome).set(post.mediaKey, mediaOutcome);
    }
    return outcomes;
  }
}
