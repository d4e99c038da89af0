import { CODE_LIFETIME_MINUTES } from '@creator-planner/core/api/auth';

import type { MailMessage } from './mailer.ts';

const INSTRUCTIONS = {
  signIn: 'Enter this code in Creator Planner to sign in:',
  accountDeletion: 'Enter this code to delete your Creator Planner account and everything in it:',
};
export type CodePurpose = keyof typeof INSTRUCTIONS;

export function buildCodeMessage(email: string, code: string, purpose: CodePurpose): MailMessage {
  const instruction = INSTRUCTIONS[purpose];
  const validity = `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`;
  const disclaimer = 'If you didn’t ask for it, you can ignore this e-mail.';

  return {
    to: email,
    subject: `${code} is your Creator Planner code`,
    text: [instruction, code, validity, disclaimer].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:32px 16px;background:#F6F5F1;color:#16170F;font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif">
    <div style="max-width:420px;margin:0 auto;padding:32px;background:#FFFFFF;border-radius:20px">
      <h1 style="margin:0 0 16px;font-size:22px">Creator Planner</h1>
      <p style="margin:0 0 16px">${instruction}</p>
      <p style="margin:0 0 16px;padding:16px;background:#D5F65B;border-radius:16px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0 0 8px">${validity}</p>
      <p style="margin:0;color:#62635A;font-size:14px">${disclaimer}</p>
    </div>
  </body>
</html>`,
  };
}
