import type { UserSummary } from '@sameroll/contracts/users';

import { deleteLinkRequest } from '../../../api/parents';
import { PillButton } from '../../../components/PillButton';
import { UserLine } from '../../../components/UserLine';
import { getFirstName } from '../../../utils/formatNames';
import { useLinkMutation } from '../hooks/useLinkMutation';
import { LinkStepCard } from './LinkStepCard';

export function PendingTeenCard({ teen }: { teen: UserSummary }) {
  const cancellation = useLinkMutation(deleteLinkRequest);
  return (
    <LinkStepCard
      title={`Waiting for ${getFirstName(teen)}`}
      description="They confirm it's you on their phone, where the code was shown."
    >
      <UserLine user={teen}>
        <PillButton
          isCompact
          title="Cancel"
          label={`Cancel the request to ${teen.displayName}`}
          variant="secondary"
          isBusy={cancellation.isPending}
          onPress={() => cancellation.mutate(teen.id)}
        />
      </UserLine>
    </LinkStepCard>
  );
}
