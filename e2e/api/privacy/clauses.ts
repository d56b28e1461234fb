/** One condition of a predicate in backend/src/repository, and the SQL that stands in when it is removed. */
export interface Clause {
  fileName: string;
  source: string;
  replacement: string;
}

const REPLACEMENTS_BY_FILE = {
  'accessPredicates.ts': {
    'blocker_id = ${viewerId}': 'false',
    'blocked_id = ${viewerId}': 'false',
    "inactive.status <> 'active'": 'false',
    '${postAlias}.deleted_at is null': 'true',
    '${postAlias}.author_id = ${viewerId}': 'false',
    '${buildUserVisibleSql(`${postAlias}.author_id`, viewerId)}': 'true',
    '${postAlias}.workout_id is null': 'false',
    "${buildFeatureEnabledSql(viewerId, 'workouts')}": 'true',
    'author_friendship.user_id = ${postAlias}.author_id': 'true',
    'author_friendship.friend_id = ${viewerId}': 'true',
    "when 'all' then true": '',
    'author_friendship.is_best_friend': 'true',
    'post_audiences.post_id = ${postAlias}.id': 'true',
    'post_audiences.user_id = author_friendship.friend_id': 'true',
    'else false': 'else true',
  },
  'albumPredicates.ts': {
    'album_membership.album_id = ${albumId}': 'true',
    'album_membership.user_id = ${userId}': 'true',
    '${buildAlbumMemberSql(`${itemAlias}.album_id`, viewerId)}': 'true',
    '${buildUserVisibleSql(`${itemAlias}.added_by`, viewerId)}': 'true',
    'album_item.snap_id = ${snapAlias}.id': 'true',
    "${buildAlbumItemVisibleSql('album_item', viewerId)}": 'true',
  },
  'chatPredicates.ts': {
    'peer.chat_id = ${chatAlias}.id': 'true',
    'peer.user_id <> ${viewerId}': 'true',
    "${buildUserVisibleSql('peer.user_id', viewerId)}": 'true',
    "${buildFeatureEnabledSql(userId, 'dms')}": 'true',
    "${buildFeatureEnabledSql(userId, 'groups')}": 'true',
    "${chatAlias}.kind = 'group'": 'false',
    '${messageAlias}.sequence_number > ${joinedRevision}': 'true',
    '${buildUserVisibleSql(`${messageAlias}.sender_id`, viewerId)}': 'true',
    "${messageAlias}.kind <> 'instant'": 'false',
    "${buildFeatureEnabledSql(viewerId, 'instants')}": 'true',
    'viewer_membership.chat_id = ${messageAlias}.chat_id': 'true',
    'viewer_membership.user_id = ${viewerId}': 'true',
    "${buildChatVisibleSql('viewer_chat', viewerId)}": 'true',
    'snap_message.snap_id = ${snapAlias}.id': 'true',
    "${buildMessageVisibleSql('snap_message', viewerId)}": 'true',
  },
  'snapAccess.ts': {
    'posts.snap_id = ${snapAlias}.id': 'true',
    "${buildPostVisibleSql('posts', viewerId)}": 'true',
    '${buildSnapInAlbumSql(snapAlias, viewerId)}': 'false',
    '${buildSnapInChatSql(snapAlias, viewerId)}': 'false',
  },
};

export const CLAUSES: Clause[] = Object.entries(REPLACEMENTS_BY_FILE).flatMap(
  ([fileName, replacements]) =>
    Object.entries(replacements).map(([source, replacement]) => ({
      fileName,
      source,
      replacement,
    })),
);
