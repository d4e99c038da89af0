import type { OutputType } from '@creator-planner/core/generation/build';
import {
  applyRevision,
  type BuiltPost,
  completeBuiltPost,
  getRevisionContext,
} from '@creator-planner/core/generation/builtPost';
import { listOutputTexts } from '@creator-planner/core/generation/outputTexts';
import { AccessibilityInfo } from 'react-native';

import {
  getActiveField,
  type OutputSource,
} from '../../components/generation/cards/outputSource.ts';
import { updateResult } from '../../components/generation/tool/toolActions.ts';
import type { DisplayedOutput } from '../../components/generation/tool/useDisplayedOutput.ts';
import type { GenerationControls } from '../../components/generation/tool/useTool.ts';
import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useGeneration } from '../../data/generation/useGeneration.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';

import { BUILDER, defineInstructionValue } from './builderState.ts';

interface RevisionRun {
  type: OutputType;
  instruction: string;
  /** The hook selected while new hooks stream. */
  selection: Partial<BuiltPost>;
}

/** `start` repeats the last regeneration. */
interface RevisionController extends GenerationControls {
  regenerateCard: (type: OutputType) => void;
  /** The streaming output for the card that is being rewritten, and `source` for the others. */
  getCardSource: (type: OutputType) => OutputSource<BuiltPost>;
}

const LAST_RUN: LocalValue<RevisionRun> = {
  key: 'postBuilder/revisionRun',
  defaultValue: { type: 'hook', instruction: '', selection: {} },
  isTransient: true,
};

/** Regenerates one card of the result. The other cards stay editable meanwhile. */
export function useRevision(source: DisplayedOutput<'build'>): RevisionController {
  const { localStore } = useAccount();
  const generation = useGeneration<'build'>(`postBuilder/revision/${source.id}`);
  const lastRun = useLocalValue(LAST_RUN);

  async function runRevision(type: OutputType, instruction: string): Promise<void> {
    const { request } = source.submission;
    const revision = { current: getRevisionContext(source.getOutput(), type), instruction };
    localStore.setValue(LAST_RUN, { type, instruction, selection: {} });
    // Dismisses the notice of a failed run for the whole post.
    localStore.setValue(BUILDER.run, null);

    const result = await generation.start({
      ...request,
      inputs: { ...request.inputs, outputTypes: [type], revision },
    });
    const isSameResult = localStore.getValue(BUILDER.state).result?.id === source.id;
    if (!result || !isSameResult) return;

    const revisedPost = completeBuiltPost(result.output, localStore.getValue(LAST_RUN).selection);
    updateResult(localStore, BUILDER, ({ output, generatedTexts }) => ({
      output: applyRevision(output, type, revisedPost),
      generatedTexts: [...generatedTexts, ...listOutputTexts(revisedPost)],
      isSample: result.isSample,
      isEditedSinceSave: true,
    }));
    localStore.setValue(defineInstructionValue(type), '');
    AccessibilityInfo.announceForAccessibility(`Your new ${type} is ready`);
  }

  function getCardSource(type: OutputType): OutputSource<BuiltPost> {
    if (!generation.isRunning || type !== lastRun.type) return source;

    const streamedPost = completeBuiltPost(generation.partial ?? {}, lastRun.selection);
    return {
      ...source,
      phase: 'streaming',
      activeField: getActiveField(generation.partial),
      getOutput: () => streamedPost,
      updateSelection: (selection) => localStore.updateValue(LAST_RUN, { selection }),
    };
  }

  return {
    ...generation,
    start: () => void runRevision(lastRun.type, lastRun.instruction),
    regenerateCard: (type) =>
      void runRevision(type, localStore.getValue(defineInstructionValue(type)).trim()),
    getCardSource,
  };
}
