import { TREND_FORMATS } from '@creator-planner/core/api/trends';
import { PLATFORMS } from '@creator-planner/core/platforms';
import { createTextSchema } from '@creator-planner/core/text/storableText';
import * as z from 'zod';

import { TREND_LIMITS } from '../storeTrends.ts';

import { normalizeName } from './fileRows.ts';
import { parseTimestamp } from './parseTimestamp.ts';

const MOMENTUM_MESSAGE = 'must be an integer from 0 to 100';

function normalizeWhitespace(text: string): string {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}

function createCellSchema(maxLength: number, minLength = 0): z.ZodType<string> {
  return z
    .union([z.string(), z.number()], 'must be text')
    .transform((value) => normalizeWhitespace(String(value)).normalize())
    .pipe(createTextSchema({ min: minLength, max: maxLength }));
}

/** Accepts any spelling of a value that differs only in case and separators. */
function createChoiceSchema<Value extends string>(values: readonly Value[]): z.ZodType<Value> {
  const valuesByName = new Map(values.map((value) => [normalizeName(value), value]));
  return z.preprocess(
    (input) => valuesByName.get(normalizeName(String(input))),
    z.literal(values, `must be one of ${values.join(', ')}`),
  );
}

/** Reads "82", and the "82.00", "82,0", "82%" and "8.2E+01" of formatted cells. */
function parseMomentum(value: unknown): unknown {
  if (typeof value !== 'string') return value;

  const text = value.normalize('NFKC').trim().replace(',', '.');
  return Number(/^\+?(\d+(?:\.\d\d?)?(?:E\+?\d+)?) ?%?$/i.exec(text)?.[1]);
}

/** Splits "a, b", "#a #b", and the `["a","b"]` and `{a,b}` of database exports. */
function splitTags(value: string | string[]): string[] {
  const items = Array.isArray(value)
    ? value
    : value.replace(/^\s*[[{](.*)[\]}]\s*$/s, '$1').split(/[,;|\n，、]/);

  const tags = items
    .map((item) => item.trim().replace(/^(["'])(.*)\1$/, '$2'))
    .flatMap((item) => item.split(/#(?=\S)/))
    .map(normalizeWhitespace);
  return [...new Set(tags.filter(Boolean))];
}

const tagsSchema = z
  .union([z.string(), z.array(z.string())], 'must be text or a list of texts')
  .transform((value): unknown[] => splitTags(value))
  .pipe(
    z
      .array(createCellSchema(TREND_LIMITS.tag))
      .max(TREND_LIMITS.tagCount, `must have at most ${TREND_LIMITS.tagCount} tags`),
  );

const timestampCellSchema = z.coerce
  .string()
  .trim()
  .transform((text, context) => {
    const result = parseTimestamp(text);
    if ('timestamp' in result) return result.timestamp;

    context.issues.push({ code: 'custom', message: result.error, input: text });
    return z.NEVER;
  });

const exampleUrlSchema = z
  .url({ protocol: /^https$/, normalize: true, error: 'must be an https:// URL' })
  .pipe(createTextSchema({ max: TREND_LIMITS.exampleUrl }));

export const rowSchema = z
  .object({
    id: createCellSchema(TREND_LIMITS.id, 1).optional(),
    platform: createChoiceSchema(PLATFORMS),
    format: createChoiceSchema(TREND_FORMATS),
    title: createCellSchema(TREND_LIMITS.title, 1),
    summary: createCellSchema(TREND_LIMITS.summary).default(''),
    hookPattern: createCellSchema(TREND_LIMITS.hookPattern).default(''),
    tags: tagsSchema.default([]),
    momentum: z.preprocess(
      parseMomentum,
      z.int(MOMENTUM_MESSAGE).min(0, MOMENTUM_MESSAGE).max(100, MOMENTUM_MESSAGE),
    ),
    observedAt: timestampCellSchema,
    expiresAt: timestampCellSchema,
    exampleUrl: exampleUrlSchema.nullable().default(null),
  })
  .refine(({ observedAt, expiresAt }) => expiresAt > observedAt, {
    path: ['expiresAt'],
    error: 'must be later than observedAt',
  });
export type RowFields = z.infer<typeof rowSchema>;
