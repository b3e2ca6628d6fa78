import { createContext, useContext } from 'react';

import type { Session } from './openSession';
import type { SessionManager } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager requires a SessionManagerContext provider');
  return manager;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}
