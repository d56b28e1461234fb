import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { revokeAllSessions } from '../../../api/auth';
import { OptionRow } from '../../../components/OptionRow';
import { useSheets } from '../../../components/SheetProvider';
import { useAccount } from '../../../context/AccountContext';
import { useSessionManager } from '../../../context/SessionContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { reversalOperation } from '../../../offline/operations/operationHandlers';
import { countMessageDrafts } from '../../messages/hooks/useMessageDraft';
import { usePendingOperations } from '../../queue/hooks/usePendingOperations';
import { useSignOutAfter } from '../hooks/useSignOutAfter';
import { DataExportRow } from './DataExportRow';
import { SettingsSection } from './SettingsSection';

const PENDING_REVERSAL_TEXT =
  " Something you discarded may have got through. Stay signed in until you're back online, so that it can be taken back.";

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) {
    return 'Your posts and chats will be here when you sign in again.';
  }
  return unsentCount === 1
    ? "1 photo or message hasn't been sent. Signing out deletes it for good."
    : `${unsentCount} photos or messages haven't been sent. Signing out deletes them for good.`;
}

export function AccountSection() {
  const navigation = useRootNavigation();
  const { showConfirmation } = useSheets();
  const { queue, draftStore, storage } = useAccount();
  const sessionManager = useSessionManager();
  const hasPendingReversal = usePendingOperations(reversalOperation).length > 0;
  const globalSignOut = useSignOutAfter(revokeAllSessions);

  async function confirmSignOut(title: string, onConfirm: () => unknown) {
    const unsentCount =
      queue.countUnsentOperations() +
      draftStore.drafts.getValue().length +
      (await countMessageDrafts(storage));
    showConfirmation({
      title,
      description:
        describeSignOut(unsentCount) +
        (hasPendingReversal ? PENDING_REVERSAL_TEXT : ''),
      confirmTitle: unsentCount > 0 ? 'Delete and sign out' : 'Sign out',
      isDestructive: unsentCount > 0,
      onConfirm,
    });
  }

  return (
    <SettingsSection title="Account">
      <DataExportRow />
      <OptionRow
        icon={LogOut}
        title="Sign out"
        onPress={() =>
          confirmSignOut('Sign out?', () => sessionManager.signOut())
        }
      />
      <OptionRow
        icon={MonitorSmartphone}
        title="Sign out everywhere"
        subtitle="On this phone and any other"
        isDisabled={globalSignOut.isPending}
        onPress={() =>
          confirmSignOut('Sign out everywhere?', () => globalSignOut.mutate())
        }
      />
      <OptionRow
        hasChevron
        isDestructive
        icon={Trash2}
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
