import { screen, waitFor } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '../../../../../test/support/app/interactions.ts';
import { launchApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft, buildIdea, buildLibraryItem } from '../../../../../test/support/builders.ts';

const OVERLONG_TEXT = 'Long hook '.repeat(5_001);

async function addLibraryItem(text) {
  await openTab('Library');
  await pressButton('Add to Library');
  await enterText('Text', text);
  await pressButton('Done');
}

async function openSyncStatus(summary) {
  await openTab('Profile');
  await pressButton(`Sync, ${summary}`);
}

async function openRefusedChange() {
  const app = await launchApp();
  await addLibraryItem(OVERLONG_TEXT);
  await openSyncStatus('1 not synced');
  return app;
}

test('a change waits offline and is saved after reconnecting', async () => {
  const { phone } = await launchApp();
  phone.setConnected(false);
  await addLibraryItem('Written on a plane');
  await openSyncStatus('1 waiting');

  phone.setConnected(true);

  expect(await screen.findByRole('heading', { name: 'All saved' })).toBeOnTheScreen();
});

test('a waiting change is listed by its text', async () => {
  const { phone } = await launchApp();
  phone.setConnected(false);
  await addLibraryItem('Written on a plane');

  await openSyncStatus('1 waiting');

  expect(screen.getByRole('button', { name: 'Written on a plane' })).toBeOnTheScreen();
});

test('Sync now reports an unreachable server', async () => {
  const { phone } = await launchApp();
  await openSyncStatus('All saved');
  phone.isServerReachable = false;

  await pressButton('Sync now');

  expect(await screen.findByText('Couldn’t sync. We’ll keep trying.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('Sync now pulls and lists the conflict copies of each collection', async () => {
  const { otherDevice } = await launchApp({ drafts: [buildDraft({ hook: 'Copy-free draft' })] });
  await openSyncStatus('All saved');
  await otherDevice.saveRecords({
    drafts: [buildDraft({ hook: 'Copy of a draft', isConflictCopy: true })],
    ideas: [buildIdea({ rawText: 'Copy of an idea', isConflictCopy: true })],
    library: [buildLibraryItem({ text: 'Copy of a hook', isConflictCopy: true })],
  });

  await pressButton('Sync now');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Copy/ })).toHaveLength(3));
});

test('a refused change is listed with its reason', async () => {
  await openRefusedChange();

  expect(
    screen.getByText(/^Library item · Part of it is over 50,000 characters/),
  ).toBeOnTheScreen();
});

test('a refused change can be opened and fixed', async () => {
  await openRefusedChange();

  await pressButton(/^Long hook/);
  await enterText('Text', 'Short hook');
  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: 'All saved' })).toBeOnTheScreen();
});

test('Try again pushes a refused change again', async () => {
  const { phone } = await openRefusedChange();
  phone.requests = [];

  await pressButton('Try again');

  await waitFor(() => expect(phone.requests).toContain('POST /v1/sync/push'));
});

test('the sign-out confirmation counts a refused change as unsynced', async () => {
  await launchApp();
  await addLibraryItem(OVERLONG_TEXT);
  await openTab('Profile');
  await screen.findByText('1 not synced');

  await pressButton('Sign out');

  expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
});
