import { randomUUID } from 'node:crypto';

import { isVisible } from './accessRules';
import { type ModelAlbum, type ModelState, removeMember } from './modelState';
import { type StepContext, verifyWrite } from './StepContext';

export function endAlbumMembership(
  state: ModelState,
  album: ModelAlbum,
  userId: string,
): void {
  removeMember(state, album, userId);
  album.posts = new Set(
    [...album.posts].filter(post => post.authorId !== userId),
  );
}

function pickOwnerAction(context: StepContext) {
  const album = context.pickItem(context.state.albums);
  const user = context.pickUser(album.memberIds.slice(0, 1));
  return { album, user, isOwner: album.memberIds[0] === user.id };
}

export async function createAlbum(context: StepContext) {
  const [owner, invitee] = context.pickUserPair();
  const { albums, friendships } = context.state;
  const id = randomUUID();
  const request = owner.post('/albums', {
    id,
    name: id,
    memberIds: [invitee.id],
  });
  if (await verifyWrite(request, friendships.has(owner.id, invitee.id))) {
    albums.push({ id, memberIds: [owner.id, invitee.id], posts: new Set() });
  }
}

export async function addAlbumMember(context: StepContext) {
  const { album, user, isOwner } = pickOwnerAction(context);
  const invitee = context.pickOtherUser(user);
  const isFriend = context.state.friendships.has(user.id, invitee.id);
  const request = user.put(`/albums/${album.id}/members/${invitee.id}`);
  if (await verifyWrite(request, isOwner && isFriend)) {
    album.memberIds = [...new Set([...album.memberIds, invitee.id])];
  }
}

export async function removeAlbumMember(context: StepContext) {
  const { album, user, isOwner } = pickOwnerAction(context);
  const memberId = context.pickItem(album.memberIds);
  const request = user.delete(`/albums/${album.id}/members/${memberId}`);
  if (await verifyWrite(request, isOwner || memberId === user.id)) {
    endAlbumMembership(context.state, album, memberId);
  }
}

export async function addAlbumSnap(context: StepContext) {
  const album = context.pickItem(context.state.albums);
  const author = context.pickUser(album.memberIds);
  const post = context.pickItem(
    context.state.posts.filter(
      item => item.authorId === author.id && !album.posts.has(item),
    ),
  );
  const user = context.pickUser([post.authorId]);
  const isAllowed =
    album.memberIds.includes(user.id) &&
    user.id === post.authorId &&
    !post.isDeleted;
  const request = user.put(`/albums/${album.id}/snaps/${post.snapId}`);
  if (await verifyWrite(request, isAllowed)) {
    album.posts.add(post);
    context.expectedEvent = {
      subjectId: album.id,
      getOutcome: rules => rules.checkAlbumSnap(album, post),
    };
  }
}

export async function removeAlbumSnap(context: StepContext) {
  const { album, user, isOwner } = pickOwnerAction(context);
  const rules = context.getRules(user.id);
  const post = context.pickItem(
    [...album.posts].filter(item =>
      isVisible(rules.checkAlbumSnap(album, item)),
    ),
  );
  const request = user.delete(`/albums/${album.id}/snaps/${post.snapId}`);
  if (await verifyWrite(request, isOwner || user.id === post.authorId)) {
    album.posts.delete(post);
  }
}

export async function deleteAlbum(context: StepContext) {
  const { album, user, isOwner } = pickOwnerAction(context);
  if (await verifyWrite(user.delete(`/albums/${album.id}`), isOwner)) {
    album.memberIds = [];
  }
}
