import { isEditedSinceAudit } from '@creator-planner/core/audit/creatorScore';
import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { formatAge } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';

import type { DraftSummary } from '../../data/drafts/useDraftSummaries.ts';
import { useNow } from '../../data/useNow.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { Badge, BadgeRow } from '../../ui/Badge.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { ScoreBadge } from './ScoreBadge.tsx';

interface DraftRowProps {
  summary: DraftSummary;
  onPress: () => void;
}

export function DraftRow({
  summary: { draft, slot, lastAudit },
  onPress,
}: DraftRowProps): ReactNode {
  const now = useNow();
  const { formatSlotTime } = useTimeFormat();
  const isCompact = useIsCompactLayout();

  const subtitle = slot
    ? `${slot.posted ? 'Posted' : 'Scheduled'} ${formatSlotTime(slot)}`
    : `Edited ${formatAge(draft.updatedAt, now)}`;
  const scoreBadge = <ScoreBadge score={lastAudit?.creatorScore} />;

  const details = (
    <BadgeRow>
      {isCompact && scoreBadge}
      {draft.isConflictCopy && <Badge label="Conflict copy" tint="warning" />}
      {lastAudit && isEditedSinceAudit(draft, lastAudit) && (
        <Text variant="caption" color="warning">
          Edited since audit
        </Text>
      )}
    </BadgeRow>
  );

  return (
    <Touchable accessibilityHint={`${PLATFORM_NAMES[draft.platform]} draft`} onPress={onPress}>
      <PlatformRow
        platform={draft.platform}
        title={getDraftTitle(draft)}
        subtitle={subtitle}
        details={details}
      >
        {!isCompact && scoreBadge}
      </PlatformRow>
    </Touchable>
  );
}
