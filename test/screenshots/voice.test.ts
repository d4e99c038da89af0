import { test } from '../support/browser/screenshotFixtures.ts';
import { buildVoiceSample } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

async function openVoiceScreen(app, account) {
  await app.launch(account);
  await app.openTab('Profile');
  await app.pressButton(/^Your voice/);
}

test('voice', async ({ app, captureState }) => {
  await openVoiceScreen(app, LIVED_IN_ACCOUNT);
  await captureState('voice');

  await app.pressButton('Pick from your posted drafts');
  await captureState('voice-posted-drafts');

  await app.pressButton(/One mat, five moves/);
  await app.findText('Sample added').waitFor();
  await app.enterText('New sample', 'Nobody is coming to stretch you. Shoes off, let’s go.');
  await app.pressButton('Remove sample 2');
  await captureState('voice-undo');

  await app.enterText('New sample', 'Nobody is coming to stretch you. '.repeat(95));
  await captureState('voice-too-long');
});

test('voice first use', async ({ app, context, captureState }) => {
  await openVoiceScreen(app);
  await captureState('voice-first-use');

  await context.setOffline(true);
  await captureState('voice-offline');

  await app.pressButton('Pick from your posted drafts');
  await captureState('voice-no-posted-drafts');
});

test('voice long text', async ({ app, captureState }) => {
  const voice = [...LONG_TEXT_ACCOUNT.voice, ...LIVED_IN_ACCOUNT.voice, buildVoiceSample()];
  await openVoiceScreen(app, { ...LONG_TEXT_ACCOUNT, voice });
  await captureState('voice-long-text');

  await app.findText(/^Not used/).scrollIntoViewIfNeeded();
  await captureState('voice-over-limit');
});
