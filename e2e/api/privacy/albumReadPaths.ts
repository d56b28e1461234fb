import type { Album, AlbumItem } from '@sameroll/contracts/albums';
import type { Page } from '@sameroll/contracts/common';

import { type AccessRules, isVisible } from './accessRules';
import type { ModelAlbum } from './modelState';
import {
  HIDDEN_USER_OUTCOMES,
  predictIfVisible,
  type ReadPath,
} from './readPath';

function listSnapIds(rules: AccessRules, album: ModelAlbum): string[] {
  return [...album.posts]
    .filter(post => isVisible(rules.checkAlbumSnap(album, post)))
    .map(post => post.snapId)
    .reverse();
}

function predictAlbumList(rules: AccessRules) {
  return new Map(
    rules.state.albums
      .filter(album => isVisible(rules.checkMembership(album)))
      .map(album => [
        album.id,
        {
          memberIds: rules.filterVisibleUserIds(album.memberIds),
          snapCount: listSnapIds(rules, album).length,
        },
      ]),
  );
}

export const ALBUM_READ_PATHS: ReadPath[] = [
  {
    name: 'album list',
    outcomes: ['visible: member', 'hidden: not a member'],
    listCases: rules =>
      rules.state.albums.map(album => ({
        outcome: rules.checkMembership(album),
        url: '/albums',
        predictResult: () => predictAlbumList(rules),
      })),
    extractResult: ({ items }: Page<Album>) =>
      new Map(
        items.map(({ id, memberIds, snapCount }) => [
          id,
          { memberIds, snapCount },
        ]),
      ),
  },
  {
    name: 'album snaps',
    outcomes: [
      'visible: no block',
      'hidden: not a member',
      'hidden: post deleted',
      ...HIDDEN_USER_OUTCOMES,
    ],
    listCases: rules =>
      rules.state.albums.flatMap(album =>
        [...album.posts].map(post => ({
          outcome: rules.checkAlbumSnap(album, post),
          url: `/albums/${album.id}/snaps`,
          predictResult: () =>
            predictIfVisible(
              rules.checkMembership(album),
              listSnapIds(rules, album),
            ),
        })),
      ),
    extractResult: ({ items }: Page<AlbumItem>) =>
      items.map(item => item.snapId),
  },
];
