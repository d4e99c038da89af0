import { afterAll, expect, onTestFinished, test } from 'vitest';

import { buildProfile } from '../../../../test/support/builders.ts';
import { requestGeneration } from '../../../../test/support/generationClient.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import { createServer } from '../createServer.ts';
import { connectDatabase } from '../database/connection.ts';

import { chargeGeneration, refundGeneration } from './quota.ts';

const server = await startTestServer();
afterAll(server.close);

async function signInWithLog(log) {
  const device = await server.signIn();
  await server.database
    .insertInto('generationLogs')
    .values({ userId: device.uid, day: '2027-01-12', ...log })
    .execute();
  return device;
}

async function startLimitedServer(limit) {
  const environment = { DEPLOYMENT_DAILY_GENERATION_LIMIT: String(limit) };
  const limitedServer = await startTestServer({ environment });
  onTestFinished(limitedServer.close);
  return limitedServer;
}

test('at 50 generations the limit is reported', async () => {
  const event = await requestGeneration(server, await signInWithLog({ count: 50 }));

  expect(event).toMatchObject({ type: 'error', code: 'limit_reached', usage: { count: 50 } });
});

test('at 50 generations the generator is not called', async () => {
  const callCount = server.generator.calls.length;

  await requestGeneration(server, await signInWithLog({ count: 50 }));

  expect(server.generator.calls).toHaveLength(callCount);
});

test('the day follows the time zone of the profile', async () => {
  const device = await signInWithLog({ count: 50 });
  await device.saveRecords({ profile: [buildProfile({ timezone: 'Pacific/Kiritimati' })] });

  const { usage } = await requestGeneration(server, device);

  expect(usage).toEqual({ count: 1, resetsAt: '2027-01-13T10:00:00.000Z' });
});

test('two servers admit exactly 50 of 200 concurrent generations', async () => {
  const database = connectDatabase(server.databaseUrl);
  const secondServer = await createServer({ ...server, database });
  secondServer.addHook('onClose', () => database.destroy());
  onTestFinished(() => secondServer.close());
  const servers = [server, { url: await secondServer.listen({ host: '127.0.0.1', port: 0 }) }];
  const device = await server.signIn();

  const events = await Promise.all(
    Array.from({ length: 200 }, (_, index) => requestGeneration(servers[index % 2], device)),
  );

  expect(events.filter(({ type }) => type === 'result')).toHaveLength(50);
  expect(events.filter(({ code }) => code === 'limit_reached')).toHaveLength(150);
});

test.each([
  ['busy', 0],
  ['timeout', 0],
  ['unparseable', 0],
  ['unavailable', 0],
  ['refused', 1],
])('a generation that fails as %s leaves the count at %i', async (code, count) => {
  server.generator.failNextCall(code);

  const event = await requestGeneration(server, await server.signIn());

  expect(event).toMatchObject({ type: 'error', code, usage: { count } });
});

test.each([
  [19, 5],
  [20, 6],
])('after %i refunds a failure leaves a count of 5 at %i', async (refundCount, expectedCount) => {
  const device = await signInWithLog({ count: 5, refundCount });
  server.generator.failNextCall('busy');

  const { usage } = await requestGeneration(server, device);

  expect(usage.count).toBe(expectedCount);
});

test('a refund after midnight leaves the count of the new day unchanged', async () => {
  const device = await signInWithLog({ count: 3 });
  const getNow = () => server.getNow().minus({ days: 1 });
  const charge = await chargeGeneration({ ...server, getNow }, device.uid, null);

  await refundGeneration(server.database, charge);

  expect((await device.pullChanges()).usage.count).toBe(3);
});

test.each([0, 3])('a deployment limit of %i admits that many generations', async (limit) => {
  const limitedServer = await startLimitedServer(limit);
  const devices = await Promise.all(Array.from({ length: 10 }, () => limitedServer.signIn()));

  const events = await Promise.all(
    devices.map((device) => requestGeneration(limitedServer, device)),
  );

  expect(events.filter(({ code }) => code === 'unavailable')).toHaveLength(10 - limit);
  expect(limitedServer.generator.calls).toHaveLength(limit);
});

test('the deployment limit uses neither a generation nor a refund of the creator', async () => {
  const limitedServer = await startLimitedServer(0);

  await requestGeneration(limitedServer, await limitedServer.signIn());

  const logs = await limitedServer.database.selectFrom('generationLogs').selectAll().execute();
  expect(logs).toMatchObject([{ count: 0, refundCount: 0 }]);
});
