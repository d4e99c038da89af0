import { wrapLanguageModel } from '@ai-sdk/core';
import { buildOutputSchema } from '@creator-planner/core/generation/build';

import type { ModelConfig } from '../../config.ts';
import { completeBuildOutput } from '../buildFields.ts';
import type { Generator } from '../generator.ts';
import { createAuditPrompt } from '../prompts/auditPrompt.ts';
import { createBuildPrompt } from '../prompts/buildPrompt.ts';
import { createIgLabPrompt } from '../prompts/igLabPrompt.ts';
import { createStructurePrompt } from '../prompts/structurePrompt.ts';
import { createYtLabPrompt } from '../prompts/ytLabPrompt.ts';

import { deltaBatchingMiddleware } from './deltaBatching.ts';
import { createModelSettings } from './modelSettings.ts';
import { streamOutput } from './streamOutput.ts';
import {
  AUDIT_FORMAT,
  getBuildFormat,
  IG_LAB_FORMATS,
  STRUCTURE_FORMAT,
  YT_LAB_FORMAT,
} from './taskFormats.ts';

export function createModelGenerator(config: ModelConfig): Generator {
  const { model, ...providerSettings } = createModelSettings(config);
  const settings = {
    ...providerSettings,
    model: wrapLanguageModel({ model, middleware: deltaBatchingMiddleware }),
  };

  return {
    isSample: false,

    async build(request, options) {
      const prompt = createBuildPrompt(request, options.creator);
      const fields = await streamOutput(settings, prompt, getBuildFormat(request), options);
      return buildOutputSchema.parse(completeBuildOutput(request, fields));
    },

    structure(request, options) {
      const prompt = createStructurePrompt(request, options.creator);
      return streamOutput(settings, prompt, STRUCTURE_FORMAT, options);
    },

    audit(draft, options) {
      const prompt = createAuditPrompt(draft, options.creator);
      return streamOutput(settings, prompt, AUDIT_FORMAT, options);
    },

    igLab(inputs, options) {
      const prompt = createIgLabPrompt(inputs, options.creator);
      return streamOutput(settings, prompt, IG_LAB_FORMATS[inputs.format], options);
    },

    ytLab(inputs, options) {
      const prompt = createYtLabPrompt(inputs, options.creator);
      return streamOutput(settings, prompt, YT_LAB_FORMAT, options);
    },
  };
}
