import { emailSchema, SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@creator-planner/core/api/auth';
import { ERROR_STATUS_CODES, hasErrorCode } from '@creator-planner/core/api/errors';
import * as z from 'zod';

import { deleteAccount } from '../account/deleteAccount.ts';
import { redeemCode, sendCode, verifyCode } from '../auth/signInCodes.ts';
import type { ServerContext } from '../context.ts';

import {
  renderCodePage,
  renderConfirmationPage,
  renderDeletedPage,
  renderEmailPage,
} from './deletionPages.ts';
import type { Page } from './layout.ts';

/** Each form repeats the fields of the previous steps, so the server keeps no state between them. */
export const deletionFormSchema = z.object({
  step: z.enum(['email', 'code', 'confirmation']),
  email: z.string(),
  code: z.string().optional(),
});
type DeletionForm = z.infer<typeof deletionFormSchema>;

async function submitEmail(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<Page> {
  try {
    await sendCode(context, { email, ipAddress, purpose: 'accountDeletion' });
    return renderCodePage(email);
  } catch (error) {
    if (!hasErrorCode(error, 'rate_limited')) throw error;

    // An earlier code may still be valid, for example after a reload or a double click.
    const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    const delay = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    const message = `Use the last code we sent, or ask for a new one in ${delay}.`;
    return { ...renderCodePage(email, message), statusCode: ERROR_STATUS_CODES.rate_limited };
  }
}

async function submitCode(context: ServerContext, form: DeletionForm): Promise<Page> {
  const { step, email } = form;
  const code = signInCodeSchema.safeParse(form.code).data;
  if (code === undefined) {
    return renderCodePage(email, `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`);
  }

  try {
    if (step === 'code') {
      await verifyCode(context, { email, code });
      return renderConfirmationPage(email, code);
    }

    await redeemCode(context, { email, code });
    await deleteAccount(context.database, { email });
    return renderDeletedPage(email);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_code')) throw error;
    return renderCodePage(email, 'That code is wrong or has expired.');
  }
}

/** Returns the next page. No page depends on whether the address has an account. */
export async function submitDeletionForm(
  context: ServerContext,
  form: DeletionForm,
  ipAddress: string,
): Promise<Page> {
  const email = emailSchema.safeParse(form.email).data;
  if (email === undefined) {
    return renderEmailPage(form.email, 'Enter an address like you@example.com.');
  }

  return form.step === 'email'
    ? submitEmail(context, email, ipAddress)
    : submitCode(context, { ...form, email });
}
