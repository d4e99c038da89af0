import { hash } from 'node:crypto';

import type { DateTime } from 'luxon';

import type { Database } from '../../database/connection.ts';

import { CollectorError, isQuotaError } from './CollectorError.ts';

interface Reservation {
  /** Requests with the same key count once until `expiresAt`. */
  key: string;
  limit: number;
  expiresAt: DateTime;
  /** When new keys are allowed again if the platform refuses this one. */
  retryAt: DateTime;
}

/** A key can be a creator's niche, so only its hash is stored. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

/** A source's stored quota use. It caches that state, so its user must hold the source's lock. */
export class Quota {
  readonly #database: Database;
  readonly #source: string;
  #keyHashes = new Set<string>();
  #isExhausted = false;

  private constructor(database: Database, source: string) {
    this.#database = database;
    this.#source = source;
  }

  static async load(database: Database, source: string, now: DateTime<true>): Promise<Quota> {
    await database
      .deleteFrom('quotaReservations')
      .where('source', '=', source)
      .where('expiresAt', '<=', now.toISO())
      .execute();
    const reservations = await database
      .selectFrom('quotaReservations')
      .select('keyHash')
      .where('source', '=', source)
      .execute();
    const exhaustion = await database
      .selectFrom('quotaExhaustions')
      .select('resetsAt')
      .where('source', '=', source)
      .where('resetsAt', '>', now.toISO())
      .executeTakeFirst();

    const quota = new Quota(database, source);
    quota.#keyHashes = new Set(reservations.map(({ keyHash }) => keyHash));
    quota.#isExhausted = exhaustion !== undefined;
    return quota;
  }

  /** Counts a request before it is sent, or throws without sending it if the quota is exhausted. */
  async runRequest<Result>(
    reservation: Reservation,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    await this.#reserveUnit(reservation);
    try {
      return await sendRequest();
    } catch (error) {
      if (isQuotaError(error)) await this.#recordRefusal(reservation);
      throw error;
    }
  }

  async #reserveUnit({ key, limit, expiresAt }: Reservation): Promise<void> {
    const keyHash = hashKey(key);
    if (this.#keyHashes.has(keyHash)) return;
    if (this.#isExhausted || this.#keyHashes.size >= limit) {
      throw new CollectorError('quota', `Quota of ${limit} is exhausted`);
    }

    await this.#database
      .insertInto('quotaReservations')
      .values({ source: this.#source, keyHash, expiresAt: expiresAt.toJSDate().toISOString() })
      .execute();
    this.#keyHashes.add(keyHash);
  }

  async #recordRefusal({ key, retryAt }: Reservation): Promise<void> {
    const keyHash = hashKey(key);
    const resetsAt = retryAt.toJSDate().toISOString();

    await this.#database
      .insertInto('quotaExhaustions')
      .values({ source: this.#source, resetsAt })
      .onConflict((conflict) => conflict.column('source').doUpdateSet({ resetsAt }))
      .execute();
    await this.#database
      .deleteFrom('quotaReservations')
      .where('source', '=', this.#source)
      .where('keyHash', '=', keyHash)
      .execute();
    this.#keyHashes.delete(keyHash);
    this.#isExhausted = true;
  }
}
