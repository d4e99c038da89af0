import type { Platform } from '@creator-planner/core/platforms';

import { useAccount } from '../../../data/account/AccountContext.ts';
import { useFocusedSubscription } from '../../../data/useFocusedSubscription.ts';

/** `interrupted`: the run ended early, and the creator has not kept or discarded its output yet. */
export type OutputPhase = 'streaming' | 'interrupted' | 'complete';

/** How a card reads and changes an output, whether that is streaming or stored. */
export interface OutputSource<Output> {
  phase: OutputPhase;
  topic: string;
  platform: Platform;
  /** The field that the model is writing now. */
  activeField?: string;
  getOutput(): Output;
  /** For a choice that is quick to make again, such as the selected hook. */
  updateSelection(changes: Partial<Output>): void;
  /** For work that a later generation must not replace without offering Undo. */
  editOutput(changes: Partial<Output>): void;
}

/** The fields of a partial output are in writing order. */
export function getActiveField(partial: object | null): string | undefined {
  return Object.keys(partial ?? {}).at(-1);
}

/** Subscribes to one field, so that typing in a card re-renders no other card. */
export function useOutputField<Output, Field extends keyof Output>(
  source: OutputSource<Output>,
  field: Field,
): Output[Field] {
  const { localStore } = useAccount();
  return useFocusedSubscription(localStore, () => source.getOutput()[field]);
}
