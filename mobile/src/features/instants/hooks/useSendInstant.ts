import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { applyMessage } from '../../../api/chatCache';
import { type InstantMessage, sendInstant } from '../../../api/instants';
import { uploadJpeg } from '../../../api/media';
import { hasErrorCode } from '../../../api/RequestError';
import { useShowToast } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { LocalPhoto } from '../../../offline/pendingOperation';
import { useFinishDraft } from '../../camera/hooks/useFinishDraft';

/** Sends photo to the recipientId given to mutate, then deletes its draft and opens the DM. */
export function useSendInstant(photo: LocalPhoto) {
  const account = useAccount();
  const { fileStore } = useDevice();
  const navigation = useRootNavigation();
  const finishDraft = useFinishDraft();
  const showToast = useShowToast();
  const uploadedMediaKey = useRef<string>(null);

  async function uploadPhoto(): Promise<string> {
    const base64 = await fileStore.readBase64(photo.path);
    const { mediaKey } = await uploadJpeg(account.http, base64, 'instant');
    uploadedMediaKey.current = mediaKey;
    return mediaKey;
  }

  /** False once the user has gone back and discarded, posted or sent the photo. */
  function hasDraft(): boolean {
    return account.draftStore.findDraft(photo.snapId) !== undefined;
  }

  function sendUpload(
    recipientId: string,
    mediaKey: string,
  ): Promise<InstantMessage> {
    if (!hasDraft()) {
      throw new Error(`Draft ${photo.snapId} was deleted during its upload`);
    }
    // snapId is fixed at capture, so no retry, restart or change of recipient makes a second Instant.
    return sendInstant(account.http, {
      id: photo.snapId,
      recipientId,
      mediaKey,
    });
  }

  async function sendPhoto(recipientId: string): Promise<InstantMessage> {
    try {
      return await sendUpload(
        recipientId,
        uploadedMediaKey.current ?? (await uploadPhoto()),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'media_not_found')) {
        throw error;
      }
      return sendUpload(recipientId, await uploadPhoto());
    }
  }

  return useMutation({
    meta: { suppressesErrorToast: true },
    mutationFn: sendPhoto,
    onSuccess(message, recipientId) {
      // The user can have left the screen during the upload.
      const isScreenOpen = navigation.isFocused();
      applyMessage(account, message);
      if (hasDraft()) {
        finishDraft(photo.snapId);
      }
      if (isScreenOpen) {
        navigation.navigate(
          'Thread',
          { chatId: message.chatId },
          { pop: true },
        );
      }
      if (message.body.recipientId !== recipientId) {
        showToast(
          'This Instant had already gone to the friend you picked first.',
        );
      } else if (!isScreenOpen) {
        showToast('Instant sent');
      }
    },
    onError() {
      if (!navigation.isFocused()) {
        showToast(
          hasDraft()
            ? "Couldn't send your Instant"
            : "Your Instant wasn't sent",
        );
      }
    },
  });
}
