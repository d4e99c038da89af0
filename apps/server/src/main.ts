import { DateTime } from 'luxon';

import { createSmtpMailer } from './auth/mailer.ts';
import { runCommand } from './command.ts';
import {
  databaseConfigSchema,
  mailConfigSchema,
  modelConfigSchema,
  readConfig,
  serverConfigSchema,
} from './config.ts';
import { createServer } from './createServer.ts';
import { openDatabase } from './database/openDatabase.ts';
import { createModelGenerator } from './generation/model/modelGenerator.ts';

const configSchema = databaseConfigSchema
  .and(serverConfigSchema)
  .and(mailConfigSchema)
  .and(modelConfigSchema);

await runCommand(async () => {
  const config = readConfig(configSchema, process.env);
  const database = await openDatabase(config.DATABASE_URL);

  const server = await createServer({
    database,
    mailer: createSmtpMailer(config),
    generator: createModelGenerator(config),
    config,
    getNow: () => DateTime.utc(),
  });
  server.addHook('onClose', () => database.destroy());

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  await server.listen({ host: '0.0.0.0', port: config.PORT });
});
