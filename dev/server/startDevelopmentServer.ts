import { modelConfigSchema, readConfig, serverConfigSchema } from '@creator-planner/server/config';
import { createServer } from '@creator-planner/server/createServer';
import { openDatabase } from '@creator-planner/server/database/openDatabase';
import type { Generator } from '@creator-planner/server/generation/generator';
import { createModelGenerator } from '@creator-planner/server/generation/model/modelGenerator';
import type { FastifyInstance } from 'fastify';
import { DateTime } from 'luxon';

import { allowPreviewOrigin } from './allowPreviewOrigin.ts';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databases.ts';
import { FakeGenerator } from './FakeGenerator.ts';
import { FakeMailer } from './FakeMailer.ts';
import { refreshSampleTrends } from './sampleTrends.ts';

interface DevelopmentServer {
  server: FastifyInstance;
  port: number;
  generatorName: string;
}

function selectGenerator(): { generator: Generator; generatorName: string } {
  if (!process.env.AI_PROVIDER) {
    return {
      generator: new FakeGenerator(),
      generatorName: 'fixed samples (set AI_PROVIDER for a real model)',
    };
  }

  const config = readConfig(modelConfigSchema, process.env);
  return {
    generator: createModelGenerator(config),
    generatorName: `${config.AI_PROVIDER}, ${config.AI_MODEL}`,
  };
}

export async function startDevelopmentServer(): Promise<DevelopmentServer> {
  const config = readConfig(serverConfigSchema, {
    ...process.env,
    AUTH_SECRET: process.env.AUTH_SECRET || 'development-secret-of-at-least-32-characters',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  const { generator, generatorName } = selectGenerator();

  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = await openDatabase(databaseUrl);
  await refreshSampleTrends(database, DateTime.utc());

  const mailer: FakeMailer = new FakeMailer(({ to }) => {
    console.log(`Sign-in code for ${to}: ${mailer.getLatestCode(to)}`);
  });

  const server = await createServer({
    database,
    mailer,
    generator,
    config,
    getNow: () => DateTime.utc(),
  });
  server.addHook('onClose', () => database.destroy());
  allowPreviewOrigin(server);

  await server.listen({ host: '0.0.0.0', port: config.PORT });
  return { server, port: config.PORT, generatorName };
}
