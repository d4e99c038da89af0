import { randomInt, timingSafeEqual } from 'node:crypto';

import {
  CODE_LIFETIME_MINUTES,
  RESEND_DELAY_SECONDS,
  type SessionRequest,
  SIGN_IN_CODE_LENGTH,
} from '@creator-planner/core/api/auth';
import { ApiError } from '@creator-planner/core/api/errors';

import type { ServerContext } from '../context.ts';

import { buildCodeMessage } from './codeMessage.ts';
import { computeHmac } from './hashes.ts';
import { consumeRateLimit, type RateLimit } from './rateLimit.ts';

const MAX_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT: RateLimit = {
  name: 'codes per e-mail address and hour',
  maxCount: 5,
  window: { hours: 1 },
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode({ config }: ServerContext, { email, code }: SessionRequest): Buffer {
  return computeHmac(config.AUTH_SECRET, `${email}:${code}`);
}

/** Replaces the address's code, unless that code is younger than the resend delay. */
async function storeCode(context: ServerContext, credentials: SessionRequest): Promise<void> {
  const now = context.getNow();
  const row = { codeHash: hashCode(context, credentials), attemptCount: 0, createdAt: now.toISO() };

  const storedRow = await context.database
    .insertInto('signInCodes')
    .values({ email: credentials.email, ...row })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet(row)
        .where('signInCodes.createdAt', '<=', now.minus({ seconds: RESEND_DELAY_SECONDS }).toISO()),
    )
    .returning('email')
    .executeTakeFirst();

  if (!storedRow) {
    throw new ApiError({
      code: 'rate_limited',
      message: `A code was sent less than ${RESEND_DELAY_SECONDS} s ago`,
      retryAfterSeconds: RESEND_DELAY_SECONDS,
    });
  }
}

/** Returns whether this call deleted the code. Among concurrent calls exactly one does. */
async function deleteCode(context: ServerContext, credentials: SessionRequest): Promise<boolean> {
  const { numDeletedRows } = await context.database
    .deleteFrom('signInCodes')
    .where('email', '=', credentials.email)
    .where('codeHash', '=', hashCode(context, credentials))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const credentials = { email, code: generateCode() };

  // One transaction, so a request over the hourly limit leaves the previous code valid.
  await context.database.transaction().execute(async (database) => {
    await storeCode({ ...context, database }, credentials);
    await consumeRateLimit({ ...context, database }, EMAIL_RATE_LIMIT, email);
  });

  try {
    await context.mailer.sendMail(buildCodeMessage(email, credentials.code));
  } catch (cause) {
    // The unsent code must not start the resend delay.
    await deleteCode(context, credentials);
    throw new ApiError({ code: 'unavailable', message: 'Mail delivery failed' }, { cause });
  }
}

/** Counts one attempt, and deletes the code if it is correct. Throws `invalid_code` otherwise. */
export async function redeemSignInCode(
  context: ServerContext,
  credentials: SessionRequest,
): Promise<void> {
  // The attempt is counted before the comparison, so concurrent attempts cannot exceed the limit.
  const attempt = await context.database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', credentials.email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('createdAt', '>', context.getNow().minus({ minutes: CODE_LIFETIME_MINUTES }).toISO())
    .returning('codeHash')
    .executeTakeFirst();

  const isCorrect = attempt && timingSafeEqual(attempt.codeHash, hashCode(context, credentials));
  if (!isCorrect || !(await deleteCode(context, credentials))) {
    throw new ApiError({ code: 'invalid_code', message: 'code is incorrect, used or expired' });
  }
}
