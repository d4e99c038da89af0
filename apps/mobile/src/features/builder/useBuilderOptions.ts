import type { BuildInputs, OutputType, Tone } from '@creator-planner/core/generation/build';
import type { Platform } from '@creator-planner/core/platforms';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import { truncateText } from '@creator-planner/core/text/storableText';

import type { Submission } from '../../components/generation/tool/defineTool.ts';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useDefaultPlatform } from '../../data/useDefaultPlatform.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useRecord, useRecords } from '../../data/useRecords.ts';

import { BUILDER_OPTIONS, type SourceTrend, type StoredOptions } from './builderState.ts';

/** A Library item at the storage limit would leave no room in the request for a revision. */
export const MAX_TEMPLATE_LENGTH = 5_000;

/** The stored options, resolved against the account's profile, voice samples and Library. */
export interface BuilderOptions {
  platform: Platform;
  outputTypes: OutputType[];
  tone: Tone;
  hasVoiceSamples: boolean;
  trend: SourceTrend | null;
  template: LibraryItem | undefined;
  updateOptions: (changes: Partial<StoredOptions>) => void;
}

export function useBuilderOptions(): BuilderOptions {
  const { localStore } = useAccount();
  const stored = useLocalValue(BUILDER_OPTIONS);
  const defaultPlatform = useDefaultPlatform();
  const hasVoiceSamples = useRecords('voice').length > 0;
  const template = useRecord('library', stored.templateId);

  return {
    platform: stored.platform ?? defaultPlatform,
    outputTypes: stored.outputTypes,
    tone: stored.shouldUseOwnVoice && hasVoiceSamples ? 'my_voice' : stored.presetTone,
    hasVoiceSamples,
    trend: stored.trend,
    template,
    updateOptions: (changes) => localStore.updateValue(BUILDER_OPTIONS, changes),
  };
}

export function createSubmission(
  topic: string,
  { platform, outputTypes, tone, trend, template }: BuilderOptions,
): Submission<'build'> {
  const inputs: BuildInputs = { topic, outputTypes, tone };

  if (trend) {
    const { title, format, summary, hookPattern } = trend;
    inputs.trend = { title, format, summary, hookPattern };
  }
  if (template) {
    inputs.template = {
      kind: template.kind === 'hook' ? 'hook' : 'framework',
      text: truncateText(template.text, MAX_TEMPLATE_LENGTH),
    };
  }
  return { request: { task: 'build', platform, inputs }, sourceTrendId: trend?.id };
}
