import { MAX_YOUTUBE_TITLE_LENGTH } from '@creator-planner/core/drafts/postLength';
import { buildOutputSchema, MAX_HOOK_COUNT } from '@creator-planner/core/generation/build';
import {
  type IgLabOutput,
  igLabOutputSchema,
  type InstagramFormat,
} from '@creator-planner/core/generation/igLab';
import { structureOutputSchema } from '@creator-planner/core/generation/structure';
import {
  EMOTIONS,
  MAX_LAB_TITLE_LENGTH,
  TITLE_COUNT,
  ytLabOutputSchema,
} from '@creator-planner/core/generation/ytLab';
import { type Platform, platformSchema } from '@creator-planner/core/platforms';
import { assessmentSchema, AUDIT_AREAS } from '@creator-planner/core/records/audit';
import {
  createTextSchema,
  MAX_FIELD_LENGTH,
  sanitizeText,
} from '@creator-planner/core/text/storableText';
import * as z from 'zod';

import { type BuildField, listWrittenFields } from '../buildFields.ts';
import type { BuildRequest } from '../generator.ts';

import {
  cleanHashtags,
  filterOptions,
  filterThumbnails,
  fitSeconds,
  removeTrailingHashtags,
} from './normalization.ts';
import { createOutputFormat, type OutputFormat } from './outputFormat.ts';

// Providers do not all enforce lengths and counts. So each schema accepts any length, normalizes
// the value, and only then checks it against the task's output schema.

const textSchema = z.string().transform((text) => sanitizeText(text).trim());
const requiredTextSchema = textSchema.pipe(createTextSchema({ min: 1 }));

const slidesSchema = z
  .array(z.object({ heading: textSchema, text: textSchema }))
  .pipe(buildOutputSchema.shape.slides.min(1));

const scriptSchema = z
  .array(
    z.object({ label: textSchema, text: textSchema, seconds: z.number() }).transform(fitSeconds),
  )
  .pipe(buildOutputSchema.shape.script.min(1));

function createHooksSchema(platform: Platform): z.ZodType<string[]> {
  const maxLength = platform === 'youtube' ? MAX_YOUTUBE_TITLE_LENGTH : MAX_FIELD_LENGTH;
  return z
    .array(textSchema)
    .transform((hooks) => filterOptions(hooks, { maxLength, maxCount: MAX_HOOK_COUNT }))
    .pipe(buildOutputSchema.shape.hooks);
}

function createBuildFormat(platform: Platform, fields: BuildField[]): OutputFormat<object> {
  const schemas = {
    hooks: createHooksSchema(platform),
    script: scriptSchema,
    slides: slidesSchema,
    caption: requiredTextSchema,
    cta: requiredTextSchema,
  };
  const shape = Object.fromEntries(fields.map((field) => [field, schemas[field]]));
  return createOutputFormat(z.object(shape));
}

const buildFormatCache = new Map<string, OutputFormat<object>>();

/** The format of the fields that `request` has the model write. */
export function getBuildFormat(request: BuildRequest): OutputFormat<object> {
  const fields = listWrittenFields(request);
  const key = [request.platform, ...fields].join();

  const format = buildFormatCache.get(key) ?? createBuildFormat(request.platform, fields);
  buildFormatCache.set(key, format);
  return format;
}

export const STRUCTURE_FORMAT = createOutputFormat(
  z
    .object({
      title: textSchema,
      angle: textSchema,
      outline: z.array(textSchema).transform((points) => points.filter(Boolean)),
      suggestedPlatform: platformSchema,
    })
    .pipe(structureOutputSchema),
);

const improvementSchema = z.object({
  area: z.enum(AUDIT_AREAS),
  text: textSchema,
  originalText: textSchema.nullish(),
  suggestedEdit: textSchema,
});

// Improvements come first: they can be shown while they stream, and they inform the scores.
export const AUDIT_FORMAT = createOutputFormat(
  z.object({
    improvements: z
      .array(improvementSchema)
      .transform((items) => items.filter(({ text, suggestedEdit }) => text && suggestedEdit)),
    ...assessmentSchema.omit({ improvements: true }).shape,
  }),
);

const reelShotSchema = z
  .object({ visual: textSchema, text: textSchema, seconds: z.number() })
  .transform(fitSeconds);

const stillShotSchema = z
  .object({ visual: textSchema, text: textSchema })
  .transform((shot) => ({ ...shot, seconds: 0 }));

function createIgLabFormat(formatShape: z.ZodRawShape): OutputFormat<IgLabOutput> {
  return createOutputFormat(
    z
      .object({
        hooks: createHooksSchema('instagram'),
        caption: textSchema.transform(removeTrailingHashtags).pipe(requiredTextSchema),
        cta: requiredTextSchema,
        hashtags: z.array(z.string()).transform(cleanHashtags),
        ...formatShape,
      })
      .transform((output): unknown => ({ slides: [], ...output }))
      .pipe(igLabOutputSchema),
  );
}

export const IG_LAB_FORMATS: Record<InstagramFormat, OutputFormat<IgLabOutput>> = {
  reel: createIgLabFormat({ shots: z.array(reelShotSchema) }),
  carousel: createIgLabFormat({ slides: slidesSchema, shots: z.array(stillShotSchema) }),
  single_image: createIgLabFormat({ shots: z.array(stillShotSchema) }),
};

const TITLE_LIMITS = { maxLength: MAX_LAB_TITLE_LENGTH, maxCount: TITLE_COUNT.max };

export const YT_LAB_FORMAT = createOutputFormat(
  z
    .object({
      titles: z.array(textSchema).transform((titles) => filterOptions(titles, TITLE_LIMITS)),
      thumbnails: z
        .array(
          z.object({ subject: textSchema, overlayText: textSchema, emotion: z.enum(EMOTIONS) }),
        )
        .transform(filterThumbnails),
    })
    .pipe(ytLabOutputSchema),
);
