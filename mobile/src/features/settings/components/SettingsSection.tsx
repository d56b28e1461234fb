import type { ReactNode } from 'react';

import { SectionLabel } from '../../../components/SectionLabel';
import { SurfaceCard } from '../../../components/SurfaceCard';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <SectionLabel title={title} />
      <SurfaceCard hasRows>{children}</SurfaceCard>
    </>
  );
}
