import type { OwnLimits } from '@sameroll/contracts/parents';

import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { useOwnLimits } from '../../features/limits/hooks/useOwnLimits';
import { LimitsSkeleton } from '../../features/parents/components/LimitsSkeleton';
import { LinkCodeCard } from '../../features/parents/components/LinkCodeCard';
import { LinkTerms } from '../../features/parents/components/LinkTerms';
import { PendingParentCard } from '../../features/parents/components/PendingParentCard';
import { RestrictionsPanel } from '../../features/parents/components/RestrictionsPanel';

function LinkState({ limits: { link, pendingParent } }: { limits: OwnLimits }) {
  if (link) {
    return <RestrictionsPanel link={link} />;
  }
  return (
    <>
      {pendingParent ? (
        <PendingParentCard parent={pendingParent} />
      ) : (
        <LinkCodeCard />
      )}
      <LinkTerms />
    </>
  );
}

/** The teen's side of the link: first the code, then the confirmation, then the restrictions. */
export function RestrictionsScreen() {
  const query = useOwnLimits();
  const title = query.data?.link ? 'Restrictions' : 'Link a parent';

  return (
    <ScreenFrame header={<TitleBar title={title} dismissButton="back" />}>
      <ScrollBody onRefresh={query.refetch}>
        {query.data ? (
          <LinkState limits={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<LimitsSkeleton />} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
