import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { convertToGrayscale } from '../../film/lib/convertToGrayscale';
import { transformEncodedImage } from '../../film/lib/skiaImage';
import { getExportDirectory } from '../lib/exportDirectory';

/** Queries the path of a grayscale copy of the photo. Offline, any cached size serves as the source. */
export function useGrayscalePhoto(mediaKey: string) {
  const { mediaCache, storage } = useAccount();
  const { fileStore } = useDevice();

  async function loadSourcePath(): Promise<string> {
    try {
      return await mediaCache.loadMedia(mediaKey, 'full');
    } catch (error) {
      const cachedPath = mediaCache.findCachedPath(mediaKey, 'full');
      if (cachedPath === null) {
        throw error;
      }
      return cachedPath;
    }
  }

  return useQuery({
    queryKey: ['grayscalePath', mediaKey],
    async queryFn() {
      const source = await fileStore.readBase64(await loadSourcePath());
      const directory = getExportDirectory(storage);
      const path = `${directory}/${mediaKey}.jpg`;
      await fileStore.deletePath(directory);
      await fileStore.createDirectory(directory);
      await fileStore.writeBase64(
        path,
        transformEncodedImage(source, convertToGrayscale).base64,
      );
      return path;
    },
    networkMode: 'offlineFirst',
    retry: 1,
    staleTime: 'static',
    gcTime: 0,
  });
}
