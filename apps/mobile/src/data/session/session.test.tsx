import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  signInWithCode,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { server } from '../../../../../test/support/app/remoteServer.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';

const PENDING_IDEA = { rawText: 'Written offline' };

/** Adds an idea offline, invalidates the session on the server, and reconnects. */
async function loseSessionWithPendingWrite(invalidateSession) {
  const app = await launchApp();
  await act(() => app.phone.setConnected(false));
  await openTab('Create');
  await pressButton('Pipeline');
  await enterText('New idea', PENDING_IDEA.rawText);
  await pressButton('Add idea');

  await invalidateSession();
  await act(() => app.phone.setConnected(true));
  await screen.findByText(/You were signed out/);
  return app;
}

function expireSession() {
  return server.advanceTime({ days: 30 });
}

test('a write that was pending when the session expired syncs after the next sign-in', async () => {
  const { phone, email } = await loseSessionWithPendingWrite(expireSession);

  await startApp(phone);
  await signInWithCode(email);

  await waitForRows('select raw_text from ideas', [PENDING_IDEA]);
});

test("another account does not see an expired account's cache", async () => {
  await loseSessionWithPendingWrite(expireSession);

  await signInWithCode('other@example.com');

  expect(await screen.findByText('What do you post about?')).toBeOnTheScreen();
});

test('the cache of an account that was deleted elsewhere is erased at the next sign-in', async () => {
  const { phone, email, userId } = await loseSessionWithPendingWrite(() =>
    server.queryDatabase('delete from users'),
  );

  await signInWithCode(email);

  await screen.findByText('What do you post about?');
  expect([...phone.files.keys()].join()).not.toContain(userId);
});

test('the cache of an account that a database restore lost can be kept', async () => {
  const { email } = await loseSessionWithPendingWrite(() =>
    server.queryDatabase('truncate users, database_epoch cascade'),
  );

  await signInWithCode(email);
  await pressButton('Keep my work');

  await waitForRows('select raw_text from ideas join profiles using (user_id)', [PENDING_IDEA]);
});

test('after a device restore without the encryption key, signing in brings the drafts back', async () => {
  const { phone, email } = await launchApp({ drafts: [buildDraft({ hook: 'Synced draft' })] });
  phone.secrets.clear();

  await startApp(phone);
  await signInWithCode(email);
  await openTab('Create');

  expect(await screen.findByText('Synced draft')).toBeOnTheScreen();
});

test('unencrypted storage holds only ids', async () => {
  const { phone, userId } = await launchApp();

  const unencryptedFiles = [...phone.files.values()].filter((file) => !file.encryptionKey);

  expect(unencryptedFiles.flatMap((file) => file.storage.getAllKeys())).toEqual([
    `storageId/${userId}`,
    'userId',
  ]);
});

test('the splash screen is hidden without a network', async () => {
  const { phone, services } = await launchApp();
  services.display.hideSplashScreen.mockClear();
  phone.setConnected(false);

  await startApp(phone);

  expect(services.display.hideSplashScreen).toHaveBeenCalled();
});
