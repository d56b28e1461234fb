import { randomUUID } from 'node:crypto';

import type { Audience } from '@sameroll/contracts/visibility';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import { createLabelledJpeg } from '@sameroll/dev/testing/testMedia';
import { createTestSnap } from '@sameroll/dev/testing/testPosts';
import { buildBoostUrl } from '@sameroll/dev/testing/testReactions';
import { createWorkoutInput } from '@sameroll/dev/testing/testWorkouts';

import { isVisible } from './accessRules';
import type { ModelPost, ModelState } from './modelState';
import { type StepContext, verifyWrite } from './StepContext';

/** audienceIds is sent with every visibility, and can name users who are not friends. */
function pickAudience(context: StepContext): Audience {
  return {
    visibility: context.pickItem(['all', 'all', 'best', 'custom', 'private']),
    audienceIds: context.state.userIds.filter(() =>
      context.pickItem([false, true]),
    ),
  };
}

function dropNonFriends(
  { friendships }: ModelState,
  authorId: string,
  { visibility, audienceIds }: Audience,
): Audience {
  return {
    visibility,
    audienceIds: audienceIds.filter(id => friendships.has(authorId, id)),
  };
}

function cancelGamesOfPost({ messages }: ModelState, post: ModelPost): void {
  for (const { game } of messages) {
    if (game?.drawnPost === post) {
      game.phase = 'cancelled';
    }
  }
}

function pickReaction(context: StepContext) {
  const post = context.pickItem(context.state.posts);
  const viewerIds = context.state.userIds.filter(userId =>
    isVisible(context.getRules(userId).checkPost(post)),
  );
  const user = context.pickUser(viewerIds);
  return { post, user, isAllowed: viewerIds.includes(user.id) };
}

export async function createPost(context: StepContext) {
  const author = context.pickUser();
  const audience = pickAudience(context);
  const id = randomUUID();
  const { id: snapId, mediaKey } = await createTestSnap(author, {
    image: await createLabelledJpeg(id),
  });
  const workoutId = context.hasFeature(author.id, 'workouts')
    ? context.pickItem([null, randomUUID()])
    : null;
  if (workoutId) {
    const workout = createWorkoutInput({ id: workoutId, route: [] });
    await requireSuccess(author.post('/workouts', workout));
  }
  const ids = { id, snapId, workoutId };
  await requireSuccess(
    author.post('/posts', { ...ids, ...audience, caption: ids.id }),
  );
  context.state.posts.push({
    ...ids,
    ...dropNonFriends(context.state, author.id, audience),
    mediaKey,
    authorId: author.id,
    boosterIds: new Set(),
    isDeleted: false,
  });
}

export async function changeVisibility(context: StepContext) {
  const post = context.pickItem(context.state.posts);
  const user = context.pickUser([post.authorId]);
  const audience = pickAudience(context);
  const isAllowed = user.id === post.authorId && !post.isDeleted;
  if (await verifyWrite(user.patch(`/posts/${post.id}`, audience), isAllowed)) {
    Object.assign(post, dropNonFriends(context.state, user.id, audience));
    if (post.visibility !== 'all') {
      cancelGamesOfPost(context.state, post);
    }
  }
}

export async function deletePost(context: StepContext) {
  const post = context.pickItem(context.state.posts);
  const user = context.pickUser([post.authorId]);
  const request = user.delete(`/posts/${post.id}`);
  if (await verifyWrite(request, user.id === post.authorId)) {
    post.isDeleted = true;
    cancelGamesOfPost(context.state, post);
    for (const message of context.state.messages) {
      message.isDeleted ||= message.sharedPost === post;
    }
  }
}

export async function addBoost(context: StepContext) {
  const { post, user, isAllowed } = pickReaction(context);
  if (await verifyWrite(user.put(buildBoostUrl(post.id, '🔥')), isAllowed)) {
    post.boosterIds.add(user.id);
  }
}

export async function addComment(context: StepContext) {
  const { post, user, isAllowed } = pickReaction(context);
  const id = randomUUID();
  const request = user.post(`/posts/${post.id}/comments`, { id, body: id });
  if (await verifyWrite(request, isAllowed)) {
    const comment = { id, userId: user.id, post, isDeleted: false };
    context.state.comments.push(comment);
    context.expectedEvent = {
      subjectId: post.id,
      getOutcome: rules => rules.checkComment(comment),
    };
  }
}

export async function deleteComment(context: StepContext) {
  const comment = context.pickItem(context.state.comments);
  const { post } = comment;
  const allowedIds = [comment.userId, post.authorId];
  const user = context.pickUser(allowedIds);
  const isAllowed =
    allowedIds.includes(user.id) &&
    !context.state.purgedUserIds.has(comment.userId) &&
    isVisible(context.getRules(user.id).checkPost(post));
  const request = user.delete(`/posts/${post.id}/comments/${comment.id}`);
  if (await verifyWrite(request, isAllowed)) {
    comment.isDeleted = true;
  }
}
