import type { Mailer, MailMessage } from '@creator-planner/server/auth/mailer';

/** Records messages instead of sending them. */
export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  readonly #onMessage: ((message: MailMessage) => void) | undefined;

  constructor(onMessage?: (message: MailMessage) => void) {
    this.#onMessage = onMessage;
  }

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.#onMessage?.(message);
  }

  getLatestCode(email: string): string {
    const message = this.messages.findLast(({ to }) => to === email);
    const code = message?.text.match(/\b\d{6}\b/)?.[0];
    if (code === undefined) throw new Error(`No code was sent to email "${email}"`);
    return code;
  }
}
