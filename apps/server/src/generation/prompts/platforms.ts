import {
  MAX_POST_LENGTHS,
  MAX_YOUTUBE_TITLE_LENGTH,
} from '@creator-planner/core/drafts/postLength';
import { type Platform, PLATFORM_NAMES } from '@creator-planner/core/platforms';

import type { PromptSection } from './prompt.ts';

const PLATFORM_GUIDES: Record<Platform, string> = {
  instagram: `- People see the picture first, then about 125 characters of text before "more". The hook must be complete inside them.
- A post spreads when it is saved or sent to a friend, so it should hold something to use later, or describe a situation in which a reader recognizes someone.
- Captions read best in paragraphs of one or two sentences, with the words that people would search for near the top.
- A Reel is often watched without sound, and works best at 20 to 45 seconds.
- Links in a caption can't be tapped. Instagram allows 5 hashtags, and ${MAX_POST_LENGTHS.instagram} characters for hook, caption and call to action together.`,

  tiktok: `- Viewers are strangers who decide within two seconds. Videos start in the middle of the action, with no greeting or introduction, and sound like one person talking to a friend.
- Watch time matters most: something new every few seconds, the best part late, and the end straight after it. 20 to 45 seconds suits most ideas.
- About 80 characters of text show before "more", and the hook must be complete inside them. The caption is brief, adds what the video leaves out, and contains the phrase that someone would type into search.
- A question that can be answered in two words gets comments.
- Links in a caption can't be tapped. Up to 5 specific hashtags help; #fyp and #viral don't. The limit is ${MAX_POST_LENGTHS.tiktok} characters for hook, caption and call to action together.`,

  youtube: `- Here the hook is the video's title and the caption is its description.
- Titles are cut after about 60 characters and may never exceed ${MAX_YOUTUBE_TITLE_LENGTH}. A good one puts the searchable subject early and makes one promise that the video keeps.
- The description's first two lines appear in search results, so they say in plain sentences what the viewer will get. Timestamps belong there only if the creator supplied them.
- A video confirms the title's promise in its first seconds, with no channel introduction, and each section ends on a reason to watch the next. A Short works best at 30 to 60 seconds.
- YouTube rejects angle brackets in titles and descriptions. Up to 3 hashtags are enough. The limit is ${MAX_POST_LENGTHS.youtube} bytes for description and call to action together.`,

  linkedin: `- People read between meetings, looking for something to use at work. About 140 characters show before "more", and the hook must be complete inside them.
- The text is the post: one claim, the reasoning or an example behind it, and what to do differently. Paragraphs have one to three sentences.
- It should sound like a capable colleague. Readers are tired of humblebrags, parables with a business moral, one-line-per-sentence drama and a closing "Agree?".
- Discussion spreads a post, so a good ending asks something that readers can answer from their own work.
- A carousel is a PDF that gets saved for reference. A video is watched without sound, and works best at 30 to 60 seconds.
- Up to 3 hashtags are enough. The limit is ${MAX_POST_LENGTHS.linkedin} characters for hook, caption and call to action together.`,
};

export function describePlatform(platform: Platform): PromptSection {
  return {
    instructions: `# What works on ${PLATFORM_NAMES[platform]}\n${PLATFORM_GUIDES[platform]}`,
  };
}
