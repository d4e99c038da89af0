import * as z from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 60;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/\s/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/, 'must contain digits only'));

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), uid: z.string() });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
