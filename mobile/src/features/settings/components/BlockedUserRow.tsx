import type { UserSummary } from '@sameroll/contracts/users';
import Flag from 'lucide-react-native/icons/flag';

import { unblockUser } from '../../../api/blocks';
import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { useRelationshipMutation } from '../../friends/hooks/useRelationshipMutation';
import { useReportAction } from '../../reports/hooks/useReportAction';

export function BlockedUserRow({ user }: { user: UserSummary }) {
  const { showConfirmation } = useSheets();
  const createReportAction = useReportAction();
  const unblockMutation = useRelationshipMutation(unblockUser);

  function confirmUnblock() {
    showConfirmation({
      title: `Unblock ${user.displayName}?`,
      description:
        "They'll be able to find you and send you a request. You won't be friends again until one of you accepts.",
      confirmTitle: 'Unblock',
      isDestructive: false,
      onConfirm: () => unblockMutation.mutate(user.id),
    });
  }

  return (
    <SurfaceCard>
      <UserLine user={user}>
        <RoundButton
          variant="plain"
          icon={Flag}
          label={`Report ${user.displayName}`}
          onPress={createReportAction({ kind: 'user', id: user.id }).onPress}
        />
        <PillButton
          isCompact
          variant="secondary"
          title="Unblock"
          label={`Unblock ${user.displayName}`}
          isBusy={unblockMutation.isPending}
          onPress={confirmUnblock}
        />
      </UserLine>
    </SurfaceCard>
  );
}
