import { expect, test } from 'vitest';

import { mailConfigSchema, modelConfigSchema, readConfig, serverConfigSchema } from './config.ts';

test('every missing setting is named', () => {
  expect(() => readConfig(mailConfigSchema, {})).toThrow(
    'SMTP_URL is not set; MAIL_FROM is not set. See .env.example.',
  );
});

test('an invalid setting is named without its value', () => {
  expect(() => readConfig(serverConfigSchema, { AUTH_SECRET: 'short' })).toThrow(
    'AUTH_SECRET is invalid: must have at least 32 characters. See .env.example.',
  );
});

test('an empty value takes the default', () => {
  const config = readConfig(serverConfigSchema, { AUTH_SECRET: 's'.repeat(32), PORT: '' });

  expect(config.PORT).toBe(3000);
});

test.each([
  [undefined, 'AI_PROVIDER is not set.'],
  ['fake', 'AI_PROVIDER is invalid: must be anthropic, openai or openai-compatible.'],
  ['anthropic', 'AI_MODEL is not set; AI_API_KEY is not set.'],
  ['openai-compatible', 'AI_MODEL is not set; AI_BASE_URL is not set.'],
])('AI_PROVIDER = %s alone fails with "%s"', (provider, expectedMessage) => {
  expect(() => readConfig(modelConfigSchema, { AI_PROVIDER: provider })).toThrow(expectedMessage);
});
