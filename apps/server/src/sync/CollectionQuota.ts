import type { Refusal } from '@creator-planner/core/api/sync';
import { type Collection, MAX_RECORD_COUNTS } from '@creator-planner/core/records/collections';

import type { Database } from '../database/connection.ts';

import { createRefusal } from './parseWrites.ts';
import { countRows, type RecordRow, type RowCounts, type StoredMetadata } from './recordQueries.ts';

/** Records plus tombstones. Tombstones are never pruned, because a device may be offline for long. */
const MAX_ID_COUNT = 200_000;

/** Enforces an account's limits for one collection during one push. */
export class CollectionQuota {
  readonly #transaction: Database;
  readonly #userId: string;
  readonly #collection: Collection;
  /** Read on first use, so a push that only edits or deletes counts nothing. */
  #counts: RowCounts | undefined;

  constructor(transaction: Database, userId: string, collection: Collection) {
    this.#transaction = transaction;
    this.#userId = userId;
    this.#collection = collection;
  }

  /** Counts the `rows` that replace `stored`, or returns a refusal if they exceed a limit. */
  async reserveRows(
    rows: RecordRow[],
    stored: StoredMetadata | undefined,
  ): Promise<Refusal | null> {
    const storedRecordCount = stored && !stored.isDeleted ? 1 : 0;
    const addedRecordCount = Math.max(
      0,
      rows.filter((row) => row.record).length - storedRecordCount,
    );
    const addedIdCount = rows.filter((row) => row.id !== stored?.id).length;
    if (addedRecordCount === 0 && addedIdCount === 0) return null;

    this.#counts ??= await countRows(this.#transaction, this.#userId, this.#collection);
    const recordCount = this.#counts.recordCount + addedRecordCount;
    const idCount = this.#counts.idCount + addedIdCount;

    const maxRecordCount = MAX_RECORD_COUNTS[this.#collection];
    if (recordCount > maxRecordCount) return this.#createRefusal(`${maxRecordCount} records`);
    if (idCount > MAX_ID_COUNT)
      return this.#createRefusal(`${MAX_ID_COUNT} records and tombstones`);

    this.#counts = { recordCount, idCount };
    return null;
  }

  #createRefusal(limit: string): Refusal {
    return createRefusal('record_limit', `collection ${this.#collection} is limited to ${limit}`);
  }
}
