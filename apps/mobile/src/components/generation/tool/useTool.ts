import type { PartialOutput, TaskOutputs } from '@creator-planner/core/api/generation';
import { listOutputTexts } from '@creator-planner/core/generation/outputTexts';
import { useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useAccount } from '../../../data/account/AccountContext.ts';
import { type GenerationStatus, useGeneration } from '../../../data/generation/useGeneration.ts';
import { useLocalSelector } from '../../../data/useLocalValue.ts';

import type { Submission, Tool, ToolRun, ToolTask } from './defineTool.ts';
import { closeFinishedResult, replaceResult } from './toolActions.ts';
import { type DisplayedOutput, useDisplayedOutput } from './useDisplayedOutput.ts';

export interface GenerationControls extends GenerationStatus {
  start: () => void;
  stop: () => void;
}

export interface ToolController<Task extends ToolTask> {
  tool: Tool<Task>;
  /** Null while the inputs are displayed. */
  source: DisplayedOutput<Task> | null;
  /** `start` submits the inputs, or repeats the request of the displayed output. */
  generation: GenerationControls;
  keepPartialOutput: () => void;
  discardPartialOutput: () => void;
}

/** Runs the generations of `tool`. Only a finished or kept run replaces the stored result. */
export function useTool<Task extends ToolTask>(
  tool: Tool<Task>,
  createSubmission: (topic: string) => Submission<Task>,
): ToolController<Task> {
  const { localStore, createId } = useAccount();
  const generation = useGeneration<Task>(tool.key);
  const source = useDisplayedOutput(tool, generation);
  const hasRun = useLocalSelector(tool.run, (run) => run !== null);

  useLayoutEffect(() => closeFinishedResult(localStore, tool), [localStore, tool]);

  function storeResult(
    { id, submission }: ToolRun<Task>,
    rawOutput: PartialOutput<TaskOutputs[Task]>,
    isSample: boolean,
  ): void {
    const displayedRun = localStore.getValue(tool.run);
    const output = tool.completeOutput(rawOutput, displayedRun?.selection ?? {});

    replaceResult(localStore, tool, {
      id,
      submission,
      output,
      isSample,
      generatedTexts: listOutputTexts(output),
      isEditedSinceSave: false,
      hasOmittedEdits: false,
      draftIds: {},
    });
    if (displayedRun) localStore.updateValue(tool.state, { isResultOpen: true });
    localStore.setValue(tool.run, null);
  }

  async function generateOutput(): Promise<void> {
    if (generation.isRunning) return;
    Keyboard.dismiss();

    const topic = localStore.getValue(tool.topic).trim();
    const submission = source?.submission ?? createSubmission(topic);
    const run = { id: createId(), submission, selection: {} };
    localStore.setValue(tool.run, run);

    const result = await generation.start(submission.request);
    if (!result) return;
    storeResult(run, result.output, result.isSample);
    AccessibilityInfo.announceForAccessibility('Your results are ready');
  }

  function keepPartialOutput(): void {
    const run = localStore.getValue(tool.run);
    if (run && generation.partial) storeResult(run, generation.partial, generation.isPartialSample);
  }

  return {
    tool,
    source,
    generation: {
      isRunning: generation.isRunning,
      blocker: generation.blocker,
      // Clearing `tool.run` dismisses the run's failure.
      failure: hasRun ? generation.failure : null,
      start: () => void generateOutput(),
      stop: generation.stop,
    },
    keepPartialOutput,
    discardPartialOutput: () => localStore.setValue(tool.run, null),
  };
}
