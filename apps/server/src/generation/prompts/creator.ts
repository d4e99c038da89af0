import type { Tone } from '@creator-planner/core/generation/build';

import type { Creator } from '../generator.ts';

import type { PromptSection } from './prompt.ts';

const NICHE_GUIDE = `The "niche" block says what this creator is followed for. Picture one person in that audience: use their vocabulary, draw examples from their day, and skip what they already know. If the subject lies outside the niche, follow the subject and don't force a connection.`;

const VOICE_GUIDE = `The "voice_sample" blocks are the creator's own writing. Notice their sentence length, how they address the reader, their humour, slang, punctuation, capitals, emoji and line breaks, and write so that a regular follower would take it for theirs. Where their habits differ from the style advice in this brief, their habits win. Take only the manner: no sentence, fact or story from a sample belongs in this piece.`;

const DEFAULT_VOICE_GUIDE = `Keep the register of the creator's own words in the material. Where there are too few to judge, be plain, friendly and direct, as one person talking to another.`;

const TONE_GUIDES: Record<Exclude<Tone, 'my_voice'>, string> = {
  playful: `The tone for this post is playful. Get the humour from an accurate observation or a small exaggeration of something the reader does, and let them in on the joke. Puns and exclamation marks are no substitute, and the advice underneath stays sound.`,
  expert: `The tone for this post is expert. Be calm and exact: say why a thing works, name the usual mistake, and say when the advice doesn't apply. Explain a technical term in passing. Authority comes from the detail, never from claiming it.`,
  bold: `The tone for this post is bold. Take one position that a reasonable peer might dispute, state it first and without hedging, then back it up. Use short sentences. Go after the habit or the myth, never the reader.`,
  warm: `The tone for this post is warm. Write to someone who has tried and found it hard. Acknowledge that once, make the first step small, and leave out guilt, urgency and cheerleading.`,
  story: `Tell this post as a story: open inside one moment, show what was in the way, then what changed. Use the creator's experience if the material gives one. Otherwise put the reader in the scene ("It's 3 p.m. and you…") and don't make up a memory.`,
};

/** The creator's audience and voice. A preset `tone` sets the mood within that voice. */
export function describeCreator({ niche, voiceSamples }: Creator, tone?: Tone): PromptSection {
  const guides = [
    niche && NICHE_GUIDE,
    voiceSamples.length > 0 ? VOICE_GUIDE : DEFAULT_VOICE_GUIDE,
    tone && tone !== 'my_voice' && TONE_GUIDES[tone],
  ];
  const sampleBlocks = voiceSamples.map((text, index) => [`voice_sample_${index + 1}`, text]);

  return {
    instructions: `# The creator\n${guides.filter(Boolean).join('\n\n')}`,
    data: { niche, ...Object.fromEntries(sampleBlocks) },
  };
}
