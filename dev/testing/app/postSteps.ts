import { takePhoto } from './cameraSteps';
import { fillField, pressButton, pressTab } from './interactions';

/** Takes a photo and opens Compose with caption. Starts on any tab. */
export async function composePost(caption: string): Promise<void> {
  await pressTab('Camera');
  await takePhoto();
  await pressButton('Post');
  await fillField('Caption', caption);
}

/** Ends on the Journal. */
export async function postToAllFriends(caption: string): Promise<void> {
  await composePost(caption);
  await pressButton('Post to all friends');
}
