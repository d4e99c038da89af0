import type { DateTime } from 'luxon';

import type { Mailer } from './auth/mailer.ts';
import type { ServerConfig } from './config.ts';
import type { Database } from './database/connection.ts';
import type { Generator } from './generation/generator.ts';

/** The dependencies that an entry point passes to the server. */
export interface ServerContext {
  database: Database;
  mailer: Mailer;
  generator: Generator;
  config: ServerConfig;
  getNow: () => DateTime<true>;
  /** The time limit of one generation, including its retry. The default is 30 s. */
  generationTimeoutMs?: number;
}
