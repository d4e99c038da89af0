import { describeScheduleBlocker } from '@creator-planner/core/planner/describeScheduleBlocker';
import type { Draft } from '@creator-planner/core/records/draft';
import type { ReactNode } from 'react';

import { GenerationNotice } from '../../components/generation/GenerationNotice.tsx';
import { ScheduleButton } from '../../components/schedule/ScheduleButton.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';

import type { AuditRun } from './useAuditRun.ts';

interface AuditFooterProps {
  draft: Draft;
  run: AuditRun;
  hasAudit: boolean;
}

export function AuditFooter({ draft, run, hasAudit }: AuditFooterProps): ReactNode {
  const { generation, lengthBlocker, canStart, startAudit } = run;
  const scheduleBlocker = hasAudit ? describeScheduleBlocker(draft) : null;

  if (generation.isRunning) {
    return (
      <ButtonRow>
        <Button label="Stop" variant="secondary" onPress={generation.stop} />
        <Button label="Auditing" isLoading disabled shouldGrow />
      </ButtonRow>
    );
  }

  return (
    <>
      {lengthBlocker === null ? (
        <GenerationNotice generation={generation} onRetry={startAudit} />
      ) : (
        <Note text={lengthBlocker} />
      )}
      {scheduleBlocker !== null && <Note text={scheduleBlocker} color="danger" />}

      <ButtonRow>
        <Button
          label={hasAudit ? 'Audit again' : 'Audit'}
          variant={hasAudit ? 'secondary' : 'primary'}
          shouldGrow
          disabled={!canStart}
          onPress={startAudit}
        />
        {hasAudit && <ScheduleButton draftId={draft.id} isDisabled={scheduleBlocker !== null} />}
      </ButtonRow>
    </>
  );
}
