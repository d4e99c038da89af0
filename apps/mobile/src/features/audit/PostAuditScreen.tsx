import { groupAuditsByDraft } from '@creator-planner/core/drafts/derivedFields';
import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import type { Draft } from '@creator-planner/core/records/draft';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useMemo, useState } from 'react';

import { MissingDraftScreen } from '../../components/drafts/MissingDraftScreen.tsx';
import { useRecord, useRecords } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { AuditFooter } from './AuditFooter.tsx';
import { AuditHistorySheet } from './AuditHistorySheet.tsx';
import { AuditProgress } from './AuditProgress.tsx';
import { AuditReport } from './AuditReport.tsx';
import { EarlierAuditBanner } from './EarlierAuditBanner.tsx';
import { useAuditRun } from './useAuditRun.ts';

function PostAudit({ draft, onEditDraft }: { draft: Draft; onEditDraft: () => void }): ReactNode {
  const allAudits = useRecords('audits');
  const auditsByDraft = useMemo(() => groupAuditsByDraft(allAudits), [allAudits]);
  const audits = auditsByDraft.get(draft.id) ?? [];
  const run = useAuditRun(draft, audits[0]);
  const historySheet = useSheet();
  const [selectedAuditId, setSelectedAuditId] = useState<string | null>(null);

  const audit = audits.find(({ id }) => id === selectedAuditId) ?? audits[0];
  const shouldShowProgress = run.generation.isRunning && selectedAuditId === null;

  function startAudit(): void {
    setSelectedAuditId(null);
    run.startAudit();
  }

  return (
    <Screen
      footer={<AuditFooter draft={draft} run={{ ...run, startAudit }} hasAudit={Boolean(audit)} />}
    >
      <ScreenHeader
        title="Post Audit"
        subtitle={getDraftTitle(draft)}
        action={audit && { icon: Clock, label: 'Audit history', onPress: historySheet.open }}
      />

      {shouldShowProgress && <AuditProgress partial={run.generation.partial} />}
      {!shouldShowProgress && !audit && (
        <EmptyState
          icon={Gauge}
          title="No score yet"
          message="An audit scores your hook, clarity, retention, call to action and platform fit."
          secondaryAction={{ label: 'Edit draft', onPress: onEditDraft }}
        />
      )}
      {!shouldShowProgress && audit && (
        <>
          {audit !== audits[0] && (
            <EarlierAuditBanner audit={audit} onShowLatest={() => setSelectedAuditId(null)} />
          )}
          <AuditReport
            key={audit.id}
            draft={draft}
            audit={audit}
            previousScore={audit === audits[0] ? audits[1]?.creatorScore : undefined}
            onEditDraft={onEditDraft}
          />
        </>
      )}

      <AuditHistorySheet
        state={historySheet}
        audits={audits}
        selectedAuditId={shouldShowProgress ? undefined : audit?.id}
        onSelect={setSelectedAuditId}
      />
    </Screen>
  );
}

export function PostAuditScreen({ route, navigation }: ScreenProps<'PostAudit'>): ReactNode {
  const { draftId } = route.params;
  const draft = useRecord('drafts', draftId);
  if (!draft) return <MissingDraftScreen />;

  // `popTo` replaces this screen if no editor is below it.
  const editDraft = (): void => navigation.popTo('DraftEditor', { draftId });
  return <PostAudit key={draftId} draft={draft} onEditDraft={editDraft} />;
}
