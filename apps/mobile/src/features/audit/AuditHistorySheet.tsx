import type { Audit } from '@creator-planner/core/records/audit';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { formatCount } from '@creator-planner/core/text/numberText';
import { formatAge } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';

import { ScoreBadge } from '../../components/drafts/ScoreBadge.tsx';
import { useNow } from '../../data/useNow.ts';
import { CheckCircle } from '../../ui/CheckCircle.tsx';
import { ListRow, RowGroup } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import type { SheetState } from '../../ui/useSheet.ts';

interface AuditHistorySheetProps {
  state: SheetState;
  /** Newest first. */
  audits: Audit[];
  selectedAuditId: string | undefined;
  onSelect: (auditId: string) => void;
}

export function AuditHistorySheet({
  state,
  audits,
  selectedAuditId,
  onSelect,
}: AuditHistorySheetProps): ReactNode {
  const now = useNow();

  return (
    <Sheet state={state} title="Audit history">
      <RowGroup>
        {audits.map(({ id, createdAt, creatorScore, improvements }) => {
          const age = capitalizeText(formatAge(createdAt, now));
          return (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === selectedAuditId}
              aria-label={`${age}, score ${creatorScore}`}
              label={age}
              description={formatCount(improvements.length, 'improvement')}
              onPress={() => state.close(() => onSelect(id))}
              accessory={
                <>
                  <ScoreBadge score={creatorScore} />
                  <CheckCircle isChecked={id === selectedAuditId} />
                </>
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
