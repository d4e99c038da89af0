import type { DateTime } from 'luxon';

import type { Mailer } from './auth/mailer.ts';
import type { ServerConfig } from './config.ts';
import type { Database } from './database/connection.ts';

/** The dependencies that an entry point passes to the server. */
export interface ServerContext {
  database: Database;
  mailer: Mailer;
  config: ServerConfig;
  getNow: () => DateTime<true>;
}
