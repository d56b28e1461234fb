import { FULL_SIZE_MAX_EDGE_PIXELS } from '@sameroll/contracts/media';

import type { DeviceServices } from '../../../device/deviceServices';
import type { Draft, DraftStore } from '../../../offline/DraftStore';
import { applyFilmFilter } from '../../film/lib/applyFilmFilter';
import { transformEncodedImage } from '../../film/lib/skiaImage';

/** Gives the draft's capture the film look. The result is upright and has no metadata. On failure the capture remains. */
export async function filterDraftPhoto(
  {
    fileStore,
    imageCompressor,
  }: Pick<DeviceServices, 'fileStore' | 'imageCompressor'>,
  draftStore: DraftStore,
  { snapId, takenAt }: Draft,
): Promise<void> {
  const resizedPath = await imageCompressor.compressImage(
    draftStore.getCapturePath(snapId),
    FULL_SIZE_MAX_EDGE_PIXELS,
  );
  const base64 = await fileStore
    .readBase64(resizedPath)
    .finally(() => fileStore.deletePath(resizedPath));
  await draftStore.storeFilteredPhoto(
    snapId,
    transformEncodedImage(base64, image =>
      applyFilmFilter(image, Date.parse(takenAt)),
    ),
  );
}
