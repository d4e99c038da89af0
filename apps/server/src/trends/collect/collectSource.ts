import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { sql } from 'kysely';
import type { DateTime } from 'luxon';

import type { Database } from '../../database/connection.ts';

import type { Collector } from './collector.ts';
import { CollectorError } from './CollectorError.ts';
import { Quota } from './Quota.ts';
import { recordAttempt, selectDueTargets } from './refreshes.ts';
import { type RefreshCounts, refreshTarget } from './refreshTarget.ts';

const MAX_REFRESHES_PER_RUN = 1_000;
const MAX_FAILURES_PER_RUN = 3;

export interface RunContext {
  database: Database;
  getNow: () => DateTime<true>;
  printLine: (line: string) => void;
}

interface SourceReport {
  refreshes: RefreshCounts[];
  errors: string[];
  /** The targets that wait for a later run. */
  deferredCount: number;
}

function formatCounts(refreshes: RefreshCounts[]): string {
  const sumCounts = (name: keyof RefreshCounts): number =>
    refreshes.reduce((sum, counts) => sum + counts[name], 0);
  return [
    `${sumCounts('addedCount')} added`,
    `${sumCounts('updatedCount')} updated`,
    `${sumCounts('skippedCount')} skipped`,
  ].join(', ');
}

async function refreshDueTargets(
  { database, getNow, printLine }: RunContext,
  collector: Collector,
): Promise<SourceReport> {
  const { source } = collector;
  const quota = await Quota.load(database, source, getNow());
  const targets = await selectDueTargets(database, collector, getNow());
  const refreshes: RefreshCounts[] = [];
  const errors: string[] = [];

  for (const [index, target] of targets.entries()) {
    if (refreshes.length >= MAX_REFRESHES_PER_RUN || errors.length >= MAX_FAILURES_PER_RUN) break;

    const label = `  ${PLATFORM_NAMES[source]} ${index + 1}/${targets.length}`;
    const now = getNow();
    try {
      const counts = await refreshTarget(database, source, target, { quota, now });
      refreshes.push(counts);
      printLine(`${label}: ${formatCounts([counts])}`);
    } catch (error) {
      if (!(error instanceof CollectorError)) throw error;
      if (error.kind === 'quota') continue;

      printLine(`${label}: ${error.message}`);
      if (error.kind === 'rateLimit') break;

      errors.push(error.message);
      if (error.kind === 'credentials') break;

      // The attempt moves the target to the end of the queue, so that it cannot block the others.
      await recordAttempt(database, source, target, {
        attemptedAt: now.toISO(),
        isSuccessful: false,
      });
    }
  }
  return { refreshes, errors, deferredCount: targets.length - refreshes.length - errors.length };
}

/** Returns null without calling `operation` if another process holds the lock. */
function runWithLock<Result>(
  database: Database,
  lockName: string,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result | null> {
  const lockId = sql`hashtextextended(${lockName}, 0)`;

  return database.connection().execute(async (connection) => {
    const { rows } = await sql`select where pg_try_advisory_lock(${lockId})`.execute(connection);
    if (rows.length === 0) return null;

    try {
      return await operation(connection);
    } finally {
      await sql`select pg_advisory_unlock(${lockId})`.execute(connection);
    }
  });
}

/** Collects one source and prints its progress and totals. Returns whether nothing failed. */
export async function collectSource(context: RunContext, collector: Collector): Promise<boolean> {
  const sourceName = PLATFORM_NAMES[collector.source];
  const report = await runWithLock(context.database, `collect:${collector.source}`, (database) =>
    refreshDueTargets({ ...context, database }, collector),
  );
  if (!report) {
    context.printLine(`${sourceName}: another run is collecting it.`);
    return true;
  }

  const { refreshes, errors, deferredCount } = report;
  context.printLine(
    `${sourceName}: ${formatCounts(refreshes)}. ` +
      `Queries: ${refreshes.length} done, ${deferredCount} deferred, ${errors.length} failed.`,
  );
  return errors.length === 0;
}
