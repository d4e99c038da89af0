import { createTextSchema } from '@creator-planner/core/text/storableText';
import * as z from 'zod';

import { TREND_LIMITS } from '../../storeTrends.ts';
import { CollectorError } from '../CollectorError.ts';
import {
  countSchema,
  type Endpoint,
  externalIdSchema,
  fetchJson,
  parseBody,
  parseItems,
} from '../fetchJson.ts';

const RATE_LIMIT_CODE = 40_100;
const CREDENTIAL_CODES = [40_001, 40_102, 40_104, 40_105];

export interface TiktokSettings extends Endpoint {
  accessToken: string;
  advertiserId: string;
  countryCode: string;
}

const statusSchema = z.object({ code: z.int() });

const listSchema = z.object({ data: z.object({ list: z.array(z.unknown()).nullish() }).nullish() });

const historyDaySchema = z.object({
  date: z.iso.date(),
  rank_position_daily: countSchema,
  views_daily: countSchema,
});

const hashtagSchema = z.object({
  hashtag_id: externalIdSchema,
  hashtag_name: createTextSchema({ min: 1, max: TREND_LIMITS.tag }),
  rank_position: countSchema.pipe(z.int().min(1)),
  rank_change: z.string().catch(''),
  views: countSchema,
  posts: countSchema,
  trending_history: z
    .array(z.unknown())
    .catch([])
    .transform((days) => parseItems(historyDaySchema, days)),
});
export type Hashtag = z.infer<typeof hashtagSchema>;

export interface HashtagList {
  hashtags: Hashtag[];
  receivedCount: number;
}

function createApiError(status: number, code: number): CollectorError {
  const detail = `HTTP ${status}, code ${code}`;
  if (status === 429 || code === RATE_LIMIT_CODE) {
    return new CollectorError('rateLimit', `Rate limit reached (${detail})`);
  }
  if (status === 401 || CREDENTIAL_CODES.includes(code)) {
    return new CollectorError('credentials', `TIKTOK_ACCESS_TOKEN was refused (${detail})`);
  }
  return new CollectorError('request', `The request failed (${detail})`);
}

/** The top 200 hashtags of the last 7 days. The endpoint has no paging. */
export async function fetchTrendingHashtags(
  settings: TiktokSettings,
  categoryName: string,
): Promise<HashtagList> {
  const response = await fetchJson(settings, {
    path: '/discovery/trending_list/',
    query: {
      advertiser_id: settings.advertiserId,
      discovery_type: 'HASHTAG',
      country_code: settings.countryCode,
      category_name: categoryName,
      date_range: '7DAY',
    },
    headers: { 'access-token': settings.accessToken },
  });

  // Most errors arrive as HTTP 200 with a non-zero code.
  const { code } = parseBody(statusSchema, response);
  if (response.status !== 200 || code !== 0) throw createApiError(response.status, code);

  const items = parseBody(listSchema, response).data?.list ?? [];
  return { hashtags: parseItems(hashtagSchema, items), receivedCount: items.length };
}
