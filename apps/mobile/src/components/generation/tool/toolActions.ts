import type { LocalStore } from '../../../data/account/LocalStore.ts';

import type { Submission, Tool, ToolResult, ToolTask } from './defineTool.ts';

/** Stores `nextResult`. The current result is kept for Undo if it has unsaved edits. */
export function replaceResult<Task extends ToolTask>(
  localStore: LocalStore,
  { state }: Tool<Task>,
  nextResult: ToolResult<Task>,
): void {
  const { result, replacedResult } = localStore.getValue(state);
  const isUndo = nextResult === replacedResult;
  const olderResult = isUndo ? null : replacedResult;
  const hasUnsavedEdits = result && (result.isEditedSinceSave || result.hasOmittedEdits);

  localStore.updateValue(state, {
    result: nextResult,
    replacedResult: hasUnsavedEdits ? result : olderResult,
  });
}

export function updateResult<Task extends ToolTask>(
  localStore: LocalStore,
  { state }: Tool<Task>,
  getChanges: (result: ToolResult<Task>) => Partial<ToolResult<Task>>,
): void {
  const { result } = localStore.getValue(state);
  if (result) localStore.updateValue(state, { result: { ...result, ...getChanges(result) } });
}

/** Saving the current result also declines the offer to restore the one that it replaced. */
export function markResultSaved<Task extends ToolTask>(
  localStore: LocalStore,
  tool: Tool<Task>,
  { hasOmittedEdits } = { hasOmittedEdits: false },
): void {
  updateResult(localStore, tool, () => ({ isEditedSinceSave: false, hasOmittedEdits }));
  localStore.updateValue(tool.state, { replacedResult: null });
}

export function isSavedAsDraft({ draftIds, isEditedSinceSave }: ToolResult<ToolTask>): boolean {
  return !isEditedSinceSave && Object.keys(draftIds).length > 0;
}

/** Displays the inputs. An active run continues, and stores its result without opening it. */
export function showInputs<Task extends ToolTask>(localStore: LocalStore, tool: Tool<Task>): void {
  localStore.setValue(tool.run, null);
  localStore.updateValue(tool.state, { isResultOpen: false });
}

/** Displays the stored result, and dismisses the notice of a failed run. */
export function showResult<Task extends ToolTask>(localStore: LocalStore, tool: Tool<Task>): void {
  localStore.setValue(tool.run, null);
  localStore.updateValue(tool.state, { isResultOpen: true });
}

/** If the result has become a draft, closes it and clears its topic for the next post. */
export function closeFinishedResult<Task extends ToolTask>(
  localStore: LocalStore,
  tool: Tool<Task>,
): void {
  const { result } = localStore.getValue(tool.state);
  if (!result || !isSavedAsDraft(result)) return;
  localStore.updateValue(tool.state, { isResultOpen: false });

  const { request }: Submission<ToolTask> = result.submission;
  const isSameTopic = localStore.getValue(tool.topic).trim() === request.inputs.topic;
  const hasNewerRun = localStore.getValue(tool.run) !== null;
  if (isSameTopic && !hasNewerRun) localStore.setValue(tool.topic, '');
}
