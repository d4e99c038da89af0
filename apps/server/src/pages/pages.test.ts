import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildEmail } from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';

const server = await startTestServer();
afterAll(server.close);

/** Submits the first form of `page` with its hidden fields, as a browser does. */
async function submitForm(page, fields = {}) {
  const [form, action] = page.body.match(/<form method="post" action="(.+?)">.+?<\/form>/s);
  const hiddenFields = form.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g);
  const body = new URLSearchParams(fields);
  for (const [, name, value] of hiddenFields) body.set(name, value);

  const response = await fetch(server.url + action, { method: 'POST', body });
  return { status: response.status, body: await response.text() };
}

async function submitEmail(email) {
  return submitForm(await server.sendRequest('GET', '/delete-account'), { email });
}

async function openConfirmationPage(email) {
  const codePage = await submitEmail(email);
  return submitForm(codePage, { code: server.mailer.getLatestCode(email) });
}

function getIncorrectCode(email) {
  return server.mailer.getLatestCode(email) === '000000' ? '000001' : '000000';
}

async function hasAccount(email) {
  const query = server.database.selectFrom('users').select('id').where('email', '=', email);
  return (await query.execute()).length > 0;
}

describe.each(['/privacy', '/delete-account', '/delete-account/cancelled'])('%s', (path) => {
  test('the content security policy allows no script', async () => {
    const { headers } = await server.sendRequest('GET', path);

    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*script-src)/);
  });

  test('the stylesheet and its fonts are served', async () => {
    const page = await server.sendRequest('GET', path);
    const stylesheet = await server.sendRequest('GET', page.body.match(/href="(.+\.css)"/)[1]);

    const statuses = [];
    for (const [, name] of stylesheet.body.matchAll(/url\('(.+?)'\)/g)) {
      statuses.push((await server.sendRequest('GET', `/assets/${name}`)).status);
    }

    expect(statuses).toEqual([200, 200, 200]);
  });
});

describe('the privacy policy', () => {
  test('links CONTACT_EMAIL', async () => {
    const environment = { CONTACT_EMAIL: 'privacy@example.com' };
    const configuredServer = await startTestServer({ environment });
    onTestFinished(configuredServer.close);

    const { body } = await configuredServer.sendRequest('GET', '/privacy');

    expect(body).toContain('href="mailto:privacy@example.com"');
  });

  test('refers to the store page without CONTACT_EMAIL', async () => {
    expect((await server.sendRequest('GET', '/privacy')).body).toContain('store page');
  });
});

describe('account deletion', () => {
  test('confirming deletes the account of that address only', async () => {
    const [account, otherAccount] = [await server.signIn(), await server.signIn()];

    await submitForm(await openConfirmationPage(account.email));

    expect([await hasAccount(account.email), await hasAccount(otherAccount.email)]).toEqual([
      false,
      true,
    ]);
  });

  test('a correct code deletes nothing before the confirmation', async () => {
    const { email } = await server.signIn();

    await openConfirmationPage(email);

    expect(await hasAccount(email)).toBe(true);
  });

  test('a confirmation with an incorrect code deletes nothing', async () => {
    const { email } = await server.signIn();
    const page = await openConfirmationPage(email);
    const code = server.mailer.getLatestCode(email);

    await submitForm({ body: page.body.replace(`"${code}"`, `"${getIncorrectCode(email)}"`) });

    expect(await hasAccount(email)).toBe(true);
  });

  test('a repeated confirmation does not delete a new account of the address', async () => {
    const { email } = await server.signIn();
    const page = await openConfirmationPage(email);
    await submitForm(page);
    await server.signIn(email);

    await submitForm(page);

    expect(await hasAccount(email)).toBe(true);
  });

  test.each([
    [4, false],
    [5, true],
  ])('after %i incorrect codes and the correct one, hasAccount is %s', async (count, expected) => {
    const { email } = await server.signIn();
    const codePage = await submitEmail(email);
    for (let index = 0; index < count; index += 1) {
      await submitForm(codePage, { code: getIncorrectCode(email) });
    }

    await submitForm(await submitForm(codePage, { code: server.mailer.getLatestCode(email) }));

    expect(await hasAccount(email)).toBe(expected);
  });

  test('no page reveals whether an address has an account', async () => {
    async function readPages(email) {
      const codePage = await submitEmail(email);
      const code = server.mailer.getLatestCode(email);
      const confirmationPage = await submitForm(codePage, { code });
      const pages = [codePage, confirmationPage, await submitForm(confirmationPage)];
      return JSON.stringify(pages).replaceAll(email, '').replaceAll(code, '');
    }
    const { email } = await server.signIn();

    expect(await readPages(email)).toBe(await readPages(buildEmail()));
  });

  test('the message says that its code deletes the account', async () => {
    await submitEmail(buildEmail());

    expect(server.mailer.messages.at(-1).text).toContain('delete your Creator Planner account');
  });

  test('the first code still works after the address is submitted twice', async () => {
    const { email } = await server.signIn();
    await submitEmail(email);

    await submitForm(await openConfirmationPage(email));

    expect(await hasAccount(email)).toBe(false);
  });

  test('markup in an invalid address is shown as text', async () => {
    const { body } = await submitEmail('"><b>&');

    expect(body).toContain('value="&#34;&#62;&#60;b&#62;&#38;"');
  });

  test('a failed delivery shows the form with the typed address', async () => {
    const email = buildEmail();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Injected failure'));

    const page = await submitEmail(email);

    expect(page).toEqual({ status: 503, body: expect.stringContaining(`value="${email}"`) });
  });
});

test('the API does not accept form bodies', async () => {
  const body = new URLSearchParams({ email: buildEmail() });

  expect((await fetch(`${server.url}/v1/auth/code`, { method: 'POST', body })).status).toBe(400);
});
