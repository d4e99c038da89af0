import { test } from '../support/browser/screenshotFixtures.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';

test('adapt', async ({ app, server, context, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Create');
  await app.pressButton(/^Your back isn’t tired/);
  await app.pressButton('Draft options');
  await app.pressButton('Adapt for another platform');
  await app.pressControl('checkbox', 'LinkedIn');
  await captureState('adapt');

  server.generator.failNextCall('timeout');
  server.generator.pauseNextCall();
  await app.pressButton('Write 2 new drafts');
  await app.findText('Retry').waitFor();
  await captureState('adapt-streaming-and-timeout');

  server.generator.resumeCall();
  await app.pressButton('Retry');
  await app.pressButton('Schedule TikTok draft');
  await app.pressButton(/^Schedule for/);
  await app.findText(/^Scheduled for/).waitFor();
  await captureState('adapt-results');

  await app.pressButton('Adapt again');
  await context.setOffline(true);
  await captureState('adapt-offline');
});
