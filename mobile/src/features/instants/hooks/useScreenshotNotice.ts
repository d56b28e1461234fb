import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';

const STORAGE_KEY = 'isScreenshotNoticeAccepted';

/** Returns a function that calls onAccepted once the user has accepted the notice, now or on an earlier send. */
export function useScreenshotNotice(): (
  onAccepted: () => void,
) => Promise<void> {
  const { storage } = useAccount();
  const { showConfirmation } = useSheets();

  return async onAccepted => {
    if (await storage.readValue<boolean>(STORAGE_KEY)) {
      onAccepted();
      return;
    }
    showConfirmation({
      title: 'Before your first Instant',
      description:
        "We tell you when your friend takes a screenshot, but that's best effort. Some phones don't report it, and nothing stops a second camera.",
      confirmTitle: 'Got it, send',
      isDestructive: false,
      onConfirm() {
        // After a failed write the notice is shown again.
        storage.writeValue(STORAGE_KEY, true).catch(() => undefined);
        onAccepted();
      },
    });
  };
}
