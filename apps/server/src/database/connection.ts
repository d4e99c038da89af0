import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { enablePreparedStatements } from './preparedStatements.ts';
import type { Tables } from './tables.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
// If a host fails in a transaction, PostgreSQL releases the user's row lock after this time.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Parses column values into the types of the record schemas. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIME, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIME, (text) => text.slice(0, 'HH:mm'.length));
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

// A lost connection rejects its running query and leaves the pool. It also emits `error`, which
// would terminate the process if it had no listener.
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

export function connectDatabase(databaseUrl: string): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(createPool(databaseUrl)) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
