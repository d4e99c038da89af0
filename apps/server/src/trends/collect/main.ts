import { DateTime } from 'luxon';

import { CommandError, runCommand } from '../../command.ts';
import { databaseConfigSchema, readConfig } from '../../config.ts';
import { openDatabase } from '../../database/openDatabase.ts';

import { collectTrends } from './collectTrends.ts';
import { createCollectors } from './createCollectors.ts';

await runCommand(async () => {
  const collectors = createCollectors(process.env);
  const database = await openDatabase(readConfig(databaseConfigSchema, process.env).DATABASE_URL);

  // This runs without collectors too, because retention limits outlive the credentials.
  const context = { database, getNow: () => DateTime.utc(), printLine: console.log };
  const failedSources = await collectTrends(context, collectors).finally(() => database.destroy());

  if (collectors.length === 0) {
    throw new CommandError(
      'No source has credentials. Set YOUTUBE_API_KEY, TIKTOK_ACCESS_TOKEN or ' +
        'INSTAGRAM_ACCESS_TOKEN; see docs/trends.md.',
    );
  }
  if (failedSources.length > 0) {
    throw new CommandError(`Sources with failures: ${failedSources.join(', ')}.`);
  }
});
