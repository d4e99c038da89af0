import { hash } from 'node:crypto';

import { type PostgresPool, type PostgresPoolClient, type RawBuilder, sql } from 'kysely';
import type pg from 'pg';

/**
 * Makes each query with parameters a named statement, which PostgreSQL parses once per connection.
 * A connection keeps its statements, so the text of a query must not vary with its data: pass a
 * list as one array parameter, as `isAnyOf` does.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = statementNames.get(text) ?? hash('sha256', text, 'base64url');
    statementNames.set(text, name);
    return name;
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();

    function query(text: string, values: readonly unknown[]): Promise<unknown> {
      // A text without parameters may hold several commands, which cannot be prepared.
      const name = values.length > 0 ? getStatementName(text) : undefined;
      return client.query({ name, text, values: [...values] });
    }
    // Kysely calls the other overload of `query` only if the dialect has a `cursor`.
    return { query: query as PostgresPoolClient['query'], release: client.release };
  }

  return { connect, end: () => pool.end(), options: pool.options };
}

/**
 * Replaces `in`, whose text has one placeholder for each value. The subquery hides the length of
 * `values` from the planner, which would otherwise plan again for every short list.
 */
export function isAnyOf(column: string, values: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any ((select ${values}::text[])::text[])`;
}
