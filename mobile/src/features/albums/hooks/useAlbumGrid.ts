import type { AlbumItem } from '@sameroll/contracts/albums';
import type { Page } from '@sameroll/contracts/common';
import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { createAlbumItemsQuery } from '../../../api/albums';
import { flattenPages } from '../../../api/pages';
import { useAccount } from '../../../context/AccountContext';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';
import { buildMasonryBlocks } from '../lib/masonryLayout';

// The height of a print's border and byline, in column widths.
const FRAME_RELATIVE_HEIGHT = 0.4;

function selectBlocks(data: InfiniteData<Page<AlbumItem>>) {
  return buildMasonryBlocks(
    flattenPages(data),
    ({ snap }) => 1 / getDisplayAspectRatio(snap) + FRAME_RELATIVE_HEIGHT,
  );
}

export function useAlbumGrid(albumId: string) {
  return useInfiniteQuery({
    ...createAlbumItemsQuery(useAccount().http, albumId),
    select: selectBlocks,
  });
}
