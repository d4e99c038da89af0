import * as z from 'zod';

import { dateSchema, idSchema, recordFields } from './recordFields.ts';

/**
 * A wall-clock date and time in the profile's time zone. The id equals `draftId`, so two devices
 * cannot create two slots for one draft.
 */
export const slotSchema = z
  .object({
    ...recordFields,
    draftId: idSchema,
    date: dateSchema,
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must have the format HH:mm'),
    posted: z.boolean(),
  })
  .refine(({ id, draftId }) => id === draftId, 'id must equal draftId');
export type Slot = z.infer<typeof slotSchema>;

export type SlotTime = Pick<Slot, 'date' | 'time'>;
