import { test } from '../support/browser/screenshotFixtures.ts';
import { buildDraft, buildIdea } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

test('profile', async ({ app, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Profile');
  await captureState('profile');

  await app.pressButton(/^Edit profile/);
  await captureState('edit-profile');

  await app.enterText('Your niche', 'h');
  await captureState('edit-profile-invalid');

  await app.pressButton('Close');
  await captureState('edit-profile-discard');
});

test('profile account', async ({ app, page, context, captureState }) => {
  const heldRequest = new Promise((resolve) => page.route('**/v1/account', resolve));
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Profile');
  await app.pressButton('Delete account');
  await captureState('delete-account');

  await app.pressButton('Delete everything');
  await app.findText(/Font Awesome/).scrollIntoViewIfNeeded();
  await captureState('delete-account-pending');

  await (await heldRequest).abort();
  await captureState('delete-account-failed');

  await context.setOffline(true);
  await app.pressControl('switch', 'Reminders');
  await captureState('profile-offline');

  await app.pressButton('Sign out');
  await captureState('sign-out-unsynced');
});

test('time zone', async ({ app, captureState }) => {
  await app.launch(LONG_TEXT_ACCOUNT);
  await app.openTab('Profile');
  await captureState('profile-long-text');

  await app.pressButton(/^Time zone/);
  await captureState('time-zone');

  await app.enterText('Search city or country', 'australia');
  await captureState('time-zone-search');

  await app.enterText('Search city or country', 'atlantis');
  await captureState('time-zone-no-results');
});

test('sync status', async ({ app, context, captureState }) => {
  const otherDevice = await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Profile');
  await app.pressButton(/^Sync/);
  await captureState('sync-saved');

  await context.setOffline(true);
  await captureState('sync-offline');

  await app.pressButton('Back');
  await app.openTab('Library');
  await app.pressButton(/Mistake, cost, fix/);
  await app.pressButton('Edit');
  await app.enterText('Text', `My whole course, as one post\n${'Lesson one. '.repeat(5_000)}`);
  await app.pressButton('Done');
  await app.openTab('Profile');
  await app.pressButton(/^Sync/);
  await captureState('sync-waiting');

  await otherDevice.saveRecords({
    drafts: [buildDraft({ isConflictCopy: true })],
    ideas: [buildIdea({ isConflictCopy: true })],
  });
  await context.setOffline(false);
  await app.findText('Conflict copies').waitFor();
  await captureState('sync-refused');
});

test('error boundary', async ({ app, page, captureState }) => {
  await app.launch();
  await app.openTab('Profile');
  // The time zone search calls this method while rendering.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.pressButton(/^Time zone/);
  await app.findText('Something went wrong').waitFor();
  await captureState('error-boundary');
});
