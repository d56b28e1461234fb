import { createContext } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { SessionManager } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionContext');
}
