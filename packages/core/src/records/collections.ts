import * as z from 'zod';

import { type Audit, auditSchema } from './audit.ts';
import { type Draft, draftSchema } from './draft.ts';
import { type Idea, ideaSchema } from './idea.ts';
import { type LibraryItem, libraryItemSchema } from './libraryItem.ts';
import { type Profile, profileSchema } from './profile.ts';
import { type Slot, slotSchema } from './slot.ts';
import { type VoiceSample, voiceSampleSchema } from './voiceSample.ts';
import { type WatchItem, watchItemSchema } from './watchItem.ts';

/** In push order: a draft precedes the ideas and slots that reference it. */
export const COLLECTIONS = [
  'profile',
  'drafts',
  'ideas',
  'slots',
  'library',
  'watch',
  'voice',
  'audits',
] as const;
export const collectionSchema = z.enum(COLLECTIONS);
export type Collection = z.infer<typeof collectionSchema>;

/** Only the server writes audits. */
export type WritableCollection = Exclude<Collection, 'audits'>;

export interface RecordTypes {
  profile: Profile;
  drafts: Draft;
  ideas: Idea;
  slots: Slot;
  library: LibraryItem;
  watch: WatchItem;
  voice: VoiceSample;
  audits: Audit;
}
export type SyncedRecord = RecordTypes[Collection];

export const RECORD_SCHEMAS = {
  profile: profileSchema,
  drafts: draftSchema,
  ideas: ideaSchema,
  slots: slotSchema,
  library: libraryItemSchema,
  watch: watchItemSchema,
  voice: voiceSampleSchema,
  audits: auditSchema,
} satisfies Record<Collection, z.ZodObject>;

/** Records per account. */
export const MAX_RECORD_COUNTS: Record<Collection, number> = {
  profile: 1,
  drafts: 20_000,
  ideas: 20_000,
  slots: 20_000,
  library: 20_000,
  watch: 500,
  voice: 50,
  audits: 100_000,
};

export interface RecordAddress {
  collection: Collection;
  id: string;
}

export function getRecordKey({ collection, id }: RecordAddress): string {
  return `${collection}/${id}`;
}
