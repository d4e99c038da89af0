import { TOPIC_LENGTH } from '@creator-planner/core/generation/topic';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useAccount } from '../../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../../data/useLocalValue.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Note } from '../../../ui/Note.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout.ts';
import { GenerationNotice } from '../GenerationNotice.tsx';

import type { ToolTask } from './defineTool.ts';
import { RequestCard } from './RequestCard.tsx';
import { showResult } from './toolActions.ts';
import type { ToolController } from './useTool.ts';

interface ToolInputsScreenProps<Task extends ToolTask> {
  title: string;
  controller: ToolController<Task>;
  /** Why the inputs other than the topic cannot be submitted. */
  optionsError?: string | null;
  /** A button beside Generate. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

function getTopicError(topic: string): string | null {
  const { length } = topic.trim();
  if (length === 0) return 'Add a topic to get started.';
  if (length < TOPIC_LENGTH.min) return `Add a topic of at least ${TOPIC_LENGTH.min} characters.`;
  if (length > TOPIC_LENGTH.max) return `Shorten the topic to ${TOPIC_LENGTH.max} characters.`;
  return null;
}

function InputsFooter<Task extends ToolTask>({
  controller: { tool, generation },
  optionsError = null,
  secondaryAction,
}: ToolInputsScreenProps<Task>): ReactNode {
  const isCompact = useIsCompactLayout();
  const inputError = useLocalSelector(tool.topic, getTopicError) ?? optionsError;
  const noteText = generation.isRunning ? 'Still writing your last one.' : inputError;

  return (
    <>
      {noteText && !generation.blocker ? (
        <Note text={noteText} />
      ) : (
        <GenerationNotice generation={generation} onRetry={generation.start} />
      )}
      <ButtonRow>
        {generation.isRunning ? (
          <Button label="Stop" variant="secondary" onPress={generation.stop} />
        ) : (
          secondaryAction
        )}
        <Button
          label="Generate"
          icon={isCompact && secondaryAction ? undefined : Sparkles}
          shouldGrow
          disabled={noteText !== null || generation.blocker !== null}
          onPress={generation.start}
        />
      </ButtonRow>
    </>
  );
}

/** Lays out a tool's inputs between a link to the last result and the Generate footer. */
export function ToolInputsScreen<Task extends ToolTask>(
  props: ToolInputsScreenProps<Task>,
): ReactNode {
  const { tool, generation } = props.controller;
  const { localStore } = useAccount();
  const lastRequest = useLocalSelector(tool.state, (state) => state.result?.submission.request);

  return (
    <Screen footer={<InputsFooter {...props} />}>
      <ScreenHeader title={props.title} />
      {lastRequest && !generation.isRunning && (
        <RequestCard
          label="Your last results"
          request={lastRequest}
          icon={ChevronRight}
          onPress={() => showResult(localStore, tool)}
        />
      )}
      {props.children}
    </Screen>
  );
}
