import { type Platform, PLATFORM_NAMES } from '@creator-planner/core/platforms';

import { type BuildField, listWrittenFields } from '../buildFields.ts';
import type { BuildRequest, Creator } from '../generator.ts';

import {
  describeRevision,
  describeSourceDraft,
  describeSourceIdea,
  describeTemplate,
  describeTrend,
} from './buildSources.ts';
import { describeCreator } from './creator.ts';
import { describePlatform } from './platforms.ts';
import { CTA_GUIDE, HOOK_GUIDE, SLIDES_GUIDE, SPOKEN_TIMING_GUIDE } from './postParts.ts';
import { assemblePrompt, type Prompt, type PromptSection } from './prompt.ts';
import { describeStandards } from './standards.ts';

const CAPTION_WORD_RANGES: Record<Platform, string> = {
  instagram: '60 to 140',
  tiktok: '20 to 60',
  youtube: '70 to 140',
  linkedin: '120 to 220',
};

function describeJob(request: BuildRequest): PromptSection {
  const { platform, topic, sourceIdea, sourceDraft, revision } = request;
  const focusGuide =
    (sourceIdea ?? sourceDraft ?? revision)
      ? `The creator has already chosen the post's point, which is in the material described below.`
      : `Settle first on the one thing that a reader will know or be able to do afterwards. Keep any number, audience or opinion that the topic states. If it is broad, take one narrow, useful part of it and go past the advice that everyone has heard.`;

  return {
    instructions: `You are ghostwriting one ${PLATFORM_NAMES[platform]} post for an independent creator, on the subject in the "topic" block. They should be able to publish it as it stands.

${focusGuide} Every field serves that one point.`,
    data: { topic },
  };
}

function getCaptionGuide({ platform, outputTypes }: BuildRequest): string {
  const contentGuide = outputTypes.includes('caption')
    ? `The body of the post, in ${CAPTION_WORD_RANGES[platform]} words, with a blank line between paragraphs. It keeps the hook's promise with steps, reasons or an example. If the post has a script or slides, it adds what they leave out and doesn't transcribe them.`
    : `A short body for the post: two or three sentences that state its point and give one useful detail.`;

  return `${contentGuide} The app puts the chosen hook before it and the call to action after it, so include neither. Any hashtags go on a last line of their own.`;
}

function getScriptGuide({ platform, trend }: BuildRequest): string {
  const isLongVideo = platform === 'youtube' && trend?.format === 'long_video';
  const lengthGuide = isLongVideo
    ? `A video of about three minutes and at most 450 words, in 6 to 8 sections.`
    : `A short video of the length that suits this platform, in 4 to 7 sections. If the topic asks for a longer video, go up to 450 words.`;

  return `${lengthGuide} Each section has a "label" of one to three words, a "text" and "seconds". The text goes on a teleprompter, so it holds only the words to say: short sentences, contractions, and no camera directions. The first section is a spoken opening of at most 12 words that makes the same promise as the hooks in other words. Each later section makes one point, the strongest comes last, and the close is one line that asks for the same thing as the call to action. ${SPOKEN_TIMING_GUIDE}`;
}

function describeFields(request: BuildRequest): PromptSection {
  const hookName = request.platform === 'youtube' ? 'video titles' : 'opening lines';
  const guides: Record<BuildField, string> = {
    hooks: `Three alternative ${hookName}. ${HOOK_GUIDE}`,
    script: getScriptGuide(request),
    slides: SLIDES_GUIDE,
    caption: getCaptionGuide(request),
    cta: CTA_GUIDE,
  };

  const fieldGuides = listWrittenFields(request).map((field) => `"${field}": ${guides[field]}`);
  return { instructions: `# What to write\n${fieldGuides.join('\n\n')}` };
}

export function createBuildPrompt(request: BuildRequest, creator: Creator): Prompt {
  const { platform, tone, trend, template, sourceIdea, sourceDraft, revision } = request;

  return assemblePrompt([
    describeJob(request),
    describeCreator(creator, tone),
    describePlatform(platform),
    trend && describeTrend(trend),
    template && describeTemplate(template),
    sourceIdea && describeSourceIdea(sourceIdea),
    sourceDraft && describeSourceDraft(sourceDraft),
    revision && describeRevision(revision),
    describeFields(request),
    describeStandards(sourceDraft ? 'the post to adapt' : 'the topic'),
  ]);
}
