import type { Feature } from '@sameroll/contracts/limits';
import type { Visibility } from '@sameroll/contracts/visibility';

/** A set of ordered pairs of user ids. */
class Relation {
  private readonly toIdsByFromId = new Map<string, Set<string>>();

  has(fromId: string, toId: string): boolean {
    return this.toIdsByFromId.get(fromId)?.has(toId) ?? false;
  }

  add(fromId: string, toId: string): void {
    const toIds = this.toIdsByFromId.get(fromId) ?? new Set();
    this.toIdsByFromId.set(fromId, toIds.add(toId));
  }

  delete(fromId: string, toId: string): void {
    this.toIdsByFromId.get(fromId)?.delete(toId);
  }

  deleteBothDirections(userId: string, otherUserId: string): void {
    this.delete(userId, otherUserId);
    this.delete(otherUserId, userId);
  }
}

export interface ModelComment {
  id: string;
  userId: string;
  post: ModelPost;
  isDeleted: boolean;
}

/** A post with its snap. */
export interface ModelPost {
  id: string;
  snapId: string;
  mediaKey: string;
  workoutId: string | null;
  authorId: string;
  visibility: Visibility;
  audienceIds: string[];
  boosterIds: Set<string>;
  isDeleted: boolean;
}

/** A deleted album has no members. */
export interface ModelAlbum {
  id: string;
  /** In order of joining, so the owner is first. */
  memberIds: string[];
  /** The posts whose snaps are in the album. */
  posts: Set<ModelPost>;
}

export interface ModelChat {
  id: string;
  kind: 'dm' | 'group';
  /** In order of joining, so a group's owner is first. */
  memberIds: string[];
}

export interface ModelGame {
  drawnPost: ModelPost;
  playerIds: string[];
  phase: 'guessing' | 'revealed' | 'cancelled';
}

export interface ModelMessage {
  id: string;
  senderId: string;
  chat: ModelChat;
  /** The members at the time of sending who have not left since. */
  recipientIds: Set<string>;
  isDeleted: boolean;
  isInstant?: boolean;
  /** Set for a snap message. */
  sharedPost?: ModelPost;
  /** Set for a poll. */
  voterIds?: Set<string>;
  /** Set for guess the snap. */
  game?: ModelGame;
}

export function createModelState(userIds: string[]) {
  return {
    userIds,
    disabledFeatures: new Map<string, Feature[]>(),
    deletedUserIds: new Set<string>(),
    /** Deleted users whose rows the job has removed. */
    purgedUserIds: new Set<string>(),
    friendRequests: new Relation(),
    friendships: new Relation(),
    bestFriends: new Relation(),
    blocks: new Relation(),
    posts: [] as ModelPost[],
    comments: [] as ModelComment[],
    albums: [] as ModelAlbum[],
    chats: [] as ModelChat[],
    messages: [] as ModelMessage[],
  };
}

export type ModelState = ReturnType<typeof createModelState>;

/** An owner is succeeded by the longest-standing member who still has an account. */
export function removeMember(
  { deletedUserIds }: ModelState,
  target: ModelAlbum | ModelChat,
  userId: string,
): void {
  const isOwner = target.memberIds[0] === userId;
  target.memberIds = target.memberIds.filter(id => id !== userId);
  if (isOwner) {
    target.memberIds = [
      ...target.memberIds.filter(id => !deletedUserIds.has(id)),
      ...target.memberIds.filter(id => deletedUserIds.has(id)),
    ];
  }
}

export function findDm(
  { chats }: ModelState,
  memberIds: string[],
): ModelChat | undefined {
  return chats.find(
    chat =>
      chat.kind === 'dm' && memberIds.every(id => chat.memberIds.includes(id)),
  );
}
