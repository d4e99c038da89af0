import { test } from '../support/browser/screenshotFixtures.ts';
import { buildDraft } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

const [CAROUSEL] = LIVED_IN_ACCOUNT.drafts;
const PLATFORMS = ['instagram', 'tiktok', 'linkedin', 'youtube'];
const LONG_DRAFT_NAMES = { emoji: /^Stretch/, japanese: /^一日中/, arabic: /^خمس/ };

function buildPlatformDrafts(content) {
  return PLATFORMS.map((platform) =>
    buildDraft({ platform, hook: `Sit less, says ${platform}`, ...content }),
  );
}

/** Restarts the app, and opens a draft in the editor. */
async function openDraft(app, name) {
  await app.start();
  await app.openTab('Create');
  await app.pressButton(/See all/);
  await app.pressButton(name);
}

test('preview', async ({ app, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  const draftNames = {
    instagram: /Your back/,
    tiktok: /The towel workout/,
    linkedin: /Your calendar/,
    youtube: /30 Days/,
    'instagram-photo': /Your stairs/,
  };

  for (const [stateName, draftName] of Object.entries(draftNames)) {
    await openDraft(app, draftName);
    await app.openTab('Preview');
    await captureState(`preview-${stateName}`);
  }
});

test('preview slides', async ({ app, captureState }) => {
  await app.launch({
    drafts: buildPlatformDrafts({ slides: CAROUSEL.slides, body: CAROUSEL.body }),
  });

  for (const platform of ['youtube', 'linkedin', 'tiktok']) {
    await openDraft(app, new RegExp(platform));
    await app.openTab('Preview');
    await captureState(`preview-${platform}-slides`);
  }
  await app.pressButton(/…\smore/);
  await captureState('preview-expanded');

  await app.start();
  await app.openTab('Create');
  await app.pressButton('New blank draft');
  await app.openTab('Preview');
  await captureState('preview-blank');
});

test('preview long text', async ({ app, captureState }) => {
  await app.launch({ ...LONG_TEXT_ACCOUNT, slots: [] });

  for (const [stateName, draftName] of Object.entries({
    ...LONG_DRAFT_NAMES,
    'over-limit': /^Over the/,
  })) {
    await openDraft(app, draftName);
    await app.openTab('Preview');
    await app.findText(/likely to cut|should show/).scrollIntoViewIfNeeded();
    await captureState(`preview-${stateName}`);
  }
});

test('carousel export', async ({ app, page, captureState }) => {
  await app.launch({ drafts: buildPlatformDrafts({ slides: CAROUSEL.slides }) });

  for (const [platform, theme] of Object.entries({
    linkedin: 'Editorial',
    tiktok: 'Pop',
    instagram: 'Bold',
  })) {
    await openDraft(app, new RegExp(platform));
    await app.pressButton('Export');
    await app.pressControl('radio', theme);
    await captureState(`export-${platform}`);
  }

  page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Save to Photos');
  await app.findControl('button', 'Done').waitFor();
  await captureState('export-saved');
});

test('carousel export states', async ({ app, page, captureState }) => {
  await app.launch({ ...LONG_TEXT_ACCOUNT, drafts: [...LONG_TEXT_ACCOUNT.drafts, CAROUSEL] });
  await openDraft(app, /^Over the/);
  await app.pressButton('Export');
  await app.findControl('img', /^Slide 10 of/).scrollIntoViewIfNeeded();
  await captureState('export-too-long');

  await openDraft(app, /Your back/);
  await app.pressButton('Export');
  page.once('dialog', (dialog) => dialog.dismiss());
  await app.pressButton('Save to Photos');
  await captureState('export-denied');

  page.on('dialog', (dialog) => dialog.accept());
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('Encoding failed'));
  });
  await app.pressButton('Save to Photos');
  await app.findText(/Couldn’t save/).waitFor();
  await captureState('export-failed');

  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
  });
  await app.pressButton('Save to Photos');
  await captureState('export-progress');
});

test('teleprompter', async ({ app, page, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await openDraft(app, /No gym, no/);
  await app.pressButton('Teleprompter');
  await captureState('teleprompter-ready');

  await app.pressButton('Start');
  await app.findText(/^0:05 \//).waitFor();
  await captureState('teleprompter-playing');

  await app.pressButton('Pause');
  await captureState('teleprompter-paused');

  await app.pressButton('Resume');
  await app.findText('That’s a wrap').waitFor({ timeout: 60_000 });
  await captureState('teleprompter-finished');

  // Dropping one-second timers holds the countdown, while frames still lay out each variant.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) =>
      delayMs === 1_000 ? 0 : setTimeout(callback, delayMs);
  });
  await app.pressButton('Go again');
  await captureState('teleprompter-countdown');
});

test('teleprompter stage directions', async ({ app, captureState }) => {
  const script = [
    {
      label: 'Shot 1',
      text: '(Side view: you, slumped at the desk)\nBeen here since nine?',
      seconds: 2,
    },
    { label: 'Shot 2', text: '[Close-up of the clock]', seconds: 2 },
    { label: 'Shot 3', text: 'Sit tall. (Breathe in) Now twist.', seconds: 4 },
  ];
  await app.launch({ drafts: [buildDraft({ script })] });
  await openDraft(app, /Your back/);
  await app.pressButton('Teleprompter');
  await captureState('teleprompter-stage-directions');
});

test('teleprompter long text', async ({ app, captureState }) => {
  const blankScriptDraft = buildDraft({ script: [{ label: '', text: '', seconds: 0 }] });
  await app.launch({
    ...LONG_TEXT_ACCOUNT,
    drafts: [...LONG_TEXT_ACCOUNT.drafts, blankScriptDraft],
  });

  for (const [stateName, draftName] of Object.entries({
    ...LONG_DRAFT_NAMES,
    empty: /Your back/,
  })) {
    await openDraft(app, draftName);
    await app.pressButton('Teleprompter');
    await captureState(`teleprompter-${stateName}`);
  }
});
