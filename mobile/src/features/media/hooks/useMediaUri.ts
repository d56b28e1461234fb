import type { MediaSize } from '@sameroll/contracts/media';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { MEDIA_PATH_QUERY_KEY } from '../../../offline/MediaCache';

const DOWNLOAD_MAX_RETRY_COUNT = 3;

/** Downloads a rendition. Until it arrives, and offline, uri is that of any cached size. */
export function useMediaUri(
  mediaKey: string,
  size: MediaSize,
  urlPath?: string,
): { uri: string | null; isUnavailable: boolean } {
  const { mediaCache } = useAccount();
  const { fileStore } = useDevice();
  const download = useQuery({
    queryKey: [...MEDIA_PATH_QUERY_KEY, mediaKey, size, urlPath],
    queryFn: () => mediaCache.loadMedia(mediaKey, size, urlPath),
    networkMode: 'offlineFirst',
    retry: DOWNLOAD_MAX_RETRY_COUNT,
    // Only a download that failed is repeated when queries are invalidated.
    staleTime: query => (query.state.data ? 'static' : 0),
    // MediaCache decides how long the file lives, so the path is not kept beyond its use.
    gcTime: 0,
  });
  const path = download.data ?? mediaCache.findCachedPath(mediaKey, size);
  return {
    uri: path && fileStore.getFileUri(path),
    isUnavailable: !path && (download.isError || download.isPaused),
  };
}
