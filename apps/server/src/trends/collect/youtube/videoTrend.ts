import { normalizeSearchText } from '@creator-planner/core/text/searchText';
import { type DateTime, Duration } from 'luxon';

import type { CollectedTrend } from '../collector.ts';
import { cleanText, convertCapitals, MAX_TITLE_LENGTH, shortenText } from '../text/cleanText.ts';
import { extractOpeningLine, isCompleteSentence } from '../text/openingLine.ts';
import { extractHashtags, selectTags } from '../text/tags.ts';

import type { Video } from './youtubeApi.ts';

const MAX_SHORT_SECONDS = 180;
const MAX_EXCERPT_LENGTH = 160;
const FIRST_SORT_KEY = 90;

/** Music and film releases, whose views say nothing about what a creator should post. */
const RELEASE_PATTERN = /\bofficial (?:music |lyric )?(?:video|audio|trailer|teaser)\b/i;

type Snippet = Video['snippet'];

function containsText(text: string, part: string): boolean {
  return part !== '' && normalizeSearchText(text).includes(normalizeSearchText(part));
}

/** The API has no flag for Shorts. A video of unknown length or shape counts as a long one. */
function isShort({ contentDetails, player }: Video): boolean {
  const { embedWidth, embedHeight } = player;
  if (!contentDetails.duration || !embedWidth || !embedHeight) return false;

  const seconds = Duration.fromISO(contentDetails.duration).as('seconds');
  return seconds <= MAX_SHORT_SECONDS && embedWidth <= embedHeight;
}

/** Keeps the first two parts of "Topic | Subtitle | Series", without a closing channel name. */
function buildTitle({ title, channelTitle }: Snippet): string {
  const parts = title
    .split('|')
    .map((part) => convertCapitals(cleanText(part)))
    .filter((part) => /\p{L}/u.test(part))
    .filter((part, index) => index === 0 || !containsText(part, channelTitle));
  return shortenText(parts.slice(0, 2).join(' – '), MAX_TITLE_LENGTH);
}

/** The start of the description, unless it is a fragment, is in capitals or repeats the title. */
function extractExcerpt({ title, description }: Snippet): string | null {
  const excerpt = extractOpeningLine(description, MAX_EXCERPT_LENGTH);
  if (!excerpt || !isCompleteSentence(excerpt)) return null;
  return convertCapitals(excerpt) !== excerpt || containsText(excerpt, title) ? null : excerpt;
}

function buildSummary(snippet: Snippet, phrase: string): string {
  const channelName = shortenText(cleanText(snippet.channelTitle), MAX_TITLE_LENGTH);
  const subject = channelName ? `This video by ${channelName}` : 'This video';
  const summary = `${subject} is among the most viewed new uploads for “${phrase}”.`;

  const excerpt = extractExcerpt(snippet);
  return excerpt ? `${summary} From its description: ${excerpt}` : summary;
}

function listTopicTags({ title, tags, channelTitle }: Snippet): string[] {
  return [...extractHashtags(title), ...tags].filter((tag) => !containsText(tag, channelTitle));
}

/** Returns null for a broadcast, a release, or a video whose title has no words. */
export function buildVideoTrend(
  video: Video,
  resultIndex: number,
  phrase: string,
  now: DateTime<true>,
): CollectedTrend | null {
  const { id, snippet, statistics } = video;
  const title = buildTitle(snippet);
  if (!title || snippet.liveBroadcastContent !== 'none' || RELEASE_PATTERN.test(snippet.title)) {
    return null;
  }

  return {
    externalId: id,
    format: isShort(video) ? 'short' : 'long_video',
    title,
    summary: buildSummary(snippet, phrase),
    // The API does not return what is said in a video.
    hookPattern: '',
    tags: selectTags(phrase, listTopicTags(snippet)),
    // YouTube forbids scores derived from its data, so this only preserves the result order.
    momentum: Math.max(0, FIRST_SORT_KEY - resultIndex),
    observedAt: now.toISO(),
    exampleUrl: `https://www.youtube.com/watch?v=${id}`,
    metrics: statistics,
    observations: [],
  };
}
