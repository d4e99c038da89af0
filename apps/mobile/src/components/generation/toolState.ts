import type { PartialOutput, TaskOutputs, TaskRequest } from '@creator-planner/core/api/generation';

import type { LocalStore, LocalValue } from '../../data/account/LocalStore.ts';

export type ToolTask = 'build' | 'ig_lab' | 'yt_lab';

/** The inputs as they were when Generate was pressed. */
export interface Submission<Task extends ToolTask> {
  request: TaskRequest<Task>;
  sourceTrendId?: string;
}

/** A generation whose output is displayed, but is not the result yet. */
export interface ToolRun<Task extends ToolTask, Output> {
  id: string;
  submission: Submission<Task>;
  /** What the creator has picked or starred while the output streams. */
  selection: Partial<Output>;
}

interface ToolResult<Task extends ToolTask, Output> {
  /** The id of the run that produced it. */
  id: string;
  submission: Submission<Task>;
  output: Output;
  isSample: boolean;
  /** The texts as the model wrote them. Any other text in `output` is an edit. */
  generatedTexts: string[];
  isEditedSinceSave: boolean;
  /** Whether the last save omitted an edit, such as one to a hook that was not selected. */
  hasOmittedEdits: boolean;
  /** The drafts saved from this result, by the hash of their content at that time. */
  draftIds: Record<string, string>;
}

interface ToolState<Task extends ToolTask, Output> {
  result: ToolResult<Task, Output> | null;
  /** An earlier result that had unsaved edits when it was replaced. Undo restores it. */
  replacedResult: ToolResult<Task, Output> | null;
  /** Whether the screen displays the result instead of the inputs. */
  isResultOpen: boolean;
}

/** A screen that generates output from a topic: the Post Builder or a lab. */
export interface Tool<Task extends ToolTask, Output> {
  key: string;
  topic: LocalValue<string>;
  state: LocalValue<ToolState<Task, Output>>;
  run: LocalValue<ToolRun<Task, Output> | null>;
  /** Converts a streaming or final output to the form that the screen displays and stores. */
  completeOutput: (partial: PartialOutput<TaskOutputs[Task]>, selection: Partial<Output>) => Output;
}

export function defineTool<Task extends ToolTask, Output>(
  key: string,
  completeOutput: Tool<Task, Output>['completeOutput'],
): Tool<Task, Output> {
  return {
    key,
    topic: { key: `${key}/topic`, defaultValue: '' },
    state: {
      key: `${key}/state`,
      defaultValue: { result: null, replacedResult: null, isResultOpen: false },
    },
    run: { key: `${key}/run`, defaultValue: null, isTransient: true },
    completeOutput,
  };
}

export function replaceResult<Task extends ToolTask, Output>(
  localStore: LocalStore,
  { state }: Tool<Task, Output>,
  nextResult: ToolResult<Task, Output>,
): void {
  const { result, replacedResult } = localStore.getValue(state);
  const olderResult = replacedResult === nextResult ? null : replacedResult;
  const hasUnsavedEdits = result && (result.isEditedSinceSave || result.hasOmittedEdits);

  localStore.updateValue(state, {
    result: nextResult,
    replacedResult: hasUnsavedEdits ? result : olderResult,
  });
}

export function updateResult<Task extends ToolTask, Output>(
  localStore: LocalStore,
  { state }: Tool<Task, Output>,
  getChanges: (result: ToolResult<Task, Output>) => Partial<ToolResult<Task, Output>>,
): void {
  const { result } = localStore.getValue(state);
  if (result) localStore.updateValue(state, { result: { ...result, ...getChanges(result) } });
}

/** Saving the current result also declines the offer to restore the one that it replaced. */
export function markResultSaved<Task extends ToolTask, Output>(
  localStore: LocalStore,
  tool: Tool<Task, Output>,
  { hasOmittedEdits } = { hasOmittedEdits: false },
): void {
  updateResult(localStore, tool, () => ({ isEditedSinceSave: false, hasOmittedEdits }));
  localStore.updateValue(tool.state, { replacedResult: null });
}

export function isSavedAsDraft({
  draftIds,
  isEditedSinceSave,
}: ToolResult<ToolTask, unknown>): boolean {
  return !isEditedSinceSave && Object.keys(draftIds).length > 0;
}

/** Displays the inputs. An active run continues, and stores its result without opening it. */
export function showInputs<Task extends ToolTask, Output>(
  localStore: LocalStore,
  tool: Tool<Task, Output>,
): void {
  localStore.setValue(tool.run, null);
  localStore.updateValue(tool.state, { isResultOpen: false });
}

/** If the result has become a draft, closes it and clears its topic for the next post. */
export function closeFinishedResult<Task extends ToolTask, Output>(
  localStore: LocalStore,
  tool: Tool<Task, Output>,
): void {
  const { result } = localStore.getValue(tool.state);
  if (!result || !isSavedAsDraft(result)) return;
  localStore.updateValue(tool.state, { isResultOpen: false });

  const { request }: Submission<ToolTask> = result.submission;
  const isSameTopic = localStore.getValue(tool.topic).trim() === request.inputs.topic;
  const hasNewerRun = localStore.getValue(tool.run) !== null;
  if (isSameTopic && !hasNewerRun) localStore.setValue(tool.topic, '');
}
