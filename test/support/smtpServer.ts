import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a loopback port that records the messages it receives. */
export async function startSmtpServer() {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    getLatestCode(email) {
      const { source } = messages.findLast(({ recipients }) => recipients.includes(email));
      return source.match(/^Subject: (\d{6})/m)[1];
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
