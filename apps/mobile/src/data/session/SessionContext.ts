import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionController, SessionState } from './sessionController.ts';

export const SessionContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = use(SessionContext);
  if (!controller) throw new Error('useSessionController must be called inside SessionProvider');
  return controller;
}

export function useSessionState(): SessionState {
  return useStore(useSessionController().state);
}
