import type { GenerationFailure } from '@creator-planner/core/generation/failure';
import type { Platform } from '@creator-planner/core/platforms';

import { useAccount } from '../../../data/account/AccountContext.ts';
import type { LocalStore } from '../../../data/account/LocalStore.ts';
import type { Generation } from '../../../data/generation/useGeneration.ts';
import { useLocalSelector, useLocalValue } from '../../../data/useLocalValue.ts';
import { getActiveField, type OutputPhase, type OutputSource } from '../cards/outputSource.ts';

import type { Submission, Tool, ToolOutputs, ToolResult, ToolRun, ToolTask } from './defineTool.ts';
import { updateResult } from './toolActions.ts';

/** The run that an output comes from. */
interface OutputOrigin<Task extends ToolTask> {
  id: string;
  submission: Submission<Task>;
  topic: string;
  platform: Platform;
}

export type DisplayedOutput<Task extends ToolTask> = OutputSource<ToolOutputs[Task]> &
  OutputOrigin<Task>;

/** After these failures the partial output is incomplete, but otherwise valid. */
const INTERRUPTIONS: GenerationFailure[] = ['stopped', 'timeout', 'offline'];

/** Returns null if the run has failed and left nothing to display. */
function getRunPhase(failure: GenerationFailure | null, hasOutput: boolean): OutputPhase | null {
  if (failure === null) return 'streaming';
  return hasOutput && INTERRUPTIONS.includes(failure) ? 'interrupted' : null;
}

function getOrigin<Task extends ToolTask>({
  id,
  submission,
}: ToolRun<Task> | ToolResult<Task>): OutputOrigin<Task> {
  const { request }: Submission<ToolTask> = submission;
  return { id, submission, topic: request.inputs.topic, platform: request.platform };
}

function createResultSource<Task extends ToolTask>(
  localStore: LocalStore,
  tool: Tool<Task>,
  result: ToolResult<Task>,
): DisplayedOutput<Task> {
  return {
    ...getOrigin(result),
    phase: 'complete',
    getOutput: () => (localStore.getValue(tool.state).result ?? result).output,
    updateSelection: (changes) =>
      updateResult(localStore, tool, ({ output }) => ({ output: { ...output, ...changes } })),
    editOutput: (changes) =>
      updateResult(localStore, tool, ({ output }) => ({
        output: { ...output, ...changes },
        isEditedSinceSave: true,
      })),
  };
}

/** The output of the current run, or else the open result. Null while the inputs are displayed. */
export function useDisplayedOutput<Task extends ToolTask>(
  tool: Tool<Task>,
  { partial, failure }: Generation<Task>,
): DisplayedOutput<Task> | null {
  const { localStore } = useAccount();
  const run = useLocalValue(tool.run);
  // Only the id is subscribed to, so an edit does not re-render the screen.
  const openResultId = useLocalSelector(tool.state, ({ result, isResultOpen }) =>
    isResultOpen ? result?.id : undefined,
  );

  const activeField = getActiveField(partial);
  const runPhase = getRunPhase(failure, activeField !== undefined);

  if (run && runPhase) {
    const output = tool.completeOutput(partial ?? {}, run.selection);
    const updateSelection = (changes: Partial<ToolOutputs[Task]>): void =>
      localStore.setValue(tool.run, { ...run, selection: { ...run.selection, ...changes } });

    return {
      ...getOrigin(run),
      phase: runPhase,
      activeField: runPhase === 'streaming' ? activeField : undefined,
      getOutput: () => output,
      updateSelection,
      editOutput: updateSelection,
    };
  }

  const { result } = localStore.getValue(tool.state);
  if (!result || openResultId === undefined) return null;
  return createResultSource(localStore, tool, result);
}
