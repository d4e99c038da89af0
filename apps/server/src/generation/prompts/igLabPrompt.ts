import {
  type IgLabInputs,
  type InstagramFormat,
  MAX_LAB_HASHTAG_COUNT,
} from '@creator-planner/core/generation/igLab';

import type { Creator } from '../generator.ts';

import { describeCreator } from './creator.ts';
import { describePlatform } from './platforms.ts';
import { CTA_GUIDE, HOOK_GUIDE, SLIDES_GUIDE, SPOKEN_TIMING_GUIDE } from './postParts.ts';
import { assemblePrompt, type Prompt } from './prompt.ts';
import { describeStandards } from './standards.ts';

const JOB = `You are planning one Instagram post with an independent creator, on the subject in the "topic" block: the words, and what to point the camera at. They work alone, with a phone, in the places where they already live and work. If the topic is broad, take one narrow, useful part of it, and make every field serve that one point.`;

const FORMAT_GUIDES: Record<InstagramFormat, string> = {
  reel: `The post is a Reel. It will mostly reach people who don't follow the creator, so it needs movement in the first frame and must make sense with no context. The video shows the thing; the caption, of 40 to 90 words, holds the details that a viewer would want to come back to.`,
  carousel: `The post is a carousel. It succeeds when people swipe to the end and save it, so the slides hold the substance. The caption, of 40 to 90 words, adds the reason, a caveat or one more tip, and doesn't repeat the slides.`,
  single_image: `The post is a single image. The picture has to be understood in a second, and the caption does the rest: 80 to 160 words that stand on their own as a small lesson or argument.`,
};

const COMMON_FIELDS = `# What to write
"hooks": Five alternative opening lines. ${HOOK_GUIDE}

"caption": The body of the post, with a blank line between paragraphs. The app adds the chosen hook, the call to action and the hashtags, so include none of them.

"cta": ${CTA_GUIDE}

"hashtags": 15 to ${MAX_LAB_HASHTAG_COUNT} hashtags to choose from, best first, each with its # and no spaces. The first five are preselected, so they must work as a set: two for this exact subject, two for the community that cares about it, and one broader category. Use tags that people really use in the post's language. Leave out reach bait such as #viral, #explorepage and #instagood, and stop early if the rest would be padding.`;

const FORMAT_FIELDS: Record<InstagramFormat, string> = {
  reel: `"shots": The shot list, 5 to 8 shots in order. "visual" gives the framing and the action in up to 15 words ("Overhead: hands fold the dough twice"), and the framing changes from shot to shot. "text" is the words spoken or displayed during the shot, or an empty string. The first shot lasts at most 3 seconds and shows the problem or the result, and the last one cuts naturally back to it. ${SPOKEN_TIMING_GUIDE}`,
  carousel: `"slides": ${SLIDES_GUIDE}

"shots": One photo to take for each slide, in the same order and in one consistent setting. "visual" gives the subject and the framing in up to 15 words, for a 4:5 portrait with room for type. "text" is an empty string, since the slide has the words.`,
  single_image: `"shots": Exactly one photo. "visual" gives the subject, the action, the framing and the light in up to 30 words, for a 4:5 portrait. "text" is up to 8 words to set on the image, or an empty string if it is stronger without.`,
};

export function createIgLabPrompt({ topic, format }: IgLabInputs, creator: Creator): Prompt {
  return assemblePrompt([
    { instructions: `${JOB}\n\n${FORMAT_GUIDES[format]}`, data: { topic } },
    describeCreator(creator),
    describePlatform('instagram'),
    { instructions: `${COMMON_FIELDS}\n\n${FORMAT_FIELDS[format]}` },
    describeStandards('the topic'),
  ]);
}
