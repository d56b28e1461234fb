import { TEEN_MAX_AGE } from '@sameroll/contracts/profile';
import type { UserSummary } from '@sameroll/contracts/users';

import { confirmLinkRequest, deleteLinkRequest } from '../../../api/parents';
import { PillButton } from '../../../components/PillButton';
import { UserLine } from '../../../components/UserLine';
import { useLinkMutation } from '../hooks/useLinkMutation';
import { LinkStepCard } from './LinkStepCard';

export function PendingParentCard({ parent }: { parent: UserSummary }) {
  const confirmation = useLinkMutation(confirmLinkRequest);
  const rejection = useLinkMutation(deleteLinkRequest);
  return (
    <LinkStepCard
      title="Is this your parent?"
      description={`They entered your code. Only they can undo the link. It ends by itself in the year you turn ${TEEN_MAX_AGE + 1}.`}
    >
      <UserLine user={parent} />
      <PillButton
        title="Yes, link us"
        isBusy={confirmation.isPending}
        isDisabled={rejection.isPending}
        onPress={() => confirmation.mutate(parent.id)}
      />
      <PillButton
        title="No, that's someone else"
        variant="secondary"
        isBusy={rejection.isPending}
        isDisabled={confirmation.isPending}
        onPress={() => rejection.mutate(parent.id)}
      />
    </LinkStepCard>
  );
}
