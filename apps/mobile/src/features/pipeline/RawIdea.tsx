import { type Idea, IDEA_LENGTH } from '@creator-planner/core/records/idea';
import { formatCount } from '@creator-planner/core/text/numberText';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { GenerationNotice } from '../../components/generation/GenerationNotice.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Text } from '../../ui/Text.tsx';

import { IdeaStructure } from './IdeaStructure.tsx';
import { RunningActions } from './RunningActions.tsx';
import { useStructureAction } from './useIdeaGeneration.ts';

function getLengthError({ rawText }: Idea): string | null {
  const { length } = rawText.trim();
  if (length < IDEA_LENGTH.min) return 'Add a few words to structure it.';
  if (length <= IDEA_LENGTH.max) return null;
  return `Cut ${formatCount(length - IDEA_LENGTH.max, 'character')} to structure it.`;
}

export function RawIdea({
  idea,
  onStructured,
}: {
  idea: Idea;
  onStructured: () => void;
}): ReactNode {
  const { generation, structureIdea } = useStructureAction(idea, onStructured);
  const lengthError = getLengthError(idea);
  const { store } = useAccount();
  // An idea that an edit returned to Raw still has its outline, which may be the creator's own.
  const hasOutline = idea.title !== null;

  function keepOutline(): void {
    store.updateRecord('ideas', idea.id, { stage: 'structured' });
    onStructured();
  }

  if (generation.isRunning) {
    return (
      <>
        <Text color="textSecondary" numberOfLines={2}>
          {idea.rawText}
        </Text>
        <IdeaStructure {...generation.partial} />
        <RunningActions label="Structuring" onStop={generation.stop} />
      </>
    );
  }

  return (
    <>
      <Text variant="editor" numberOfLines={6}>
        {idea.rawText}
      </Text>
      {!generation.blocker && <GenerationNotice generation={generation} onRetry={structureIdea} />}
      {lengthError !== null && <Note text={lengthError} />}
      <Button
        label={hasOutline ? 'Structure again' : 'Structure'}
        icon={Sparkles}
        variant="secondary"
        disabled={generation.blocker !== null || lengthError !== null}
        onPress={structureIdea}
      />
      {hasOutline && (
        <Button
          label="Keep the earlier outline"
          variant="plain"
          size="small"
          onPress={keepOutline}
        />
      )}
    </>
  );
}
