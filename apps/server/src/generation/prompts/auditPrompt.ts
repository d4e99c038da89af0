import { buildPostText } from '@creator-planner/core/drafts/postText';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { findTips } from '@creator-planner/core/tips/findTips';

import type { Creator } from '../generator.ts';

import { describeCreator } from './creator.ts';
import { describePlatform } from './platforms.ts';
import { assemblePrompt, type DataBlocks, type Prompt, type PromptSection } from './prompt.ts';
import { describeStandards } from './standards.ts';

const RUBRIC = `# The rubric
Score each area on its own, as a whole number from 0 to 20. The app adds them up and calls a total under 50 "Needs work", 50 to 74 "Solid", and 75 or more "Ready". A competent but forgettable draft belongs in the middle band. Give a high score whenever its description is met, and a low one likewise: the creator audits again after editing, and a real fix must move the score.

"hook": the opening line, with the cover slide or the first spoken words if there are any.
- 0–9: a greeting, a label for the subject, or a tease that would fit any post; or a promise that the post doesn't keep.
- 10–14: the subject and audience are clear, but the wording is familiar, slow or has nothing at stake.
- 15–20: specific and understood at a glance, complete before the feed cuts it, and it raises a question that the post answers.

"clarity": how easily it is read or heard, once, on a phone.
- 0–9: no single point, a wall of text, unexplained jargon, missing steps or unfilled placeholders.
- 10–14: the point comes through, despite filler, abstractions or a sentence that needs rereading.
- 15–20: one point in a natural order, in concrete words, with nothing to cut. A reader could repeat it to a friend.

"retention": the reasons to stay until the end.
- 0–9: a long preamble, repetition, or no payoff.
- 10–14: useful but flat. The points could come in any order, and leaving halfway loses little.
- 15–20: value arrives early, each line, slide or section adds something and leads to the next, and the ending pays off the hook.

"cta": the call to action, wherever in the draft it appears.
- 0–9: none (0–4), or a generic or multiple request such as "like, share and follow".
- 10–14: one clear request, but with no reason to act or little connection to this post.
- 15–20: one easy, specific action that follows from the post and benefits the reader.

"platformFit": how well it follows what works on this platform, as described above.
- 0–9: it breaks a limit, depends on something that doesn't work there, or reads as written for another platform.
- 10–14: acceptable there, but its length, layout, register or hashtags are off.
- 15–20: native in length, layout and register, and built for the way that posts spread there.`;

const FIELDS = `# What to write
"improvements": The changes that would raise the score most, largest gain first. Give 3 to 5 for most drafts, and only 1 or 2 for an excellent one. Every area that you score under 10 needs one. The creator applies each with a single tap, in any order, and may skip some. So each must leave a correct, finished post by itself, and no two may touch the same words. Each has:
- "area": "hook", "clarity", "retention", "cta" or "platformFit".
- "text": the advice, as one imperative of up to 12 words that is specific to this draft ("Lead with the burnt loaf, not the greeting").
- "originalText": the passage to replace. The app searches for it, so copy it character for character, typos included, from inside one "draft" block. Take whole sentences, no more than you are changing, but enough to occur only once. An improvement whose passage can't be found is discarded. Use null only to add something: with the area "hook" or "cta" your edit then becomes that whole field, and with any other area it becomes a new last paragraph of the caption.
- "suggestedEdit": the exact words that go into the post, in the creator's voice. It is never advice, a list of options or empty. To cut a sentence, quote it together with its neighbour and give back only the neighbour.

Then the five scores, for the draft as it stands before your improvements: "hook", "clarity", "retention", "cta" and "platformFit".`;

/** One block per text field, so that a quoted passage lies inside one field. */
function listDraftBlocks({ hook, body, cta, slides, script }: DraftContent): DataBlocks {
  const blocks: DataBlocks = { draft_hook: hook, draft_caption: body, draft_cta: cta };
  for (const [index, { heading, text }] of slides.entries()) {
    blocks[`draft_slide_${index + 1}_heading`] = heading;
    blocks[`draft_slide_${index + 1}_text`] = text;
  }
  for (const [index, { label, text, seconds }] of script.entries()) {
    const duration = seconds > 0 ? `_in_${seconds}_seconds` : '';
    blocks[`draft_script_${index + 1}_label`] = label;
    blocks[`draft_script_${index + 1}_spoken${duration}`] = text;
  }
  return blocks;
}

function describeJob(draft: DraftContent): PromptSection {
  return {
    instructions: `You are the editor who reads an independent creator's ${PLATFORM_NAMES[draft.platform]} post before it goes out. Tell them honestly how it will fare with a stranger in the feed, and give them the few edits that matter most. Flattery costs them reach, and rewriting what already works costs them their voice. Judge the craft, not their opinions.

The post is in the "draft" blocks. Its hook, caption and call to action are published in that order, with the caption's closing hashtags moved to the end, and ${buildPostText(draft).text.length} of their characters count against the platform's limit. Slides and a video script, if present, are part of the post and count in every area; a script's labels are private notes, and its block names give the planned timing. A part with no block is empty. A post doesn't need slides or a script, and you can't see its pictures or footage, so deduct nothing for those.`,
    data: listDraftBlocks(draft),
  };
}

function describeFindings(draft: DraftContent): PromptSection | undefined {
  const messages = findTips(draft).map((tip) => tip.message);
  if (messages.length === 0) return undefined;

  return {
    instructions: `# The app's findings
The "findings" block has the results of the app's mechanical checks, as the creator already sees them. Trust its counts over your own, and weigh each finding in the area that it affects. Spend an improvement on one only if fixing it takes rewriting: what the creator needs from you is the judgement that a check can't supply.`,
    data: { findings: messages.join('\n') },
  };
}

export function createAuditPrompt(draft: DraftContent, creator: Creator): Prompt {
  return assemblePrompt([
    describeJob(draft),
    // The draft shows the voice, and the model could mistake a sample for a passage of it.
    describeCreator({ ...creator, voiceSamples: [] }),
    describePlatform(draft.platform),
    describeFindings(draft),
    { instructions: RUBRIC },
    { instructions: FIELDS },
    describeStandards('the draft'),
  ]);
}
