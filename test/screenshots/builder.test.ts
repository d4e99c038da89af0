import { test } from '../support/browser/screenshotFixtures.ts';
import { stubGeneration } from '../support/browser/stubGeneration.ts';
import { buildTrend } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import {
  ARABIC_TEXT,
  EMOJI_TEXT,
  JAPANESE_TEXT,
  LONG_TEXT_ACCOUNT,
  repeatText,
} from './accounts/longTextAccount.ts';

async function openBuilder(app, account = LIVED_IN_ACCOUNT) {
  const device = await app.launch(account);
  await app.openTab('Create');
  await app.pressButton('Post Builder');
  return device;
}

async function generatePost(app) {
  await app.pressButton('Generate');
  await app.findControl('button', 'Report').waitFor();
}

test('builder inputs', async ({ app, captureState }) => {
  await openBuilder(app, { ...LIVED_IN_ACCOUNT, voice: [], trends: [buildTrend()] });
  await captureState('builder-first-use');

  await app.enterText('Topic', '5-minute desk stretches');
  await app.pressButton('Follow a hook or framework');
  await captureState('builder-library-picker');

  await app.pressButton(/for 30 days/);
  await captureState('builder-with-template');

  await app.pressButton('Back');
  await app.openTab('Trends');
  await app.pressButton(/^Five-minute desk resets/);
  await app.pressButton('Build post');
  await captureState('builder-from-trend');
});

test('builder streaming', async ({ app, server, captureState }) => {
  await openBuilder(app);
  await app.enterText('Topic', '5-minute desk stretches');
  await app.pressControl('checkbox', 'Script');
  await app.pressControl('radio', 'Playful');
  server.generator.pauseNextCall();
  await app.pressButton('Generate');
  await app.findText('Move 2').waitFor();
  await captureState('builder-streaming');

  await app.pressButton('Stop');
  await captureState('builder-stopped');

  await app.pressButton('Discard');
  await app.pressControl('checkbox', 'Carousel');
  await app.pressControl('checkbox', 'Caption');
  await generatePost(app);
  await captureState('builder-results');

  await app.findControl('button', 'Report').scrollIntoViewIfNeeded();
  await captureState('builder-results-end');

  await app.pressButton('Edit carousel');
  await captureState('builder-editing-carousel');
});

test('builder cards', async ({ app, captureState }) => {
  await openBuilder(app);
  await app.enterText('Topic', '5-minute desk stretches');
  await generatePost(app);
  await app.pressButton('Regenerate hook');
  await captureState('builder-regenerate');

  await app.pressButton('Rewrite');
  await app.findControl('button', 'Undo new hook').waitFor();
  await app.pressButton('Edit caption');
  await app.enterText('Call to action', 'Which one did your back need most?');
  await captureState('builder-editing-caption');

  await app.pressButton('Done');
  await app.pressButton('Generate again');
  await app.findControl('button', 'Undo').waitFor();
  await app.pressButton('Edit hook');
  await captureState('builder-replaced-edits');

  await app.pressButton('Change topic and options');
  await captureState('builder-last-results');
});

test('builder failures', async ({ app, server, captureState }) => {
  await openBuilder(app);
  await app.enterText('Topic', '5-minute desk stretches');

  for (const code of ['busy', 'timeout', 'unparseable', 'refused']) {
    server.generator.failNextCall(code);
    await app.pressButton('Generate');
    await app.findControl('button', 'Retry').waitFor();
    await captureState(`builder-${code}`);
  }
});

test('builder blocked', async ({ app, server, context, captureState }) => {
  await openBuilder(app);
  await app.enterText('Topic', '5-minute desk stretches');
  await generatePost(app);
  await context.setOffline(true);
  await captureState('builder-results-offline');

  await app.pressButton('Change topic and options');
  await captureState('builder-offline');

  await server.database.updateTable('generationLogs').set({ count: 50 }).execute();
  await context.setOffline(false);
  await app.findText(/Daily generation limit/).waitFor();
  await captureState('builder-limit-reached');
});

test('builder long text', async ({ app, page, captureState }) => {
  await openBuilder(app, LONG_TEXT_ACCOUNT);
  await app.pressButton('Follow a hook or framework');
  await page.getByRole('dialog').getByRole('button').first().click();
  await app.enterText('Topic', EMOJI_TEXT.repeat(3));
  await captureState('builder-topic-too-long');

  const { slides, script } = LONG_TEXT_ACCOUNT.drafts[1];
  const hooks = [EMOJI_TEXT, JAPANESE_TEXT, ARABIC_TEXT];
  await stubGeneration(page, { hooks, slides, script, caption: ARABIC_TEXT.repeat(4), cta: '' });
  await app.enterText('Topic', repeatText(JAPANESE_TEXT, 200));
  await app.pressControl('checkbox', 'Script');
  await generatePost(app);
  await captureState('builder-long-text');

  await app.findControl('button', 'Report').scrollIntoViewIfNeeded();
  await captureState('builder-long-text-end');
});
