import type { ReactNode } from 'react';

export function LimitsProvider({ children }: { children: ReactNode }) {
  return children;
}
