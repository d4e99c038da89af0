import type { Trend } from '@creator-planner/core/api/trends';
import type { OutputType, Tone } from '@creator-planner/core/generation/build';
import { completeBuiltPost } from '@creator-planner/core/generation/builtPost';
import type { Platform } from '@creator-planner/core/platforms';

import { defineTool } from '../../components/generation/tool/defineTool.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';

/** A copy, because the trend may leave the feed before the creator generates. */
export type SourceTrend = Pick<
  Trend,
  'id' | 'platform' | 'title' | 'format' | 'summary' | 'hookPattern'
>;

export interface StoredOptions {
  /** Null until the creator picks one. */
  platform: Platform | null;
  outputTypes: OutputType[];
  /** "My voice" applies only while the account has voice samples. Otherwise `presetTone` does. */
  shouldUseOwnVoice: boolean;
  presetTone: Exclude<Tone, 'my_voice'>;
  trend: SourceTrend | null;
  /** The Library item to follow. */
  templateId: string | null;
}

export const BUILDER = defineTool<'build'>('postBuilder', completeBuiltPost);

export const BUILDER_OPTIONS: LocalValue<StoredOptions> = {
  key: 'postBuilder/options',
  defaultValue: {
    platform: null,
    outputTypes: ['hook', 'caption'],
    shouldUseOwnVoice: true,
    presetTone: 'warm',
    trend: null,
    templateId: null,
  },
};

/** The instruction for regenerating one card. It is kept until that succeeds. */
export function defineInstructionValue(type: OutputType): LocalValue<string> {
  return { key: `postBuilder/instruction/${type}`, defaultValue: '' };
}

export const TONE_NAMES: Record<Tone, string> = {
  my_voice: 'My voice',
  playful: 'Playful',
  expert: 'Expert',
  bold: 'Bold',
  warm: 'Warm',
  story: 'Story',
};
