import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import {
  SAMPLE_ASSESSMENT,
  SAMPLE_POST,
  SAMPLE_STRUCTURE,
} from '../../../../../dev/server/sampleOutputs.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';
import { buildCallOptions } from '../../../../../test/support/generationClient.ts';
import { startModelServer } from '../../../../../test/support/modelServer.ts';

import { createModelGenerator } from './modelGenerator.ts';

const model = await startModelServer();
afterAll(model.close);
afterEach(() => vi.unstubAllEnvs());

const INCOMPLETE_OUTPUT = '{"title":"The hallway';

function structureIdea(provider, reply, optionOverrides) {
  model.setReplies({ output: SAMPLE_STRUCTURE, ...reply });
  const generator = createModelGenerator(model.getConfig(provider));
  const request = { rawText: 'a private note', platform: null };
  return generator.structure(request, buildCallOptions(optionOverrides));
}

describe.each(['anthropic', 'openai', 'openai-compatible'])('%s', (provider) => {
  test('a post is parsed from the stream', async () => {
    model.setReplies({ output: SAMPLE_POST });
    const generator = createModelGenerator(model.getConfig(provider));
    const request = { platform: 'tiktok', topic: 'stretches', outputTypes: ['carousel', 'script'] };

    expect(await generator.build(request, buildCallOptions())).toEqual(SAMPLE_POST);
  });

  test('incomplete text is reported as it arrives', async () => {
    const onPartial = vi.fn();

    await structureIdea(provider, {}, { onPartial });

    expect(onPartial).toHaveBeenCalledWith({ title: 'The ha' });
  });

  test.each([
    ['HTTP 429', 'busy', { httpError: { status: 429, type: 'rate_limit_error' } }],
    ['HTTP 503', 'busy', { httpError: { status: 503, type: 'server_error' } }],
    ['HTTP 529', 'busy', { httpError: { status: 529, type: 'overloaded_error' } }],
    ['an overload before any text', 'busy', { output: '', failure: 'overloaded' }],
    ['an overload mid-stream', 'busy', { output: INCOMPLETE_OUTPUT, failure: 'overloaded' }],
    ['HTTP 401', 'unavailable', { httpError: { status: 401, type: 'authentication_error' } }],
    ['HTTP 500', 'unavailable', { httpError: { status: 500, type: 'api_error' } }],
    ['a lost connection', 'unavailable', { output: INCOMPLETE_OUTPUT, failure: 'disconnect' }],
    ['a refusal', 'refused', { output: 'I cannot help with that.', stopReason: 'refusal' }],
    ['truncation', 'unparseable', { output: INCOMPLETE_OUTPUT, stopReason: 'length' }],
    ['a schema mismatch', 'unparseable', { output: { title: 7 } }],
    ['prose', 'unparseable', { output: 'Here is your outline.' }],
    ['an empty reply', 'unparseable', { output: '' }],
  ])('%s fails as %s after one request', async (_name, code, reply) => {
    await expect(structureIdea(provider, reply)).rejects.toMatchObject({ code });
    expect(model.requests).toHaveLength(1);
  });

  test('an abort closes the connection of a stalled stream', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onPartial: () => controller.abort() };

    const call = structureIdea(provider, { output: INCOMPLETE_OUTPUT, failure: 'stall' }, options);

    await expect(call).rejects.toThrow('Generation failed');
    await expect.poll(() => model.requests[0].isClosed).toBe(true);
  });

  test('an error keeps the status code and nothing of the request', async () => {
    const httpError = { status: 400, type: 'invalid_request_error' };

    const error = await structureIdea(provider, { httpError }).catch((reason) => reason);

    expect({ ...error, cause: error.cause }).toEqual({
      name: 'GenerationError',
      code: 'unavailable',
      providerStatusCode: 400,
    });
  });

  test('the key and address come from the configuration, not the environment', async () => {
    for (const prefix of ['ANTHROPIC', 'OPENAI']) {
      vi.stubEnv(`${prefix}_API_KEY`, 'ambient-key');
      vi.stubEnv(`${prefix}_BASE_URL`, `${model.url}/ambient`);
    }

    await structureIdea(provider);

    const { headers } = model.requests[0];
    expect(headers['x-api-key'] ?? headers.authorization).toContain('loopback-key');
  });
});

test('an Anthropic refusal without text fails as refused', async () => {
  const call = structureIdea('anthropic', { output: '', stopReason: 'refusal' });

  await expect(call).rejects.toMatchObject({ code: 'refused' });
});

test('an OpenAI account without credit is unavailable, not busy', async () => {
  const call = structureIdea('openai', { httpError: { status: 429, type: 'insufficient_quota' } });

  await expect(call).rejects.toMatchObject({ code: 'unavailable' });
});

test.each([
  ['anthropic', { max_tokens: 4_000, output_config: { effort: 'low' } }],
  ['openai', { max_output_tokens: 4_000, reasoning: { effort: 'none' }, store: false }],
  ['openai-compatible', { max_tokens: 4_000 }],
])('a request to %s has the settings %j', async (provider, expected) => {
  await structureIdea(provider);

  expect(model.requests[0].body).toMatchObject(expected);
});

test.each([
  ['anthropic', (body) => body.output_config.format.schema],
  ['openai', (body) => body.text.format.schema],
  ['openai-compatible', (body) => body.response_format.json_schema.schema],
])('the schema sent to %s has no optional property', async (provider, getSchema) => {
  model.setReplies({ output: SAMPLE_ASSESSMENT });

  await createModelGenerator(model.getConfig(provider)).audit(buildDraft(), buildCallOptions());

  expect(getSchema(model.requests[0].body).properties.improvements.items).toMatchObject({
    required: ['area', 'text', 'originalText', 'suggestedEdit'],
    additionalProperties: false,
  });
});

test('tokens that arrive together are reported in few partials, without losing text', async () => {
  const output = { ...SAMPLE_STRUCTURE, angle: 'word'.repeat(1_000) };
  const onPartial = vi.fn();

  await structureIdea('anthropic', { output }, { onPartial });

  expect(onPartial.mock.calls.length).toBeLessThan(200);
  expect(onPartial).toHaveBeenLastCalledWith(output);
});
