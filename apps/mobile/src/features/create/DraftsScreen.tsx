import { getDraftStatus } from '@creator-planner/core/drafts/derivedFields';
import { listDraftTexts } from '@creator-planner/core/drafts/draftContent';
import { formatCount } from '@creator-planner/core/text/numberText';
import { createSearchFilter } from '@creator-planner/core/text/searchText';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { DraftRow } from '../../components/drafts/DraftRow.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { type DraftSummary, useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { List, ListControls } from '../../ui/List.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';

import { type DraftFilter, DraftFilterChips } from './DraftFilterChips.tsx';
import { useStartBlankDraft } from './useStartBlankDraft.ts';

const NO_FILTER: DraftFilter = { status: null, platform: null };

const searchSummaries = createSearchFilter<DraftSummary>(({ draft }) =>
  listDraftTexts(draft).join('\n'),
);

function matchesFilter({ draft, slot }: DraftSummary, { status, platform }: DraftFilter): boolean {
  return (!status || getDraftStatus(slot) === status) && (!platform || draft.platform === platform);
}

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactNode {
  const summaries = useDraftSummaries();
  const startBlankDraft = useStartBlankDraft();
  const [filter, setFilter] = useState(NO_FILTER);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const results = useMemo(
    () =>
      searchSummaries(summaries, deferredQuery).filter((summary) => matchesFilter(summary, filter)),
    [summaries, deferredQuery, filter],
  );

  function showAllDrafts(): void {
    setQuery('');
    setFilter(NO_FILTER);
  }

  const emptyState =
    summaries.length === 0 ? (
      <EmptyState
        icon={SquarePen}
        title="No drafts yet"
        action={{ label: 'Start a blank draft', onPress: startBlankDraft }}
      />
    ) : (
      <EmptyState
        icon={Search}
        title="No drafts match"
        action={{ label: 'Show all drafts', onPress: showAllDrafts }}
      />
    );

  return (
    <Screen isScrollable={false}>
      <ScreenHeader
        title="Drafts"
        subtitle={formatCount(summaries.length, 'draft')}
        action={{ icon: Plus, label: 'New blank draft', onPress: startBlankDraft }}
      />
      <ListControls>
        <OfflineBanner />
        <SearchField label="Search drafts" value={query} onChangeText={setQuery} />
        <DraftFilterChips filter={filter} onChange={setFilter} />
      </ListControls>

      <List
        data={results}
        keyExtractor={({ draft }) => draft.id}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <CardSegment {...getSegmentPosition(index, results.length)}>
            <DraftRow
              summary={item}
              onPress={() => navigation.navigate('DraftEditor', { draftId: item.draft.id })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
