import { afterAll, expect, onTestFinished, test } from 'vitest';

import { buildProfile, buildVoiceSample } from '../../../../test/support/builders.ts';
import { requestGeneration, startGeneration } from '../../../../test/support/generationClient.ts';
import { startModelServer } from '../../../../test/support/modelServer.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

import { createModelGenerator } from './model/modelGenerator.ts';

const model = await startModelServer();
afterAll(model.close);

const generator = createModelGenerator(model.getConfig('anthropic'));
const server = await startTestServer({ generator });
afterAll(server.close);

const UNPARSEABLE_REPLY = { output: 'Here is your post.' };
const STALLED_REPLY = { output: '{"hooks":["Your back', failure: 'stall' };

async function requestWithTimeout(generationTimeoutMs) {
  const timeoutServer = await startTestServer({ generator, generationTimeoutMs });
  onTestFinished(timeoutServer.close);
  return requestGeneration(timeoutServer, await timeoutServer.signIn());
}

/** Returns the user message that the model receives for a creator with these records. */
async function getPromptData(recordsByCollection) {
  const device = await server.signIn();
  await device.saveRecords(recordsByCollection);
  model.setReplies({});
  await requestGeneration(server, device);
  return model.requests[0].body.messages[0].content[0].text;
}

test('the output of a model is not labelled as a sample', async () => {
  model.setReplies({});

  expect((await requestGeneration(server, await server.signIn())).isSample).toBe(false);
});

test('a parse failure is retried within the same count', async () => {
  model.setReplies(UNPARSEABLE_REPLY, {});

  const event = await requestGeneration(server, await server.signIn());

  expect(event).toMatchObject({ type: 'result', usage: { count: 1 } });
});

test.each([
  ['unparseable', 2, UNPARSEABLE_REPLY],
  ['busy', 1, { httpError: { status: 529, type: 'overloaded_error' } }],
  ['refused', 1, { output: 'No.', stopReason: 'refusal' }],
])('%s is reported after %i model calls', async (code, expectedCallCount, reply) => {
  model.setReplies(reply);

  expect((await requestGeneration(server, await server.signIn())).code).toBe(code);
  expect(model.requests).toHaveLength(expectedCallCount);
});

test('a stalled stream times out and is refunded', async () => {
  model.setReplies(STALLED_REPLY);

  expect(await requestWithTimeout(200)).toMatchObject({ code: 'timeout', usage: { count: 0 } });
});

test('the retry does not restart the timeout', async () => {
  model.setReplies({ ...UNPARSEABLE_REPLY, firstTokenDelayMs: 600 }, { firstTokenDelayMs: 600 });

  expect((await requestWithTimeout(1_000)).code).toBe('timeout');
});

test('a stop by the creator aborts the model call and is counted', async () => {
  model.setReplies(STALLED_REPLY, {});
  const device = await server.signIn();
  const generation = await startGeneration(server, device);
  await generation.readNextEvent();

  generation.stop();

  await expect.poll(() => model.requests[0].isClosed, { timeout: 10_000 }).toBe(true);
  expect((await requestGeneration(server, device)).usage.count).toBe(2);
});

test('the prompt has the niche of the stored profile', async () => {
  const data = await getPromptData({ profile: [buildProfile({ niche: 'urban beekeeping' })] });

  expect(data).toContain('urban beekeeping');
});

test('the prompt has the newest five voice samples', async () => {
  const voice = [1, 2, 3, 4, 5, 6].map((day) =>
    buildVoiceSample({ text: `Day ${day}`, createdAt: `2027-01-0${day}T00:00:00.000Z` }),
  );

  const data = await getPromptData({ voice });

  expect(data.match(/Day \d/g)).toEqual(['Day 6', 'Day 5', 'Day 4', 'Day 3', 'Day 2']);
});

test('the prompt has the first 3,000 characters of a voice sample', async () => {
  const data = await getPromptData({ voice: [buildVoiceSample({ text: 'z'.repeat(50_000) })] });

  expect(data.match(/z+/)[0]).toHaveLength(3_000);
});

test('the prompt has no voice sample of another creator', async () => {
  await (await server.signIn()).saveRecords({ voice: [buildVoiceSample()] });

  expect(await getPromptData({})).not.toContain('voice_sample');
});
