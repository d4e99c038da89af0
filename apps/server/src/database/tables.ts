import type { GenerationTask } from '@creator-planner/core/api/generation';
import type { ReportReason } from '@creator-planner/core/api/reports';
import type { DraftStatus } from '@creator-planner/core/drafts/derivedFields';
import type { Collection, RecordTypes } from '@creator-planner/core/records/collections';
import type { Generated } from 'kysely';

import type { TrendTables } from './trendTables.ts';

/** The sync columns of every collection table and of `tombstones`. */
interface SyncColumns {
  userId: string;
  id: string;
  updatedAt: string;
  /** The user's version at the last change of any kind. Pulls page by it. */
  version: number;
  /** The user's version at the last device write. Conflict detection compares against it. */
  writeVersion: number;
  /** The last writer, or null for a record that the server created. */
  deviceId: string | null;
  /** By device id, the `updatedAt` of that device's last processed write. It identifies retries. */
  deviceTimestamps: Record<string, string>;
}

export interface SyncMetadata extends SyncColumns {
  collection: Collection;
}

type CollectionTable<Name extends Collection> = SyncColumns & RecordTypes[Name];

export interface Tables extends TrendTables {
  users: {
    id: Generated<string>;
    email: string;
    version: Generated<number>;
    createdAt: string;
  };
  sessions: { tokenHash: Buffer; userId: string; lastUsedAt: string };
  signInCodes: { email: string; codeHash: Buffer; attemptCount: number; createdAt: string };
  rateLimits: { keyHash: Buffer; count: number; resetsAt: string };

  profiles: CollectionTable<'profile'>;
  drafts: CollectionTable<'drafts'> & { status: Generated<DraftStatus>; lastScore: number | null };
  ideas: CollectionTable<'ideas'>;
  slots: CollectionTable<'slots'>;
  libraryItems: CollectionTable<'library'>;
  watchItems: CollectionTable<'watch'>;
  voiceSamples: CollectionTable<'voice'>;
  audits: CollectionTable<'audits'>;
  tombstones: SyncMetadata;
  /** A view of the sync columns of all collection tables and `tombstones`. */
  syncMetadata: SyncMetadata & {
    isDeleted: boolean;
    /** Length of the record as JSON, by which a pull bounds a page before reading it. */
    jsonLength: number;
  };
  databaseEpoch: { id: Generated<string> };

  generationLogs: { userId: string; day: string; count: number; refundCount: Generated<number> };
  deploymentGenerationLogs: { day: string; count: number };
  reports: {
    id: Generated<string>;
    userId: string;
    task: GenerationTask;
    reason: ReportReason;
    content: string;
    createdAt: string;
  };
}
