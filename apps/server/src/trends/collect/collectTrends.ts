import { PLATFORM_NAMES } from '@creator-planner/core/platforms';

import type { Collector, Source } from './collector.ts';
import { collectSource, type RunContext } from './collectSource.ts';
import { deleteExpiredData } from './retention.ts';

/** Runs every collector, also after one has failed. Returns the sources that failed. */
export async function collectTrends(
  context: RunContext,
  collectors: Collector[],
): Promise<Source[]> {
  const deletedCount = await deleteExpiredData(context.database, context.getNow());
  context.printLine(`Expired trends: ${deletedCount} deleted.`);

  const failedSources: Source[] = [];
  for (const collector of collectors) {
    const isSuccessful = await collectSource(context, collector).catch((error: Error) => {
      context.printLine(`${PLATFORM_NAMES[collector.source]}: ${error.stack}`);
      return false;
    });
    if (!isSuccessful) failedSources.push(collector.source);
  }
  return failedSources;
}
