import { igLabOutputSchema } from '@creator-planner/core/generation/igLab';
import { structureOutputSchema } from '@creator-planner/core/generation/structure';
import { ytLabOutputSchema } from '@creator-planner/core/generation/ytLab';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { REVISED_SAMPLE_POST, SAMPLE_POST } from '../../../../dev/server/sampleOutputs.ts';
import {
  buildGenerationRequest,
  requestGeneration,
  startGeneration,
} from '../../../../test/support/generationClient.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

async function countBlockedQueries() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length;
}

test('a generation streams a partial, then the result with its usage', async () => {
  const { events } = await startGeneration(server, await server.signIn());

  expect(await Array.fromAsync(events)).toEqual([
    { type: 'partial', output: { hooks: ['Your'] }, isSample: true },
    {
      type: 'result',
      output: { ...SAMPLE_POST, slides: [], script: [] },
      isSample: true,
      usage: { count: 1, resetsAt: '2027-01-13T00:00:00.000Z' },
    },
  ]);
});

test('the response is an event stream that proxies must not buffer', async () => {
  const { headers } = await startGeneration(server, await server.signIn());

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
});

test.each([
  ['structure', null, { rawText: 'hallway workout' }, structureOutputSchema],
  ['ig_lab', 'instagram', { topic: 'desk stretches', format: 'carousel' }, igLabOutputSchema],
  ['yt_lab', 'youtube', { topic: '30 days of push-ups' }, ytLabOutputSchema],
])('the task %s returns output of its schema', async (task, platform, inputs, schema) => {
  const device = await server.signIn();

  const { output } = await requestGeneration(server, device, { task, platform, inputs });

  expect(schema.parse(output)).toEqual(output);
});

test('a revision changes only the requested type', async () => {
  const current = { ...SAMPLE_POST, caption: 'Edited by the creator', slides: [], script: [] };
  const request = buildGenerationRequest({ revision: { current, instruction: 'shorter' } });

  const { output } = await requestGeneration(server, await server.signIn(), request);

  expect(output).toEqual({ ...current, hooks: REVISED_SAMPLE_POST.hooks });
});

test('more generations than the pool has connections stream at once', async () => {
  const device = await server.signIn();
  const generations = [];
  for (let index = 0; index < 30; index += 1) {
    server.generator.pauseNextCall();
    generations.push(await startGeneration(server, device));
  }

  const { rows } = await sql`select 1 as value`.execute(server.database);
  server.generator.resumeCall();
  const events = await Promise.all(generations.map((generation) => generation.readFinalEvent()));

  expect(rows).toEqual([{ value: 1 }]);
  expect(events.filter(({ type }) => type === 'result')).toHaveLength(30);
});

test('the generator is not called for a creator who disconnects before the stream', async () => {
  const device = await server.signIn();
  const callCount = server.generator.calls.length;

  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table generation_logs`.execute(transaction);
    const abortController = new AbortController();
    const generation = startGeneration(server, device, buildGenerationRequest(), abortController);
    await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);
    abortController.abort();
    await expect(generation).rejects.toThrow('aborted');
    // A round trip, during which the server receives the disconnect.
    await server.sendRequest('GET', '/health');
  });
  await requestGeneration(server, device);

  expect(server.generator.calls).toHaveLength(callCount + 1);
});

test('a request without a session is rejected', async () => {
  const { status } = await server.sendRequest('POST', '/v1/generations', buildGenerationRequest());

  expect(status).toBe(401);
});

const longText = 'a'.repeat(40_000);

test.each([
  ['a topic of 2 characters', { topic: 'ab' }, 400],
  ['no output type', { outputTypes: [] }, 400],
  [
    'inputs over the length limit',
    { sourceIdea: { rawText: longText, title: null, angle: longText, outline: [] } },
    413,
  ],
])('a request with %s is rejected and not counted', async (_name, inputs, expectedStatus) => {
  const device = await server.signIn();
  const request = buildGenerationRequest(inputs);

  const { status } = await device.sendRequest('POST', '/v1/generations', request);

  expect(status).toBe(expectedStatus);
  expect((await device.pullChanges()).usage.count).toBe(0);
});
