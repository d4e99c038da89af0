import * as z from 'zod';

import { CommandError } from './command.ts';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

/** The settings that `createServer` reads. */
export const serverConfigSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP ranges')))
    .optional(),
  DEPLOYMENT_DAILY_GENERATION_LIMIT: z.coerce.number().int().min(0).default(10_000),
  /** The operator's contact in the privacy policy. */
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
});
export type MailConfig = z.infer<typeof mailConfigSchema>;

export const baseUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
});

export const modelConfigSchema = z.discriminatedUnion(
  'AI_PROVIDER',
  [
    z.object({
      AI_PROVIDER: z.enum(['anthropic', 'openai']),
      AI_MODEL: z.string(),
      AI_API_KEY: z.string(),
      AI_BASE_URL: baseUrlSchema.optional(),
    }),
    z.object({
      AI_PROVIDER: z.literal('openai-compatible'),
      AI_MODEL: z.string(),
      AI_API_KEY: z.string().optional(),
      AI_BASE_URL: baseUrlSchema,
    }),
  ],
  'must be anthropic, openai or openai-compatible',
);
export type ModelConfig = z.infer<typeof modelConfigSchema>;

/** Validates settings. An empty value counts as unset. Values are secret, so errors omit them. */
export function readConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new CommandError(`${messages.join('; ')}. See .env.example.`);
}
