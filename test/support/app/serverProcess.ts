import { CompiledQuery } from 'kysely';

import { insertAudits } from '../audits.ts';
import { startTestServer } from '../testServer.ts';
import { insertTrends } from '../trends.ts';

// Hosts the real server for `remoteServer.ts`. Jest's React Native environment cannot load it.

let server;

const handlers = {
  async start() {
    server = await startTestServer();
    return server.url;
  },
  close: () => server.close(),
  signIn: (email) => server.signIn(email),
  getLatestCode: (email) => server.mailer.getLatestCode(email),
  advanceTime: (duration) => server.advanceTime(duration),
  insertTrends: (trends) => insertTrends(server.database, trends),
  insertAudits: (userId, audits) => insertAudits(server.database, userId, audits),
  queryDatabase: async (text, values) =>
    (await server.database.executeQuery(CompiledQuery.raw(text, values))).rows,
  listGeneratorCalls: () => server.generator.calls,
  failNextGeneration: (code) => server.generator.failNextCall(code),
  pauseNextGeneration: () => server.generator.pauseNextCall(),
  resumeGeneration: () => server.generator.resumeCall(),
};

process.on('message', async ({ id, method, parameters }) => {
  try {
    process.send({ id, result: await handlers[method](...parameters) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
