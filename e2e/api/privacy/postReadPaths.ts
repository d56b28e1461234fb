import type { Comment } from '@sameroll/contracts/comments';
import type { Page } from '@sameroll/contracts/common';
import { mediaSizeSchema } from '@sameroll/contracts/media';
import type { Notification } from '@sameroll/contracts/notifications';
import type { Post } from '@sameroll/contracts/posts';
import type { Workout } from '@sameroll/contracts/workouts';
import { getImageLabel, readImageLabel } from '@sameroll/dev/testing/testMedia';

import { type AccessRules, isVisible, type Outcome } from './accessRules';
import type { ModelPost } from './modelState';
import {
  HIDDEN_USER_OUTCOMES,
  listSortedIds,
  predictIfVisible,
  type ReadPath,
} from './readPath';

const FRIEND_POST_OUTCOMES: Outcome[] = [
  'visible: friend',
  'visible: best friend',
  'visible: in audience',
  'hidden: post deleted',
  'hidden: not a friend',
  'hidden: not a best friend',
  'hidden: not in audience',
  'hidden: private',
  'hidden: feature disabled',
  ...HIDDEN_USER_OUTCOMES,
];
const POST_OUTCOMES: Outcome[] = ['visible: author', ...FRIEND_POST_OUTCOMES];
const REACTION_OUTCOMES: Outcome[] = [
  'visible: no block',
  ...POST_OUTCOMES.filter(outcome => !isVisible(outcome)),
];

function listComments(rules: AccessRules, post: ModelPost) {
  return rules.state.comments.filter(
    comment => comment.post === post && isVisible(rules.checkComment(comment)),
  );
}

function listBoosterIds(rules: AccessRules, post: ModelPost): string[] {
  return [...post.boosterIds].filter(userId =>
    isVisible(rules.checkReaction(post, userId)),
  );
}

function predictPost(rules: AccessRules, post: ModelPost) {
  return predictIfVisible(rules.checkPost(post), {
    id: post.id,
    boosterIds: listBoosterIds(rules, post),
    commentCount: listComments(rules, post).length,
    hasAudience: post.authorId === rules.viewerId,
  });
}

function extractPost(post: Post) {
  return {
    id: post.id,
    boosterIds: post.boosts.map(boost => boost.userId),
    commentCount: post.commentCount,
    hasAudience: 'visibility' in post || 'audienceIds' in post,
  };
}

function definePostList(
  name: 'feed' | 'journal',
  outcomes: Outcome[],
): ReadPath {
  return {
    name,
    outcomes,
    listCases(rules) {
      const posts = rules.state.posts.filter(
        post => (post.authorId === rules.viewerId) === (name === 'journal'),
      );
      return posts.map(target => ({
        outcome: rules.checkPost(target),
        url: `/${name}`,
        predictResult: () =>
          posts
            .filter(post => isVisible(rules.checkPost(post)))
            .map(post => predictPost(rules, post))
            .reverse(),
      }));
    },
    extractResult: ({ items }: Page<Post>) => items.map(extractPost),
  };
}

function predictReactionNotifications(rules: AccessRules): string[] {
  return rules.state.posts
    .filter(post => post.authorId === rules.viewerId)
    .flatMap(post =>
      [
        ...listBoosterIds(rules, post),
        ...listComments(rules, post).map(comment => comment.userId),
      ]
        .filter(actorId => actorId !== rules.viewerId)
        .map(actorId => `${actorId} on ${post.id}`),
    )
    .sort();
}

export const POST_READ_PATHS: ReadPath[] = [
  definePostList('feed', FRIEND_POST_OUTCOMES),
  definePostList('journal', ['visible: author', 'hidden: post deleted']),
  {
    name: 'post detail',
    outcomes: POST_OUTCOMES,
    listCases: rules =>
      rules.state.posts.map(post => ({
        outcome: rules.checkPost(post),
        url: `/posts/${post.id}`,
        predictResult: () => predictPost(rules, post),
      })),
    extractResult: extractPost,
  },
  {
    name: 'workout',
    outcomes: POST_OUTCOMES,
    listCases: rules =>
      rules.state.posts
        .filter(post => post.workoutId)
        .map(post => ({
          outcome: rules.checkWorkout(post),
          url: `/workouts/${post.workoutId}`,
          predictResult: () =>
            predictIfVisible(rules.checkWorkout(post), post.workoutId),
        })),
    extractResult: (workout: Workout) => workout.id,
  },
  {
    name: 'boosts',
    outcomes: REACTION_OUTCOMES,
    listCases: rules =>
      rules.state.posts.flatMap(post =>
        [...post.boosterIds].map(userId => ({
          outcome: rules.checkReaction(post, userId),
          url: `/posts/${post.id}`,
          predictResult: () => predictPost(rules, post),
        })),
      ),
    extractResult: extractPost,
  },
  {
    name: 'comments',
    outcomes: [...REACTION_OUTCOMES, 'hidden: comment deleted'],
    listCases: rules =>
      rules.state.comments.map(comment => ({
        outcome: rules.checkComment(comment),
        url: `/posts/${comment.post.id}/comments`,
        predictResult: () =>
          predictIfVisible(
            rules.checkPost(comment.post),
            listSortedIds(listComments(rules, comment.post)),
          ),
      })),
    extractResult: ({ items }: Page<Comment>) => listSortedIds(items),
  },
  ...mediaSizeSchema.options.map((size): ReadPath => ({
    name: `media (${size})`,
    outcomes: [...POST_OUTCOMES, 'visible: in album', 'visible: in chat'],
    listCases: rules =>
      rules.state.posts.map(post => ({
        outcome: rules.checkMedia(post),
        url: `/media/${post.mediaKey}?size=${size}`,
        predictResult: () =>
          predictIfVisible(rules.checkMedia(post), getImageLabel(post.id)),
      })),
    extractResult: readImageLabel,
  })),
  {
    // Boosts and comments are predicted exactly. The search for hidden ids covers the other kinds.
    name: 'notifications',
    outcomes: [
      'visible: no block',
      'hidden: post deleted',
      'hidden: comment deleted',
      ...HIDDEN_USER_OUTCOMES,
    ],
    listCases: rules =>
      rules.state.comments
        .filter(({ post }) => post.authorId === rules.viewerId)
        .map(comment => ({
          outcome: rules.checkComment(comment),
          url: '/notifications',
          predictResult: () => predictReactionNotifications(rules),
        })),
    extractResult: ({ items }: Page<Notification>) =>
      items
        .filter(({ postId }) => postId)
        .map(({ actor, postId }) => `${actor.id} on ${postId}`)
        .sort(),
  },
];
