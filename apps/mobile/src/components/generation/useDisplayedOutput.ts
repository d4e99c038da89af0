import type { GenerationFailure } from '@creator-planner/core/generation/failure';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { Generation } from '../../data/generation/useGeneration.ts';
import { useLocalSelector, useLocalValue } from '../../data/useLocalValue.ts';

import { getActiveField, type OutputPhase, type OutputSource } from './outputSource.ts';
import { type Submission, type Tool, type ToolTask, updateResult } from './toolState.ts';

export interface DisplayedOutput<Task extends ToolTask, Output> extends OutputSource<Output> {
  id: string;
  submission: Submission<Task>;
}

/** After these failures the partial output is incomplete, but otherwise sound. */
const INTERRUPTIONS: GenerationFailure[] = ['stopped', 'timeout', 'offline'];

/** Returns null if the run has failed and left nothing to display. */
function getRunPhase(failure: GenerationFailure | null, hasOutput: boolean): OutputPhase | null {
  if (failure === null) return 'streaming';
  return hasOutput && INTERRUPTIONS.includes(failure) ? 'interrupted' : null;
}

/** The output of the current run, or else the open result. Null while the inputs are displayed. */
export function useDisplayedOutput<Task extends ToolTask, Output>(
  tool: Tool<Task, Output>,
  { partial, failure }: Generation<Task>,
): DisplayedOutput<Task, Output> | null {
  const { localStore } = useAccount();
  const run = useLocalValue(tool.run);
  const isResultOpen = useLocalSelector(tool.state, (state) => state.isResultOpen);
  const resultId = useLocalSelector(tool.state, (state) => state.result?.id);

  const activeField = getActiveField(partial);
  const runPhase = getRunPhase(failure, activeField !== undefined);

  if (run && runPhase) {
    const output = tool.completeOutput(partial ?? {}, run.selection);
    const updateSelection = (changes: Partial<Output>): void =>
      localStore.setValue(tool.run, { ...run, selection: { ...run.selection, ...changes } });

    return {
      ...describeOrigin(run),
      phase: runPhase,
      activeField: runPhase === 'streaming' ? activeField : undefined,
      getOutput: () => output,
      updateSelection,
      editOutput: updateSelection,
    };
  }

  // Only the id is subscribed to, so an edit does not re-render the screen.
  const { result } = localStore.getValue(tool.state);
  if (!isResultOpen || !result || resultId === undefined) return null;

  const updateOutput = (changes: Partial<Output>, isEdit: boolean): void =>
    updateResult(localStore, tool, ({ output, isEditedSinceSave }) => ({
      output: { ...output, ...changes },
      isEditedSinceSave: isEditedSinceSave || isEdit,
    }));

  return {
    ...describeOrigin(result),
    phase: 'complete',
    getOutput: () => (localStore.getValue(tool.state).result ?? result).output,
    updateSelection: (changes) => updateOutput(changes, false),
    editOutput: (changes) => updateOutput(changes, true),
  };
}

function describeOrigin<Task extends ToolTask>({
  id,
  submission,
}: {
  id: string;
  submission: Submission<Task>;
}): Pick<DisplayedOutput<Task, unknown>, 'id' | 'submission' | 'topic' | 'platform'> {
  const { inputs, platform }: Submission<ToolTask>['request'] = submission.request;
  return { id, submission, topic: inputs.topic, platform };
}
