import { formatNumber } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DraftRow } from '../../components/drafts/DraftRow.tsx';
import { useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import { AddButton } from '../../ui/AddButton.tsx';
import { RowGroup } from '../../ui/ListRow.tsx';
import { Section, SectionAction } from '../../ui/SectionHeader.tsx';

import { useStartBlankDraft } from './useStartBlankDraft.ts';

const RECENT_DRAFT_COUNT = 5;

export function RecentDrafts(): ReactNode {
  const navigation = useNavigation();
  const summaries = useDraftSummaries();
  const startBlankDraft = useStartBlankDraft();

  if (summaries.length === 0) {
    return (
      <Section title="Your drafts will show up here">
        <AddButton label="Start a blank draft" onPress={startBlankDraft} />
      </Section>
    );
  }

  const seeAllAction = (
    <SectionAction
      label={`See all ${formatNumber(summaries.length)}`}
      onPress={() => navigation.navigate('Drafts')}
    />
  );

  return (
    <Section title="Recent drafts" accessory={seeAllAction}>
      <RowGroup>
        {summaries.slice(0, RECENT_DRAFT_COUNT).map((summary) => (
          <DraftRow
            key={summary.draft.id}
            summary={summary}
            onPress={() => navigation.navigate('DraftEditor', { draftId: summary.draft.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
