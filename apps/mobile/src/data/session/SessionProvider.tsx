import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext.ts';
import { AccountContext } from '../account/AccountContext.ts';
import { startBackgroundTasks } from '../account/startBackgroundTasks.ts';

import { SessionContext } from './SessionContext.ts';
import { createSessionController } from './sessionController.ts';

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [controller] = useState(() => createSessionController(services));
  const state = useStore(controller.state);
  const account = state.status === 'signedIn' ? state.account : null;

  useEffect(() => {
    if (account) return startBackgroundTasks(services, account);
  }, [services, account]);

  return (
    <SessionContext value={controller}>
      {/* The key discards all component state, so nothing of one account reaches the next. */}
      <AccountContext key={account?.userId} value={account}>
        {children}
      </AccountContext>
    </SessionContext>
  );
}
