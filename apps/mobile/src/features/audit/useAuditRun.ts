import { isEditedSinceAudit } from '@creator-planner/core/audit/creatorScore';
import { describeAuditBlocker } from '@creator-planner/core/audit/describeAuditBlocker';
import type { Audit } from '@creator-planner/core/records/audit';
import type { Draft } from '@creator-planner/core/records/draft';
import { useEffectEvent, useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { type Generation, useGeneration } from '../../data/generation/useGeneration.ts';

export interface AuditRun {
  generation: Generation<'audit'>;
  /** Why the draft is too short to audit. */
  lengthBlocker: string | null;
  canStart: boolean;
  startAudit: () => void;
}

/** Audits the draft when the screen opens, unless `newestAudit` is of its current text. */
export function useAuditRun(draft: Draft, newestAudit: Audit | undefined): AuditRun {
  const { table } = useAccount();
  const generation = useGeneration<'audit'>(`audit/${draft.id}`);
  const lengthBlocker = describeAuditBlocker(draft);
  const canStart = lengthBlocker === null && generation.blocker === null;

  async function runAudit(): Promise<void> {
    const inputs = { draftId: draft.id };
    const result = await generation.start({ task: 'audit', platform: draft.platform, inputs });
    if (!result) return;

    const { version, ...audit } = result.output;
    const { id, updatedAt, creatorScore } = audit;
    table.applyChanges([{ collection: 'audits', id, updatedAt, version, record: audit }]);
    AccessibilityInfo.announceForAccessibility(`Audit finished. Creator Score ${creatorScore}.`);
  }

  const handleOpen = useEffectEvent(() => {
    if (generation.isRunning) return;

    const isAuditCurrent = newestAudit !== undefined && !isEditedSinceAudit(draft, newestAudit);
    if (canStart && !isAuditCurrent) void runAudit();
    else generation.reset();
  });
  useLayoutEffect(() => handleOpen(), []);

  return { generation, lengthBlocker, canStart, startAudit: () => void runAudit() };
}
