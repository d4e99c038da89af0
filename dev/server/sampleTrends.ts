import { readFile } from 'node:fs/promises';

import { trendFormatSchema } from '@creator-planner/core/api/trends';
import { platformSchema } from '@creator-planner/core/platforms';
import type { Database } from '@creator-planner/server/database/connection';
import { storeTrends, type TrendInput } from '@creator-planner/server/trends/storeTrends';
import type { DateTime } from 'luxon';
import * as z from 'zod';

const SAMPLE_LIFETIME = { days: 12 };

const sampleSchema = z.object({
  platform: platformSchema,
  format: trendFormatSchema,
  title: z.string(),
  summary: z.string().default(''),
  hookPattern: z.string().default(''),
  tags: z.array(z.string()),
  momentum: z.int(),
  /** The momentum on the days before the latest observation, oldest first. */
  history: z.array(z.int()).default([]),
  ageHours: z.int(),
});
type Sample = z.infer<typeof sampleSchema>;

function buildSampleTrend({ history, ageHours, ...fields }: Sample, now: DateTime): TrendInput {
  const observedAt = now.toUTC().minus({ hours: ageHours });
  const titleWords = fields.title.toLowerCase().match(/\w+/g) ?? [];

  return {
    ...fields,
    // The prefix keeps a refresh from overwriting an imported trend that has the same title.
    id: ['sample', ...titleWords].join('-'),
    observedAt: observedAt.toJSDate().toISOString(),
    expiresAt: observedAt.plus(SAMPLE_LIFETIME).toJSDate().toISOString(),
    source: 'sample',
    exampleUrl: null,
    metrics: {},
    observations: history.map((momentum, index) => ({
      date: observedAt.minus({ days: history.length - index }).toFormat('yyyy-MM-dd'),
      momentum,
      viewCount: null,
    })),
  };
}

/** Replaces the sample trends with ones dated relative to `now`. Their ids stay the same. */
export async function refreshSampleTrends(database: Database, now: DateTime): Promise<void> {
  const json = await readFile(new URL('sampleTrends.json', import.meta.url), 'utf8');
  const samples = z.array(sampleSchema).parse(JSON.parse(json));
  const trends = samples.map((sample) => buildSampleTrend(sample, now));

  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('trends').where('source', '=', 'sample').execute();
    await storeTrends(transaction, trends);
  });
}
