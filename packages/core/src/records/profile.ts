import { IANAZone } from 'luxon';
import * as z from 'zod';

import { PLATFORMS, platformSchema } from '../platforms.ts';
import { type Bounds, createTextSchema } from '../text/storableText.ts';

import { recordFields, timestampSchema } from './recordFields.ts';

/** An account has one profile, so its id is a constant. */
export const PROFILE_ID = 'profile';
export const NICHE_LENGTH: Bounds = { min: 2, max: 60 };
export const WEEKLY_TARGET: Bounds = { min: 1, max: 21 };

export const profileSchema = z.object({
  ...recordFields,
  id: z.literal(PROFILE_ID),
  niche: createTextSchema(NICHE_LENGTH),
  platforms: z.array(platformSchema).min(1).max(PLATFORMS.length),
  weeklyTarget: z.int().min(WEEKLY_TARGET.min).max(WEEKLY_TARGET.max),
  timezone: z
    .string()
    .max(64)
    .refine((name) => IANAZone.isValidZone(name), 'must be an IANA time zone'),
  remindersOn: z.boolean(),
  diagnosticsOn: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
