import { expect } from '@playwright/test';

import { test } from '../support/browser/screenshotFixtures.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

async function openDraft(app, account, name) {
  await app.launch(account);
  await app.openTab('Create');
  await app.pressButton(name);
}

test('editor', async ({ app, captureState }) => {
  await openDraft(app, LIVED_IN_ACCOUNT, /Your back isn’t tired/);
  await captureState('editor');

  await app.openTab('Preview');
  await captureState('editor-preview');

  await app.openTab('Write');
  await app.pressButton('Draft options');
  await captureState('editor-menu');

  await app.pressButton('Copy post');
  await app.findText('Copied').waitFor();
  await expect(app.findText('Copied')).not.toBeInViewport();
  await app.pressButton(/^Slide 2/);
  await captureState('slides-editor');

  await app.pressButton('Remove slide 2');
  await captureState('slides-editor-removed');
});

test('editor sheets', async ({ app, captureState }) => {
  await openDraft(app, LIVED_IN_ACCOUNT, /Your back isn’t tired/);
  await app.pressButton('Platform, Instagram');
  await captureState('editor-platform');

  await app.pressControl('radio', 'TikTok');
  await app.enterText('Call to action', 'Save this for [moment]. #homefitness');
  await app.pressButton(/tips:/);
  await captureState('editor-tips');

  await app.pressButton('Say “link in bio”');
  await app.findText('Fixed in your draft').waitFor();
  await captureState('editor-tip-fixed');

  await app.pressButton('Insert from Library');
  await captureState('editor-library');

  await app.pressButton(/^I tried/);
  await app.findText('Replace your hook?').waitFor();
  await captureState('editor-replace-hook');
});

test('editor script', async ({ app, context, captureState }) => {
  await openDraft(app, LIVED_IN_ACCOUNT, /No gym, no excuses/);
  await captureState('editor-scheduled');

  await app.pressButton(/Move 1/);
  await captureState('script-editor');

  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton('New blank draft');
  await captureState('editor-blank');

  await app.pressButton('Add a video script');
  await captureState('script-editor-blank');

  await app.pressButton('Done');
  await context.setOffline(true);
  await app.enterText('Hook', 'The kettle workout');
  await app.enterText('Caption', 'Three moves that fit in the time it takes to boil.');
  await captureState('editor-offline');
});

test('editor long text', async ({ app, captureState }) => {
  await openDraft(app, LONG_TEXT_ACCOUNT, /Over the limit/);
  await captureState('editor-conflict-over-limit');

  await app.pressButton('Dismiss');
  await app.enterText('Description', 'Far too long. '.repeat(3_600));
  await app.findText('Too long to sync').scrollIntoViewIfNeeded();
  await app.findText('A change couldn’t sync. It’s safe on this phone.').waitFor();
  await captureState('editor-storage-limit');

  await app.pressButton('Back');
  await app.pressButton(/خمس دقائق/);
  await captureState('editor-arabic');

  await app.pressButton(/^Slide 10/);
  await app.findText('10 slides is the most a draft can hold.').scrollIntoViewIfNeeded();
  await captureState('slides-editor-full');

  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton(/一日中/);
  await app.findControl('button', /^180:00/).scrollIntoViewIfNeeded();
  await captureState('editor-japanese');
});
