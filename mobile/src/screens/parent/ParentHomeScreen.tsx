import { useState } from 'react';

import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { LimitsSkeleton } from '../../features/parents/components/LimitsSkeleton';
import { LinkCodeForm } from '../../features/parents/components/LinkCodeForm';
import { LinkTerms } from '../../features/parents/components/LinkTerms';
import { ParentModeHeader } from '../../features/parents/components/ParentModeHeader';
import { PendingTeenCard } from '../../features/parents/components/PendingTeenCard';
import { TeenLimitsEditor } from '../../features/parents/components/TeenLimitsEditor';
import { useParentLinks } from '../../features/parents/hooks/useParentLinks';

export function ParentHomeScreen() {
  const query = useParentLinks();
  const [selectedTeenId, setSelectedTeenId] = useState<string | null>(null);
  const { items: links = [], pendingTeens = [] } = query.data ?? {};
  const shownLink =
    links.find(link => link.teen.id === selectedTeenId) ?? links[0];
  const isUnlinked = query.data !== undefined && !shownLink;

  return (
    <ScreenFrame header={<ParentModeHeader teen={shownLink?.teen} />}>
      <ScrollBody onRefresh={query.refetch}>
        {!query.data && (
          <QueryFallback query={query} skeleton={<LimitsSkeleton />} />
        )}
        {isUnlinked && pendingTeens.length === 0 && <LinkCodeForm />}
        {pendingTeens.map(teen => (
          <PendingTeenCard key={teen.id} teen={teen} />
        ))}
        {isUnlinked && <LinkTerms />}
        {links.length > 1 && (
          <ChipRow role="tablist">
            {links.map(link => (
              <ChoiceChip
                key={link.teen.id}
                role="tab"
                title={link.teen.displayName}
                isSelected={link === shownLink}
                onPress={() => setSelectedTeenId(link.teen.id)}
              />
            ))}
          </ChipRow>
        )}
        {shownLink && (
          <TeenLimitsEditor key={shownLink.teen.id} savedLink={shownLink} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
