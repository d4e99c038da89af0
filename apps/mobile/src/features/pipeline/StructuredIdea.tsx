import type { Idea } from '@creator-planner/core/records/idea';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { GenerationNotice } from '../../components/generation/GenerationNotice.tsx';
import { StreamingPost } from '../../components/generation/StreamingPost.tsx';
import { Button } from '../../ui/Button.tsx';

import { IdeaStructure } from './IdeaStructure.tsx';
import { RunningActions } from './RunningActions.tsx';
import { useDraftActions } from './useIdeaGeneration.ts';

interface StructuredIdeaProps {
  idea: Idea;
  onDraftCreated: (draftId: string) => void;
}

export function StructuredIdea({ idea, onDraftCreated }: StructuredIdeaProps): ReactNode {
  const { generation, generateDraft, createDraftFromOutline } = useDraftActions(
    idea,
    onDraftCreated,
  );
  const { isRunning, blocker, failure } = generation;

  if (isRunning) {
    return (
      <>
        <IdeaStructure title={idea.title} />
        <StreamingPost partial={generation.partial} />
        <RunningActions label="Writing" onStop={generation.stop} />
      </>
    );
  }

  return (
    <>
      <IdeaStructure {...idea} />
      {!blocker && <GenerationNotice generation={generation} onRetry={generateDraft} />}
      {blocker || failure ? (
        <Button
          label="Draft from the outline"
          variant="secondary"
          trailingIcon={ArrowRight}
          onPress={createDraftFromOutline}
        />
      ) : (
        <Button label="Make draft" trailingIcon={ArrowRight} onPress={generateDraft} />
      )}
    </>
  );
}
