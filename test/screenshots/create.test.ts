import { test } from '../support/browser/screenshotFixtures.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

test('create', async ({ app, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Create');
  await captureState('create');

  await app.pressButton(/See all/);
  await captureState('drafts');

  await app.pressButton('Platform');
  await captureState('drafts-platform-filter');

  await app.pressControl('radio', 'YouTube');
  await app.enterText('Search drafts', 'sourdough');
  await captureState('drafts-no-results');
});

test('create first use', async ({ app, context, captureState }) => {
  await app.launch();
  await app.openTab('Create');
  await captureState('create-first-use');

  await context.setOffline(true);
  await captureState('create-offline');
});

test('drafts long text', async ({ app, captureState }) => {
  await app.launch(LONG_TEXT_ACCOUNT);
  await app.openTab('Create');
  await app.pressButton(/See all/);
  await captureState('drafts-long-text');
});
