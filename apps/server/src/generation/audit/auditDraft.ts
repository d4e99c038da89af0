import type { AuditOutput } from '@creator-planner/core/api/generation';
import { getCreatorScore } from '@creator-planner/core/audit/creatorScore';
import { hashDraftContent } from '@creator-planner/core/drafts/draftContent';
import type { DraftContent } from '@creator-planner/core/records/draft';
import * as z from 'zod';

import type { ServerContext } from '../../context.ts';
import type { CallOptions } from '../generator.ts';

import { storeAudit } from './auditQueries.ts';
import { resolvePassages } from './resolvePassages.ts';

interface AuditTarget {
  userId: string;
  draftId: string;
  content: DraftContent;
}

// Parsing strips the scores, which mislead while they stream (1, then 14), and `originalText`,
// which has not been checked against the draft yet.
const partialAuditSchema = z.object({
  improvements: z.array(
    z.object({ area: z.string(), text: z.string(), suggestedEdit: z.string() }).partial(),
  ),
});

/** Has the generator assess `content`, and stores the audit. */
export async function auditDraft(
  context: ServerContext,
  { userId, draftId, content }: AuditTarget,
  options: CallOptions,
): Promise<AuditOutput> {
  const assessment = await context.generator.audit(content, {
    ...options,
    onPartial(output) {
      const { data } = partialAuditSchema.safeParse(output);
      if (data) options.onPartial(data);
    },
  });

  return storeAudit(context, userId, {
    ...assessment,
    improvements: resolvePassages(assessment.improvements, content),
    draftId,
    creatorScore: getCreatorScore(assessment),
    contentHash: hashDraftContent(content),
    isSample: context.generator.isSample,
  });
}
