import type { BuildInputs, OutputType } from '@creator-planner/core/generation/build';
import type { BuiltPost } from '@creator-planner/core/generation/builtPost';
import { convertBuildOutput } from '@creator-planner/core/generation/convertBuildOutput';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { CaptionCard } from '../../components/generation/cards/CaptionCard.tsx';
import { CarouselCard } from '../../components/generation/cards/CarouselCard.tsx';
import { HookCard } from '../../components/generation/cards/HookCard.tsx';
import type { CardRevision } from '../../components/generation/cards/OutputCard.tsx';
import { SaveDraftButton } from '../../components/generation/tool/SaveDraftButton.tsx';
import { ToolOutputScreen } from '../../components/generation/tool/ToolOutputScreen.tsx';
import type { DisplayedOutput } from '../../components/generation/tool/useDisplayedOutput.ts';
import type { ToolController } from '../../components/generation/tool/useTool.ts';
import { Note } from '../../ui/Note.tsx';

import { BUILDER, TONE_NAMES } from './builderState.ts';
import { HistoryButtons } from './HistoryButtons.tsx';
import { RevisionForm } from './RevisionForm.tsx';
import { ScriptCard } from './ScriptCard.tsx';
import { useRevision } from './useRevision.ts';

interface BuilderOutputProps {
  controller: ToolController<'build'>;
  source: DisplayedOutput<'build'>;
}

/** In the model's writing order, so that the cards fill from top to bottom. */
const CARDS = [
  { type: 'hook', Card: HookCard },
  { type: 'script', Card: ScriptCard },
  { type: 'carousel', Card: CarouselCard },
  { type: 'caption', Card: CaptionCard },
] as const;

/** "Hook, script · Playful". */
function describeOptions(types: OutputType[], tone: BuildInputs['tone']): string {
  const typesText = capitalizeText(types.join(', '));
  return tone ? `${typesText} · ${TONE_NAMES[tone]}` : typesText;
}

/** Names the parts that were written for the draft although they have no card. */
function listHiddenParts(post: BuiltPost, outputTypes: OutputType[]): string[] {
  return [
    !outputTypes.includes('hook') && post.hooks.length > 0 && 'a hook',
    !outputTypes.includes('caption') && post.caption !== '' && 'a short caption',
  ].filter((part) => part !== false);
}

export function BuilderOutput({ controller, source }: BuilderOutputProps): ReactNode {
  const revision = useRevision(source);
  const isRunning = controller.generation.isRunning || revision.isRunning;

  const { outputTypes, tone } = source.submission.request.inputs;
  const cards = CARDS.filter(({ type }) => outputTypes.includes(type));
  const cardTypes = cards.map(({ type }) => type);
  const hiddenParts = listHiddenParts(source.getOutput(), outputTypes);

  function getDraftContent(): DraftContent {
    const post = source.getOutput();
    return convertBuildOutput(post, source.platform, post.hookIndex);
  }

  function createCardRevision(type: OutputType): CardRevision {
    const isDisabled = isRunning || revision.blocker !== null;
    return {
      isDisabled,
      historyButtons: <HistoryButtons type={type} source={revision.getCardSource(type)} />,
      renderForm: (closeForm) => (
        <RevisionForm
          type={type}
          isDisabled={isDisabled}
          onSubmit={() => revision.regenerateCard(type)}
          onClose={closeForm}
        />
      ),
    };
  }

  return (
    <ToolOutputScreen
      title="Post Builder"
      controller={controller}
      source={source}
      summary={describeOptions(cardTypes, tone)}
      revision={revision}
      primaryAction={
        <SaveDraftButton tool={BUILDER} getContent={getDraftContent} isDisabled={isRunning} />
      }
    >
      {cards.map(({ type, Card }) => (
        <Card
          key={type}
          source={revision.getCardSource(type)}
          revision={createCardRevision(type)}
        />
      ))}
      {hiddenParts.length > 0 && (
        <Note icon={Info} text={`Your draft also gets ${hiddenParts.join(' and ')}.`} />
      )}
    </ToolOutputScreen>
  );
}
