import type { ImprovementEdit } from '@creator-planner/core/audit/improvementEdit';
import {
  getImprovementState,
  type ImprovementState,
} from '@creator-planner/core/audit/improvementState';
import { createTextChanges } from '@creator-planner/core/drafts/textAddress';
import type { Improvement } from '@creator-planner/core/records/audit';
import type { Draft } from '@creator-planner/core/records/draft';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useServices } from '../../services/ServicesContext.ts';

/** Newest first. Older improvements still show as applied, but lose their Undo. */
const APPLIED_EDITS: LocalValue<{ improvementKey: string; edit: ImprovementEdit }[]> = {
  key: 'audit/appliedEdits',
  defaultValue: [],
};
const MAX_APPLIED_EDIT_COUNT = 50;

export interface ImprovementTarget {
  draft: Draft;
  improvement: Improvement;
  /** Identifies the improvement among those of all audits. */
  improvementKey: string;
}

interface ImprovementController {
  state: ImprovementState;
  applyImprovement: () => void;
  undoImprovement: () => void;
}

export function useImprovement({
  draft,
  improvement,
  improvementKey,
}: ImprovementTarget): ImprovementController {
  const { store, localStore } = useAccount();
  const { haptics } = useServices();
  const entries = useLocalValue(APPLIED_EDITS);

  const ownEntry = entries.find((entry) => entry.improvementKey === improvementKey);
  const otherEntries = entries.filter((entry) => entry !== ownEntry);
  const state = getImprovementState(draft, improvement, ownEntry?.edit);

  function applyImprovement(): void {
    if (state.status !== 'available') return;
    const { edit } = state;

    // The replaced text is stored first, so a process killed in between cannot lose it.
    const newEntries = [{ improvementKey, edit }, ...otherEntries];
    localStore.setValue(APPLIED_EDITS, newEntries.slice(0, MAX_APPLIED_EDIT_COUNT));
    store.updateRecord('drafts', draft.id, createTextChanges(draft, edit.address, edit.fieldText));

    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility('Applied to your draft');
  }

  function undoImprovement(): void {
    if (state.status !== 'applied' || !state.undoChanges) return;

    store.updateRecord('drafts', draft.id, state.undoChanges);
    localStore.setValue(APPLIED_EDITS, otherEntries);
    AccessibilityInfo.announceForAccessibility('Undone');
  }

  return { state, applyImprovement, undoImprovement };
}
