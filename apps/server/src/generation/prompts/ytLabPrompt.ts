import {
  EMOTIONS,
  MAX_LAB_TITLE_LENGTH,
  MAX_OVERLAY_WORD_COUNT,
  THUMBNAIL_COUNT,
  TITLE_COUNT,
  type YtLabInputs,
} from '@creator-planner/core/generation/ytLab';

import type { Creator } from '../generator.ts';

import { describeCreator } from './creator.ts';
import { assemblePrompt, type Prompt } from './prompt.ts';
import { describeStandards } from './standards.ts';

const JOB = `You are developing titles and thumbnails for an independent creator's YouTube video, on the subject in the "topic" block.

A viewer who has never heard of this creator sees the thumbnail first, small and among a dozen others, and then reads the title to decide. Together they should raise one question that only watching answers. A click that ends in disappointment hurts the video, and you don't know how this one turns out, so create curiosity about the result without stating a result that the topic doesn't give.`;

const FIELDS = `# What to write
"titles": 8 to ${TITLE_COUNT.max} titles, strongest first. Aim for 40 to 60 characters, counting spaces: phones cut off the rest, and the app discards any title over ${MAX_LAB_TITLE_LENGTH}. Put the subject in the first few words, and use the words that a viewer would use. The creator wants real alternatives, so use each of these approaches at most twice:
- the phrase that someone would type into search, with a reason to choose this video
- a concrete outcome under a constraint of time, money or equipment
- a question that the viewer has wondered about
- a mistake or a warning
- a common belief, challenged
- a comparison
- a first-person experiment, only if the topic says that the creator does it
No emoji, hashtags, angle brackets or placeholders, and at most one word in ALL CAPITALS.

"thumbnails": ${THUMBNAIL_COUNT.max} concepts, strongest first, that the creator could photograph with a phone. Vary the kind: a face reacting, an object in close-up, two things side by side, the moment before something happens. Each has:
- "subject": the one focal subject and what it is doing, in up to 10 words, addressed to the creator ("You, holding the burnt loaf"). It must be recognizable at the size of a postage stamp.
- "overlayText": 1 to ${MAX_OVERLAY_WORD_COUNT} short words to set in large type. The app discards a concept with more. They add a reaction, a stake or a doubt, and never repeat a title.
- "emotion": what the image conveys, one of ${EMOTIONS.map((emotion) => `"${emotion}"`).join(', ')}. Use at least three different ones across the concepts.`;

export function createYtLabPrompt({ topic }: YtLabInputs, creator: Creator): Prompt {
  return assemblePrompt([
    { instructions: JOB, data: { topic } },
    describeCreator(creator),
    { instructions: FIELDS },
    describeStandards('the topic'),
  ]);
}
