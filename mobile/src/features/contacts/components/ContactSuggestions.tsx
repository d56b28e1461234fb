import BookUser from 'lucide-react-native/icons/book-user';

import { getErrorText } from '../../../api/errorText';
import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDevice } from '../../../context/DeviceContext';
import { UserListItem } from '../../friends/components/UserListItem';
import { useBlockedUsers } from '../../settings/hooks/useBlockedUsers';
import { useContactSearch } from '../hooks/useContactSearch';

const DENIAL_TEXT =
  "Sameroll can't see your contacts. Allow access in Settings to find people you know.";

export function ContactSuggestions() {
  const { systemSettings } = useDevice();
  const search = useContactSearch();
  const blockedUsers = useBlockedUsers().data ?? [];
  useAnnouncement(search.data === 'denied' ? DENIAL_TEXT : null);

  function openSettings() {
    // The denial may no longer hold when the user returns.
    search.reset();
    return systemSettings.openSettings();
  }

  function renderResult() {
    if (search.data === 'denied') {
      return (
        <SurfaceCard>
          <ThemedText role="alert">{DENIAL_TEXT}</ThemedText>
          <PillButton
            variant="secondary"
            title="Open Settings"
            onPress={openSettings}
          />
        </SurfaceCard>
      );
    }
    if (search.data?.length === 0) {
      return (
        <ThemedText color="textSecondary">
          None of your contacts are here yet. Send them your invite code.
        </ThemedText>
      );
    }
    // The search does not run again when the user blocks one of its results.
    const suggestions = search.data?.filter(
      ({ user }) => !blockedUsers.some(({ id }) => id === user.id),
    );
    return suggestions?.map(({ user, contactName }) => (
      <UserListItem
        key={user.id}
        user={user}
        subtitle={contactName ? `${contactName} in your contacts` : undefined}
      />
    ));
  }

  return (
    <>
      <PillButton
        variant="secondary"
        title="From contacts"
        icon={BookUser}
        isBusy={search.isPending}
        onPress={() => search.mutate()}
      />
      <ThemedText variant="caption" color="textSecondary" align="center">
        Numbers are scrambled on your phone before we compare them, and we don't
        keep them.
      </ThemedText>
      <InlineError text={search.error && getErrorText(search.error)} />
      {renderResult()}
    </>
  );
}
