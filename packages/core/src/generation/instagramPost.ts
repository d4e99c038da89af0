import type { PartialOutput } from '../api/generation.ts';
import { MAX_HASHTAG_COUNTS } from '../drafts/hashtagLimits.ts';
import {
  type DraftContent,
  MAX_SCRIPT_SECTION_COUNT,
  type ScriptSection,
} from '../records/draft.ts';
import { HASHTAG_PATTERN } from '../text/hashtagPattern.ts';

import { convertBuildOutput } from './convertBuildOutput.ts';
import {
  type IgLabOutput,
  type InstagramFormat,
  MAX_LAB_HASHTAG_COUNT,
  type Shot,
} from './igLab.ts';
import {
  clampSeconds,
  completePostParts,
  listWrittenTexts,
  type PostParts,
} from './partialPost.ts';

/** An `ig_lab` output as the creator has picked and edited it. */
export interface InstagramPost extends IgLabOutput, PostParts {
  selectedHashtags: string[];
}

export function completeInstagramPost(
  partial: PartialOutput<IgLabOutput>,
  selection: Partial<InstagramPost> = {},
): InstagramPost {
  const hashtags = [...new Set(listWrittenTexts(partial.hashtags))]
    .filter((hashtag) => HASHTAG_PATTERN.test(hashtag))
    .slice(0, MAX_LAB_HASHTAG_COUNT);

  return {
    ...completePostParts(partial, selection.hookIndex),
    hashtags,
    selectedHashtags:
      selection.selectedHashtags?.filter((hashtag) => hashtags.includes(hashtag)) ??
      hashtags.slice(0, MAX_HASHTAG_COUNTS.instagram),
    shots: (partial.shots ?? [])
      .map((shot) => ({
        visual: shot?.visual ?? '',
        text: shot?.text ?? '',
        seconds: clampSeconds(shot?.seconds),
      }))
      .filter(({ visual, text }) => visual || text)
      .slice(0, MAX_SCRIPT_SECTION_COUNT),
  };
}

export function buildShotListText(shots: readonly Shot[]): string {
  return shots
    .map(({ visual, text, seconds }, index) => {
      const durationText = seconds > 0 ? ` (${seconds} s)` : '';
      return `${index + 1}. ${visual}${durationText}\n${text}`.trim();
    })
    .join('\n\n');
}

/** The visual becomes a stage direction, which is not timed as speech and cannot be nested. */
function convertShot({ visual, text, seconds }: Shot, index: number): ScriptSection {
  const direction = visual.trim() === '' ? '' : `(${visual.replace(/[()（）]/g, '').trim()})`;
  return { label: `Shot ${index + 1}`, text: `${direction}\n${text}`.trim(), seconds };
}

/** Assembles a draft with the selected hook and hashtags. Only a Reel's shots are a script. */
export function convertInstagramPost(post: InstagramPost, format: InstagramFormat): DraftContent {
  const caption = `${post.caption.trim()}\n\n${post.selectedHashtags.join(' ')}`.trim();
  const script = format === 'reel' ? post.shots.map(convertShot) : [];
  return convertBuildOutput({ ...post, caption, script }, 'instagram', post.hookIndex);
}
