import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { PillButton } from '../../../components/PillButton';
import { ScrollBody } from '../../../components/ScrollBody';
import { useSheets } from '../../../components/SheetProvider';
import { ContactSuggestions } from '../../contacts/components/ContactSuggestions';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';
import { useRegenerateInviteCode } from '../hooks/useRegenerateInviteCode';
import { InviteCodeCard } from './InviteCodeCard';
import { InviteCodeForm } from './InviteCodeForm';
import { UsernameSearch } from './UsernameSearch';

export function FindTab() {
  const { showConfirmation } = useSheets();
  const canSearchContacts = useIsFeatureEnabled('contacts');
  const regeneration = useRegenerateInviteCode();

  function confirmRegeneration() {
    showConfirmation({
      title: 'Get a new invite code?',
      description:
        'Your current code stops working. Your friends stay your friends.',
      confirmTitle: 'Replace my code',
      onConfirm: () => regeneration.mutate(),
    });
  }

  return (
    <ScrollBody>
      <UsernameSearch />
      <InviteCodeForm />
      {canSearchContacts && <ContactSuggestions />}
      <InviteCodeCard />
      <PillButton
        variant="plain"
        title="Get a new code"
        icon={RefreshCw}
        isBusy={regeneration.isPending}
        onPress={confirmRegeneration}
      />
    </ScrollBody>
  );
}
