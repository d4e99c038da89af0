/*
 * A tool is a screen that generates output from a topic: the Post Builder or a lab.
 *
 * - `defineTool` declares its local values, and toolActions.ts changes them.
 * - `useTool` starts a run from the inputs. A run that finishes, or that the creator keeps after an
 *   interruption, becomes the result. A run is kept in memory, and a result survives a restart.
 * - The screen renders `ToolInputsScreen` while `useTool` returns no `source`, and otherwise
 *   `ToolOutputScreen`, whose cards read and edit the run or the result through that `source`.
 */
import type { PartialOutput, TaskOutputs, TaskRequest } from '@creator-planner/core/api/generation';
import type { BuiltPost } from '@creator-planner/core/generation/builtPost';
import type { InstagramPost } from '@creator-planner/core/generation/instagramPost';
import type { VideoIdeas } from '@creator-planner/core/generation/videoIdeas';

import type { LocalValue } from '../../../data/account/LocalStore.ts';

/** The model's output for each task, together with the creator's selections and edits. */
export interface ToolOutputs {
  build: BuiltPost;
  ig_lab: InstagramPost;
  yt_lab: VideoIdeas;
}

export type ToolTask = keyof ToolOutputs;

/** The inputs as they were when Generate was pressed. */
export interface Submission<Task extends ToolTask> {
  request: TaskRequest<Task>;
  sourceTrendId?: string;
}

/** A generation whose output is displayed, but is not the result yet. */
export interface ToolRun<Task extends ToolTask> {
  id: string;
  submission: Submission<Task>;
  /** What the creator has selected or starred while the output streams. */
  selection: Partial<ToolOutputs[Task]>;
}

export interface ToolResult<Task extends ToolTask> {
  /** The id of the run that produced it. */
  id: string;
  submission: Submission<Task>;
  output: ToolOutputs[Task];
  isSample: boolean;
  /** The texts as the model wrote them. Any other text in `output` is an edit. */
  generatedTexts: string[];
  isEditedSinceSave: boolean;
  /** Whether the last save omitted an edit, such as one to a hook that was not selected. */
  hasOmittedEdits: boolean;
  /** The drafts saved from this result, by the hash of their content at that time. */
  draftIds: Record<string, string>;
}

interface ToolState<Task extends ToolTask> {
  result: ToolResult<Task> | null;
  /** An earlier result that had unsaved edits when it was replaced. Undo restores it. */
  replacedResult: ToolResult<Task> | null;
  /** Whether the screen displays the result instead of the inputs. */
  isResultOpen: boolean;
}

export interface Tool<Task extends ToolTask> {
  key: string;
  topic: LocalValue<string>;
  state: LocalValue<ToolState<Task>>;
  run: LocalValue<ToolRun<Task> | null>;
  /** Converts a streaming or final output to the form that the screen displays and stores. */
  completeOutput: (
    partial: PartialOutput<TaskOutputs[Task]>,
    selection: Partial<ToolOutputs[Task]>,
  ) => ToolOutputs[Task];
}

export function defineTool<Task extends ToolTask>(
  key: string,
  completeOutput: Tool<Task>['completeOutput'],
): Tool<Task> {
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
