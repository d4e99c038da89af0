import { createAnthropic } from '@ai-sdk/anthropic';
import type { wrapLanguageModel } from '@ai-sdk/core';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';

import type { ModelConfig } from '../../config.ts';

/** The options of `streamText` that depend on the provider. */
export interface ModelSettings {
  model: ReturnType<typeof wrapLanguageModel>;
  /** Reasoning delays the first text. A model that cannot disable it gets its lowest effort. */
  reasoning?: 'none';
  providerOptions?: { openai: { store: false; reasoningSummary: null } };
}

/** `apiKey` and `baseURL` are always passed, or a provider would read them from the environment. */
export function createModelSettings(config: ModelConfig): ModelSettings {
  const apiKey = config.AI_API_KEY;

  switch (config.AI_PROVIDER) {
    case 'anthropic': {
      const baseURL = config.AI_BASE_URL ?? 'https://api.anthropic.com/v1';
      return { model: createAnthropic({ apiKey, baseURL })(config.AI_MODEL), reasoning: 'none' };
    }
    case 'openai': {
      const baseURL = config.AI_BASE_URL ?? 'https://api.openai.com/v1';
      return {
        model: createOpenAI({ apiKey, baseURL })(config.AI_MODEL),
        reasoning: 'none',
        providerOptions: { openai: { store: false, reasoningSummary: null } },
      };
    }
    case 'openai-compatible': {
      // No `reasoning`: these servers differ in the values that they accept.
      const provider = createOpenAICompatible({
        name: 'compatible',
        apiKey,
        baseURL: config.AI_BASE_URL,
        supportsStructuredOutputs: true,
      });
      return { model: provider(config.AI_MODEL) };
    }
  }
}
