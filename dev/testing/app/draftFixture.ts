import { AccountStorage } from '../../../mobile/src/offline/AccountStorage';
import { DraftStore } from '../../../mobile/src/offline/DraftStore';
import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { createSolidJpeg } from '../../fakes/jpegImages';
import { writeTemporaryJpeg } from '../../fakes/writeTemporaryJpeg';

/** Loads the DraftStore of userId, as the app does at its start. */
export async function createDraftFixture(
  device = createFakeDeviceServices(),
  userId = 'user-1',
) {
  const draftStore = new DraftStore(
    new AccountStorage(device, userId),
    device.fileStore,
  );
  await draftStore.loadDrafts();

  async function captureDraft(
    base64 = createSolidJpeg('gray', { width: 24, height: 32 }),
  ) {
    return draftStore.createDraft(
      await writeTemporaryJpeg(device.fileStore, base64),
      {
        takenAt: '2027-03-01T18:42:00.000+01:00',
        captionSuggestions: [],
      },
    );
  }

  return { device, draftStore, captureDraft };
}
