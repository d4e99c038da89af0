import { randomInt, timingSafeEqual } from 'node:crypto';

import {
  CODE_LIFETIME_MINUTES,
  RESEND_DELAY_SECONDS,
  type SessionRequest,
  SIGN_IN_CODE_LENGTH,
} from '@creator-planner/core/api/auth';
import { ApiError } from '@creator-planner/core/api/errors';

import type { ServerContext } from '../context.ts';

import { buildCodeMessage, type CodePurpose } from './codeMessage.ts';
import { computeHmac } from './hashes.ts';
import { getNetworkPrefix } from './networkPrefix.ts';
import { consumeRateLimit, type RateLimit, refundRateLimit } from './rateLimit.ts';

const MAX_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT: RateLimit = {
  name: 'codes per e-mail address and hour',
  maxCount: 5,
  window: { hours: 1 },
};
// High enough for a mobile carrier that puts many phones behind one address.
const IP_RATE_LIMIT: RateLimit = {
  name: 'code requests per IP address and hour',
  maxCount: 100,
  window: { hours: 1 },
};

interface CodeRequest {
  email: string;
  ipAddress: string;
  purpose: CodePurpose;
}

function createInvalidCodeError(): ApiError {
  return new ApiError({ code: 'invalid_code', message: 'code is incorrect, used or expired' });
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode({ config }: ServerContext, { email, code }: SessionRequest): Buffer {
  return computeHmac(config.AUTH_SECRET, `${email}:${code}`);
}

/** Replaces the address's code, unless that code is younger than the resend delay. */
async function storeCode(context: ServerContext, credentials: SessionRequest): Promise<void> {
  const now = context.getNow();
  const row = {
    codeHash: hashCode(context, credentials),
    // An undelivered code does not count toward the hourly limit, so it must allow no attempt.
    attemptCount: MAX_ATTEMPT_COUNT,
    createdAt: now.toISO(),
  };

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

async function grantAttempts(
  context: ServerContext,
  credentials: SessionRequest,
  attemptCount: number,
): Promise<void> {
  await context.database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '-', attemptCount) }))
    .where('email', '=', credentials.email)
    .where('codeHash', '=', hashCode(context, credentials))
    .execute();
}

/** Counts one attempt, and throws `invalid_code` unless the code is correct. */
async function attemptCode(context: ServerContext, credentials: SessionRequest): Promise<void> {
  // The attempt is counted before the comparison, so concurrent attempts cannot exceed the limit.
  const { codeHash } = await context.database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', credentials.email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('createdAt', '>', context.getNow().minus({ minutes: CODE_LIFETIME_MINUTES }).toISO())
    .returning('codeHash')
    .executeTakeFirstOrThrow(createInvalidCodeError);

  if (!timingSafeEqual(codeHash, hashCode(context, credentials))) throw createInvalidCodeError();
}

/** Never reads `users`, so neither the outcome nor its timing shows whether an account exists. */
export async function sendCode(
  context: ServerContext,
  { email, ipAddress, purpose }: CodeRequest,
): Promise<void> {
  await consumeRateLimit(context, IP_RATE_LIMIT, getNetworkPrefix(ipAddress));
  const credentials = { email, code: generateCode() };

  // One transaction, so a request over the hourly limit leaves the previous code valid.
  await context.database.transaction().execute(async (database) => {
    await storeCode({ ...context, database }, credentials);
    await consumeRateLimit({ ...context, database }, EMAIL_RATE_LIMIT, email);
  });

  try {
    await context.mailer.sendMail(buildCodeMessage(email, credentials.code, purpose));
  } catch (cause) {
    // Retries during an outage must not lock the address out once mail works again.
    await deleteCode(context, credentials);
    await refundRateLimit(context, EMAIL_RATE_LIMIT, email);
    throw new ApiError({ code: 'unavailable', message: 'Mail delivery failed' }, { cause });
  }
  await grantAttempts(context, credentials, MAX_ATTEMPT_COUNT);
}

/** Throws `invalid_code` unless the code is correct. A correct code stays valid. */
export async function verifyCode(
  context: ServerContext,
  credentials: SessionRequest,
): Promise<void> {
  await attemptCode(context, credentials);
  await grantAttempts(context, credentials, 1);
}

/** Throws `invalid_code` unless the code is correct. A correct code is deleted. */
export async function redeemCode(
  context: ServerContext,
  credentials: SessionRequest,
): Promise<void> {
  await attemptCode(context, credentials);
  if (!(await deleteCode(context, credentials))) throw createInvalidCodeError();
}
