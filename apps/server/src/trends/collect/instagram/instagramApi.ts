import * as z from 'zod';

import { CollectorError } from '../CollectorError.ts';
import {
  countSchema,
  type Endpoint,
  externalIdSchema,
  fetchJson,
  type JsonResponse,
  parseBody,
  parseItems,
} from '../fetchJson.ts';

const MAX_PAGE_COUNT = 3;
const PAGE_SIZE = { default: 50, reduced: 15 };

const PAGE_TOO_LARGE_CODE = 1;
const HASHTAG_LIMIT_CODE = 18;
const UNKNOWN_HASHTAG_CODE = 24;
const RATE_LIMIT_CODES = [4, 17, 32, 613];
const CREDENTIAL_CODES = [10, 190, 200];

export interface InstagramSettings extends Endpoint {
  accessToken: string;
  userId: string;
}

const errorSchema = z.object({ error: z.object({ code: z.int() }) });

const hashtagSearchSchema = z.object({ data: z.array(z.object({ id: externalIdSchema })) });

const pageSchema = z.object({
  data: z.array(z.unknown()),
  paging: z
    .object({
      cursors: z.object({ after: z.string().optional() }).optional(),
      next: z.string().optional(),
    })
    .default({}),
});
type Page = z.infer<typeof pageSchema>;

const postSchema = z.object({
  id: externalIdSchema,
  caption: z.string(),
  media_type: z.enum(['IMAGE', 'VIDEO', 'CAROUSEL_ALBUM']),
  like_count: countSchema,
  comments_count: countSchema,
  permalink: z
    .url({ protocol: /^https$/, normalize: true })
    .nullable()
    .catch(null),
  timestamp: z.string().default(''),
});
export type Post = z.infer<typeof postSchema>;

function getErrorCode({ body }: JsonResponse): number | undefined {
  return errorSchema.safeParse(body).data?.error.code;
}

function assertSuccess(response: JsonResponse): void {
  if (response.status === 200) return;

  const { code } = parseBody(errorSchema, response).error;
  const detail = `HTTP ${response.status}, code ${code}`;
  if (code === HASHTAG_LIMIT_CODE) {
    throw new CollectorError('quota', `Hashtag quota is exhausted (${detail})`);
  }
  if (RATE_LIMIT_CODES.includes(code)) {
    throw new CollectorError('rateLimit', `Rate limit reached (${detail})`);
  }
  if (CREDENTIAL_CODES.includes(code)) {
    throw new CollectorError('credentials', `INSTAGRAM_ACCESS_TOKEN was refused (${detail})`);
  }
  throw new CollectorError('request', `The request failed (${detail})`);
}

function sendRequest(
  settings: InstagramSettings,
  path: string,
  query: Record<string, string>,
): Promise<JsonResponse> {
  return fetchJson(settings, {
    path,
    query: { user_id: settings.userId, ...query },
    headers: { authorization: `Bearer ${settings.accessToken}` },
  });
}

/** Returns null if Instagram does not know the hashtag. */
async function fetchHashtagId(
  settings: InstagramSettings,
  hashtag: string,
): Promise<string | null> {
  const response = await sendRequest(settings, '/ig_hashtag_search', { q: hashtag });
  if (getErrorCode(response) === UNKNOWN_HASHTAG_CODE) return null;

  assertSuccess(response);
  return parseBody(hashtagSearchSchema, response).data[0]?.id ?? null;
}

async function fetchPage(
  settings: InstagramSettings,
  hashtagId: string,
  after: string | undefined,
  pageSize = PAGE_SIZE.default,
): Promise<Page> {
  const response = await sendRequest(settings, `/${hashtagId}/top_media`, {
    fields: Object.keys(postSchema.shape).join(','),
    limit: String(pageSize),
    ...(after && { after }),
  });
  if (getErrorCode(response) === PAGE_TOO_LARGE_CODE && pageSize > PAGE_SIZE.reduced) {
    return fetchPage(settings, hashtagId, after, PAGE_SIZE.reduced);
  }

  assertSuccess(response);
  return parseBody(pageSchema, response);
}

export async function fetchTopPosts(
  settings: InstagramSettings,
  hashtag: string,
): Promise<{ posts: Post[]; receivedCount: number }> {
  const hashtagId = await fetchHashtagId(settings, hashtag);
  if (hashtagId === null) return { posts: [], receivedCount: 0 };

  const items: unknown[] = [];
  let after: string | undefined;
  // The cursor can repeat indefinitely, so the page count is bounded.
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const { data, paging } = await fetchPage(settings, hashtagId, after);
    items.push(...data);
    after = paging.cursors?.after;
    if (!paging.next || !after) break;
  }
  return { posts: parseItems(postSchema, items), receivedCount: items.length };
}
