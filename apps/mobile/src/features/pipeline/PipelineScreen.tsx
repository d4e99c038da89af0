import { groupIdeasByStage } from '@creator-planner/core/pipeline/ideaStages';
import { type Idea, IDEA_STAGES, type IdeaStage } from '@creator-planner/core/records/idea';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { type ReactNode, useMemo, useState } from 'react';

import { GenerationBlockerNotice } from '../../components/generation/GenerationNotice.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import { useRecords } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { List, ListControls } from '../../ui/List.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { EmptyStage } from './EmptyStage.tsx';
import { IdeaCard } from './IdeaCard.tsx';
import { IdeaMenu } from './IdeaMenu.tsx';
import { NEW_IDEA_TEXT, NewIdeaField } from './NewIdeaField.tsx';
import { RawIdea } from './RawIdea.tsx';
import { ReadyIdea } from './ReadyIdea.tsx';
import { StagePager } from './StagePager.tsx';
import { StructuredIdea } from './StructuredIdea.tsx';

export function PipelineScreen({ navigation, route }: ScreenProps<'Pipeline'>): ReactNode {
  const ideas = useRecords('ideas');
  const summaries = useDraftSummaries();
  const menu = useSheet<Idea>();
  const { localStore } = useAccount();

  const ideasByStage = useMemo(
    () => groupIdeasByStage(ideas, new Set(summaries.map(({ draft }) => draft.id))),
    [ideas, summaries],
  );
  const defaultStage =
    ideasByStage.raw.length === 0 && ideasByStage.structured.length > 0 ? 'structured' : 'raw';
  const [selectedStage, setSelectedStage] = useState(route.params?.stage ?? defaultStage);

  function openNewDraft(draftId: string): void {
    setSelectedStage('ready');
    const isTypingNextIdea = localStore.getValue(NEW_IDEA_TEXT) !== '';
    if (navigation.isFocused() && !isTypingNextIdea) {
      navigation.navigate('DraftEditor', { draftId });
    }
  }

  function renderIdea(idea: Idea, stage: IdeaStage): ReactNode {
    if (stage === 'raw')
      return <RawIdea idea={idea} onStructured={() => setSelectedStage('structured')} />;
    if (stage === 'structured') return <StructuredIdea idea={idea} onDraftCreated={openNewDraft} />;

    const summary = summaries.find(({ draft }) => draft.id === idea.draftId);
    return summary && <ReadyIdea idea={idea} summary={summary} />;
  }

  function renderPage(stage: IdeaStage): ReactNode {
    return (
      <List
        // An idea enters a stage at the top, so the list starts there again.
        key={ideasByStage[stage][0]?.id}
        data={ideasByStage[stage]}
        keyExtractor={(idea) => idea.id}
        ListEmptyComponent={<EmptyStage stage={stage} onSelectStage={setSelectedStage} />}
        renderItem={({ item }) => (
          <IdeaCard idea={item} onOpenMenu={() => menu.open(item)}>
            {renderIdea(item, stage)}
          </IdeaCard>
        )}
      />
    );
  }

  return (
    <Screen isScrollable={false} footer={<NewIdeaField onAdded={() => setSelectedStage('raw')} />}>
      <ScreenHeader title="Pipeline" />
      <ListControls>
        <SegmentedControl
          options={IDEA_STAGES.map((stage) => ({
            value: stage,
            label: `${capitalizeText(stage)} ${ideasByStage[stage].length}`,
          }))}
          value={selectedStage}
          onChange={setSelectedStage}
        />
        <GenerationBlockerNotice />
      </ListControls>

      <StagePager stage={selectedStage} onChange={setSelectedStage} renderPage={renderPage} />
      {menu.value && <IdeaMenu state={menu} idea={menu.value} />}
    </Screen>
  );
}
