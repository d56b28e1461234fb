import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useSheets } from '../../../components/SheetProvider';
import { useShowToast } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { CARD_PIXEL_SIZE } from '../lib/cardFormat';
import { getExportDirectory } from '../lib/exportDirectory';

export type ExportTarget = 'instagramStory' | 'shareSheet' | 'photoLibrary';

/** Captures the mounted card and sends the image to a target. */
export function useCardExport(cardRef: RefObject<View | null>) {
  const { fileStore, photoLibrary, shareSheet, systemSettings, viewCapture } =
    useDevice();
  const { storage } = useAccount();
  const { showConfirmation } = useSheets();
  const showToast = useShowToast();

  async function captureCard(): Promise<string> {
    const directory = getExportDirectory(storage);
    const path = `${directory}/Sameroll-${Date.now()}.jpg`;
    await fileStore.createDirectory(directory);
    await fileStore.moveFile(
      await viewCapture.captureView(cardRef, CARD_PIXEL_SIZE),
      path,
    );
    return path;
  }

  async function saveCard(): Promise<void> {
    if (await photoLibrary.requestSavePermission()) {
      await photoLibrary.savePhoto(await captureCard());
      showToast('Saved to your photos');
    } else {
      showConfirmation({
        title: 'Photo access is off',
        description:
          'To save this card, let Sameroll add to your photos in Settings.',
        confirmTitle: 'Open Settings',
        isDestructive: false,
        onConfirm: () => systemSettings.openSettings(),
      });
    }
  }

  return useMutation({
    async mutationFn(target: ExportTarget) {
      switch (target) {
        case 'instagramStory':
          return shareSheet.shareToInstagramStory(await captureCard());
        case 'shareSheet':
          return shareSheet.shareFile(await captureCard(), 'image/jpeg');
        case 'photoLibrary':
          return saveCard();
      }
    },
    meta: { suppressesErrorToast: true },
    onError: (_error, target) =>
      showToast(
        target === 'photoLibrary'
          ? 'The card may not have been saved. Check your photos.'
          : "Couldn't share the card. Try again.",
      ),
  });
}
