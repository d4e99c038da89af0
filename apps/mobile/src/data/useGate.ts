import { useSyncExternalStore } from 'react';

import type { GateName } from '../services/diagnostics.ts';
import { useServices } from '../services/ServicesContext.ts';

export function useGate(name: GateName): boolean {
  const { diagnostics } = useServices();
  return useSyncExternalStore(diagnostics.subscribeToGates, () => diagnostics.isGateEnabled(name));
}
