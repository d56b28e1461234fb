import { createDraftFixture } from '../../../dev/testing/app/draftFixture';

test('restores a draft with its caption', async () => {
  const { device, draftStore, captureDraft } = await createDraftFixture();
  const draft = await captureDraft();
  draftStore.storePostForm(draft.snapId, { caption: 'Last light' });

  const restarted = await createDraftFixture(device);

  expect(restarted.draftStore.drafts.getValue()).toEqual([
    { ...draft, caption: 'Last light' },
  ]);
});

test('does not show a draft to another account', async () => {
  const { device, captureDraft } = await createDraftFixture();
  await captureDraft();

  const otherAccount = await createDraftFixture(device, 'user-2');

  expect(otherAccount.draftStore.drafts.getValue()).toEqual([]);
});

test('deletes a record whose image is missing', async () => {
  const { device, draftStore, captureDraft } = await createDraftFixture();
  const { snapId } = await captureDraft();
  await device.fileStore.deletePath(draftStore.getCapturePath(snapId));

  await createDraftFixture(device);

  expect(await device.keyValueStore.getAllKeys()).toEqual([]);
});

test('leaves no file when the record cannot be stored', async () => {
  const { device, captureDraft } = await createDraftFixture();
  device.keyValueStore.writeError = new Error('SQLITE_FULL');

  await expect(captureDraft()).rejects.toThrow('SQLITE_FULL');

  expect(device.fileStore.listFilePaths()).toEqual([]);
});

test('ignores a caption for a deleted draft', async () => {
  const { device, draftStore, captureDraft } = await createDraftFixture();
  const { snapId } = await captureDraft();
  await draftStore.deleteDraft(snapId);

  draftStore.storePostForm(snapId, { caption: 'Too late' });

  expect(await device.keyValueStore.getAllKeys()).toEqual([]);
});
