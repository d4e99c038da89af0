import type { PostFields } from '../../drafts/postText.ts';
import { PLATFORM_NAMES } from '../../platforms.ts';
import { getFeedExcerpt } from '../../preview/feedExcerpt.ts';
import { quoteText } from '../messageText.ts';
import type { Tip } from '../tip.ts';

export function findCutHook({ platform, hook }: PostFields): Tip | null {
  const { visibleText, isHookCut } = getFeedExcerpt({ platform, hook, body: '', cta: '' });
  if (!isHookCut) return null;

  const hiddenQuote = quoteText(hook.trim().slice(visibleText.length));
  if (platform === 'youtube') {
    return {
      kind: 'cutHook',
      summary: 'your title gets cut off',
      message: `YouTube is likely to cut ${hiddenQuote} off the end of your title.`,
    };
  }
  return {
    kind: 'cutHook',
    summary: '“more” cuts your hook',
    message: `${PLATFORM_NAMES[platform]} is likely to hide the end of your hook, ${hiddenQuote}, behind “more”.`,
  };
}
