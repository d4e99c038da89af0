import { convertBuildOutput } from '@creator-planner/core/generation/convertBuildOutput';
import { buildIdeaInputs, convertOutline } from '@creator-planner/core/pipeline/ideaToDraft';
import type { DraftContent } from '@creator-planner/core/records/draft';
import type { Idea } from '@creator-planner/core/records/idea';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { createDraft } from '../../data/drafts/draftActions.ts';
import { type Generation, useGeneration } from '../../data/generation/useGeneration.ts';
import { useDefaultPlatform } from '../../data/useDefaultPlatform.ts';
import { showToast } from '../../ui/toast.ts';

/** The ideas whose structure the server reported as a sample. */
export const SAMPLE_IDEA_IDS: LocalValue<string[]> = { key: 'sampleIdeaIds', defaultValue: [] };

export function useStructureAction(
  { id, rawText }: Idea,
  onStructured: () => void,
): { generation: Generation<'structure'>; structureIdea: () => Promise<void> } {
  const { store, localStore } = useAccount();
  const generation = useGeneration<'structure'>(`structure/${id}`);

  async function structureIdea(): Promise<void> {
    const result = await generation.start({
      task: 'structure',
      inputs: { rawText: rawText.trim() },
    });

    // The result is outdated if the idea was edited, moved or deleted during the request.
    const currentIdea = store.getRecord('ideas', id);
    if (!result || currentIdea?.rawText !== rawText || currentIdea.stage !== 'raw') return;

    store.updateRecord('ideas', id, { ...result.output, stage: 'structured' });
    const otherIds = localStore.getValue(SAMPLE_IDEA_IDS).filter((otherId) => otherId !== id);
    localStore.setValue(SAMPLE_IDEA_IDS, result.isSample ? [...otherIds, id] : otherIds);
    onStructured();
  }

  return { generation, structureIdea };
}

interface DraftActions {
  generation: Generation<'build'>;
  generateDraft: () => Promise<void>;
  createDraftFromOutline: () => void;
}

export function useDraftActions(
  idea: Idea,
  onDraftCreated: (draftId: string) => void,
): DraftActions {
  const account = useAccount();
  const generation = useGeneration<'build'>(`ideaDraft/${idea.id}`);
  const defaultPlatform = useDefaultPlatform();
  const platform = idea.suggestedPlatform ?? defaultPlatform;

  function createLinkedDraft(content: DraftContent): void {
    const draftId = createDraft(account, { ...content, sourceIdeaId: idea.id });
    account.store.updateRecord('ideas', idea.id, { stage: 'ready', draftId });
    generation.reset();
    onDraftCreated(draftId);
  }

  async function generateDraft(): Promise<void> {
    const inputs = buildIdeaInputs(idea, platform);
    const result = await generation.start({ task: 'build', platform, inputs });
    if (!result || !account.store.getRecord('ideas', idea.id)) return;

    createLinkedDraft(convertBuildOutput(result.output, platform));
    if (result.isSample) showToast({ message: 'Sample draft: example text, not from an AI.' });
  }

  return {
    generation,
    generateDraft,
    createDraftFromOutline: () => createLinkedDraft(convertOutline(idea, platform)),
  };
}
