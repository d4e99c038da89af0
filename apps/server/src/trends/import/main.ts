import path from 'node:path';
import { parseArgs } from 'node:util';

import { DateTime } from 'luxon';

import { CommandError, runCommand } from '../../command.ts';
import { databaseConfigSchema, readConfig } from '../../config.ts';
import { openDatabase } from '../../database/openDatabase.ts';

import { formatImportReport, type ImportOptions, importTrends } from './importTrends.ts';

function readOptions(): ImportOptions {
  const { values, positionals } = parseArgs({ strict: false });
  const [fileName] = positionals;
  if (
    !fileName ||
    positionals.length > 1 ||
    Object.keys(values).some((name) => name !== 'dry-run')
  ) {
    throw new CommandError('Usage: npm run trends:import -- FILE [--dry-run]');
  }

  return {
    // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileName),
    // Without the "--" separator, npm consumes the flag and passes it in the environment.
    isDryRun: 'dry-run' in values || process.env.npm_config_dry_run === 'true',
  };
}

await runCommand(async () => {
  const options = readOptions();
  const database = await openDatabase(readConfig(databaseConfigSchema, process.env).DATABASE_URL);
  try {
    console.log(formatImportReport(await importTrends(database, options, DateTime.utc())));
  } finally {
    await database.destroy();
  }
});
