import type { BuildOutput } from '@creator-planner/core/generation/build';
import { buildAdaptationInputs } from '@creator-planner/core/generation/buildAdaptationInputs';
import { convertBuildOutput } from '@creator-planner/core/generation/convertBuildOutput';
import type { Platform } from '@creator-planner/core/platforms';
import type { Draft } from '@creator-planner/core/records/draft';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { createDraft } from '../../data/drafts/draftActions.ts';
import type { GenerationResult } from '../../data/generation/runGeneration.ts';
import { type Generation, useGeneration } from '../../data/generation/useGeneration.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useRecord } from '../../data/useRecords.ts';

interface AdaptationResult extends GenerationResult<BuildOutput> {
  draftId: string;
}

export interface Adaptation {
  platform: Platform;
  generation: Generation<'build'>;
  /** Null until a run has succeeded, and again if its draft is deleted. */
  result: AdaptationResult | null;
  start: () => Promise<void>;
  reset: () => void;
}

function useAdaptation(source: Draft, platform: Platform): Adaptation {
  const account = useAccount();
  const key = `adaptation/${source.id}/${platform}`;
  const generation = useGeneration<'build'>(key);

  const resultValue: LocalValue<AdaptationResult | null> = {
    key,
    defaultValue: null,
    isTransient: true,
  };
  const result = useLocalValue(resultValue);
  const adaptedDraft = useRecord('drafts', result?.draftId);

  async function startAdaptation(): Promise<void> {
    const inputs = buildAdaptationInputs(source, platform);
    const generated = await generation.start({ task: 'build', platform, inputs });
    if (!generated) return;

    const { sourceTrendId, sourceIdeaId } = source;
    const content = convertBuildOutput(generated.output, platform);
    const draftId = createDraft(account, { ...content, sourceTrendId, sourceIdeaId });
    account.localStore.setValue(resultValue, { ...generated, draftId });
  }

  function resetAdaptation(): void {
    generation.reset();
    account.localStore.setValue(resultValue, null);
  }

  return {
    platform,
    generation,
    result: adaptedDraft ? result : null,
    start: startAdaptation,
    reset: resetAdaptation,
  };
}

/** One adaptation for each platform other than the source's. They run independently. */
export function useAdaptations(source: Draft): Adaptation[] {
  return [
    useAdaptation(source, 'instagram'),
    useAdaptation(source, 'tiktok'),
    useAdaptation(source, 'youtube'),
    useAdaptation(source, 'linkedin'),
  ].filter(({ platform }) => platform !== source.platform);
}
