import type { PartialOutput } from '../api/generation.ts';
import { MAX_SCRIPT_SECTION_COUNT } from '../records/draft.ts';

import type { BuildOutput, OutputType } from './build.ts';
import { clampSeconds, completePostParts, type PostParts } from './partialPost.ts';

/** The fields of one output type. */
type Version = Partial<BuildOutput & PostParts>;

/** The other versions of one output type. The last of each stack is restored first. */
interface VersionHistory {
  undoStack: Version[];
  redoStack: Version[];
}

/** A `build` output as the creator has picked, edited and regenerated it. */
export interface BuiltPost extends BuildOutput, PostParts {
  histories: Record<OutputType, VersionHistory>;
}

const EMPTY_HISTORY: VersionHistory = { undoStack: [], redoStack: [] };

export function completeBuiltPost(
  partial: PartialOutput<BuildOutput>,
  { hookIndex }: Partial<BuiltPost> = {},
): BuiltPost {
  return {
    ...completePostParts(partial, hookIndex),
    script: (partial.script ?? [])
      .map((section) => ({
        label: section?.label ?? '',
        text: section?.text ?? '',
        seconds: clampSeconds(section?.seconds),
      }))
      .filter(({ label, text }) => label || text)
      .slice(0, MAX_SCRIPT_SECTION_COUNT),
    histories: {
      hook: EMPTY_HISTORY,
      caption: EMPTY_HISTORY,
      carousel: EMPTY_HISTORY,
      script: EMPTY_HISTORY,
    },
  };
}

function getVersion(post: BuiltPost, type: OutputType): Version {
  const { hooks, hookIndex, caption, cta, slides, script } = post;
  const versions = {
    hook: { hooks, hookIndex },
    caption: { caption, cta },
    carousel: { slides },
    script: { script },
  };
  return versions[type];
}

/** The post that a new version of `type` must fit. Other types fit the selected hook only. */
export function getRevisionContext(post: BuiltPost, type: OutputType): BuildOutput {
  const { hookIndex, histories, ...output } = post;
  if (type === 'hook' && post.hooks.length > 0) return output;
  return { ...output, hooks: [post.hooks[hookIndex] ?? ''] };
}

/** Takes only the fields of `type` from `revised`. The redo stack is kept, as it may hold edits. */
export function applyRevision(post: BuiltPost, type: OutputType, revised: BuiltPost): BuiltPost {
  const { undoStack, redoStack } = post.histories[type];
  const history = { undoStack: [...undoStack, getVersion(post, type)], redoStack };
  const histories = { ...post.histories, [type]: history };
  return { ...post, ...getVersion(revised, type), histories };
}

export function undoRevision(post: BuiltPost, type: OutputType): BuiltPost {
  const { undoStack, redoStack } = post.histories[type];
  if (undoStack.length === 0) return post;

  const history = {
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, getVersion(post, type)],
  };
  return { ...post, ...undoStack.at(-1), histories: { ...post.histories, [type]: history } };
}

export function redoRevision(post: BuiltPost, type: OutputType): BuiltPost {
  const { undoStack, redoStack } = post.histories[type];
  if (redoStack.length === 0) return post;

  const history = {
    undoStack: [...undoStack, getVersion(post, type)],
    redoStack: redoStack.slice(0, -1),
  };
  return { ...post, ...redoStack.at(-1), histories: { ...post.histories, [type]: history } };
}
