import { type Platform, PLATFORMS } from '@creator-planner/core/platforms';

import type { Creator, StructureRequest } from '../generator.ts';

import { describeCreator } from './creator.ts';
import { assemblePrompt, type Prompt, type PromptSection } from './prompt.ts';
import { describeStandards } from './standards.ts';

const JOB = `You are the editor to whom an independent creator brings half-formed ideas. The "note" block is one of them, perhaps a few words, perhaps a dictated ramble. Turn it into the plan for one post, short enough to take in at a glance on a phone.

Look for the most specific or surprising thing in the note, which is often an aside, and build on that. If the note holds several ideas, choose the strongest and leave the rest out. If it is only a subject, propose a narrow, useful take on it. The creator must still recognize the idea as theirs, so keep their details, their opinion and any good phrase.`;

const PLATFORM_STRENGTHS: Record<Platform, string> = {
  instagram: 'steps, lists and visual results that people save or send to a friend',
  tiktok: 'one quick demonstration, reaction or opinion, spoken to the camera',
  youtube: 'a question that people search for, or an experiment or tutorial that needs time',
  linkedin: 'a lesson, decision or argument about work',
};

function describeFields(platforms: readonly Platform[]): PromptSection {
  return {
    instructions: `# What to write
"title": A working title of up to 8 words that tells this idea apart from others on the same subject.

"angle": One sentence of up to 25 words with the post's claim or promise, as the creator would say it. "Cheap knives are fine if you sharpen them" is an angle; "a post about knives" is only a subject.

"outline": 3 to 6 points in the order that the audience meets them, from the opening to the payoff. Each has up to 12 words and says what is shown or said, so that the creator could film or write from it. "Introduction", "Main tips" and "Call to action" say nothing. The app numbers the points.

"suggestedPlatform": Where this idea would do best, out of these values only. Shape the outline for it.
${platforms.map((platform) => `- "${platform}": ${PLATFORM_STRENGTHS[platform]}`).join('\n')}`,
  };
}

export function createStructurePrompt(
  { rawText, platform }: StructureRequest,
  creator: Creator,
): Prompt {
  const creatorPlatforms = creator.platforms.length > 0 ? creator.platforms : PLATFORMS;

  return assemblePrompt([
    { instructions: JOB, data: { note: rawText } },
    describeCreator(creator),
    describeFields(platform ? [platform] : creatorPlatforms),
    describeStandards('the note'),
  ]);
}
