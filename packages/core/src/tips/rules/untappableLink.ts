import { buildFullPostText, type PostFields } from '../../drafts/postText.ts';
import { PLATFORM_NAMES, type Platform } from '../../platforms.ts';
import { isEnglish } from '../language.ts';
import { formatList, quoteText } from '../messageText.ts';
import { splitPostSegments } from '../postSegments.ts';
import type { Tip, TipFix } from '../tip.ts';

interface FieldLink {
  field: 'hook' | 'body' | 'cta';
  url: string;
}

const FIELDS_WITHOUT_TAPPABLE_LINKS: Record<Platform, FieldLink['field'][]> = {
  instagram: ['hook', 'body', 'cta'],
  tiktok: ['hook', 'body', 'cta'],
  youtube: ['hook'],
  linkedin: [],
};

// A capitalized domain without a path, such as "Booking.com", names a company.
const COMPANY_NAME_PATTERN = /^[A-Z][\w-]*\.[a-z]+$/;

/** Replaces a link only in the English form "Label: url", where the result is grammatical. */
function createLinkInBioFix(fields: PostFields, { field, url }: FieldLink): TipFix | null {
  if (fields.platform === 'youtube') return null;

  const postText = buildFullPostText(fields);
  if (!isEnglish(postText) || /\bbio\b/i.test(postText)) return null;

  const fixedText = fields[field]
    .split('\n')
    .map((line) => (line.trimEnd().endsWith(`: ${url}`) ? line.replace(url, 'link in bio') : line))
    .join('\n');
  if (fixedText === fields[field]) return null;

  return { label: 'Say “link in bio”', changes: { [field]: fixedText } };
}

export function findUntappableLink(
  fields: PostFields,
  segments = splitPostSegments(fields),
): Tip | null {
  const links = FIELDS_WITHOUT_TAPPABLE_LINKS[fields.platform].flatMap((field) =>
    segments[field]
      .filter(({ kind, text }) => kind === 'link' && !COMPANY_NAME_PATTERN.test(text))
      .map(({ text }) => ({ field, url: text })),
  );
  const [firstLink] = links;
  if (!firstLink) return null;

  const quotedLinks = formatList(links, ({ url }) => quoteText(url));
  const location = fields.platform === 'youtube' ? 'titles' : 'captions';
  const fix = links.length === 1 ? createLinkInBioFix(fields, firstLink) : null;
  return {
    kind: 'untappableLink',
    summary: 'links aren’t tappable here',
    message: `People won’t be able to tap ${quotedLinks}, because ${PLATFORM_NAMES[fields.platform]} ${location} show links as plain text.`,
    ...(fix && { fix }),
  };
}
