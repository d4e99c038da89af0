import { test } from '../support/browser/screenshotFixtures.ts';
import { buildIdea } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { EMOJI_TEXT, LONG_TEXT_ACCOUNT, repeatText } from './accounts/longTextAccount.ts';

async function openPipeline(app, account) {
  await app.launch(account);
  await app.openTab('Create');
  await app.pressButton('Pipeline');
}

test('pipeline', async ({ app, captureState }) => {
  await openPipeline(app, LIVED_IN_ACCOUNT);
  await captureState('pipeline-raw');

  await app.openTab('Ready 1');
  await captureState('pipeline-ready');

  await app.openTab('Structured 1');
  await captureState('pipeline-structured');

  await app.pressButton('Idea options');
  await captureState('pipeline-menu');

  await app.pressButton('Edit idea');
  await app.findText('Done').waitFor();
  await captureState('idea-editor');
});

test('pipeline generation', async ({ app, server, context, captureState }) => {
  await openPipeline(app, { ideas: [buildIdea()] });
  server.generator.failNextCall('busy');
  await app.pressButton('Structure');
  await app.findText('Retry').waitFor();
  await captureState('pipeline-busy');

  server.generator.pauseNextCall();
  await app.pressButton('Retry');
  await captureState('pipeline-structuring');

  server.generator.resumeCall();
  server.generator.pauseNextCall();
  await app.pressButton('Make draft');
  await captureState('pipeline-writing');

  await app.pressButton('Stop');
  await captureState('pipeline-stopped');

  await context.setOffline(true);
  await captureState('pipeline-offline');
});

test('pipeline first use', async ({ app, captureState }) => {
  await openPipeline(app);
  await captureState('pipeline-first-use');

  await app.openTab('Structured 0');
  await captureState('pipeline-empty-stage');
});

test('pipeline long text', async ({ app, captureState }) => {
  await openPipeline(app, LONG_TEXT_ACCOUNT);
  await app.openTab('Structured 3');
  await captureState('pipeline-long-text');

  await app.openTab('Raw 3');
  await app.enterText('New idea', repeatText(EMOJI_TEXT, 2_040));
  await captureState('pipeline-idea-too-long');
});
