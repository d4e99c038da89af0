import { expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../../../test/support/testServer.ts';

/** Adds one session, one code, and the rate-limit counter of one e-mail address. */
async function createRows(server) {
  const { email } = await server.signIn();
  await server.sendRequest('POST', '/v1/auth/code', { email });
}

test.each(['sessions', 'signInCodes', 'rateLimits'])(
  'only the expired row of %s is deleted within 10 minutes',
  async (table) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(vi.useRealTimers);
    const server = await startTestServer();
    onTestFinished(server.close);
    const selectRows = () => server.database.selectFrom(table).selectAll().execute();
    await createRows(server);
    server.advanceTime({ days: 30 });
    await createRows(server);
    const rowCount = (await selectRows()).length;

    vi.advanceTimersByTime(10 * 60_000);

    await expect.poll(selectRows, { timeout: 10_000 }).toHaveLength(rowCount - 1);
  },
);
