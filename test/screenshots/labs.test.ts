import { test } from '../support/browser/screenshotFixtures.ts';
import { stubGeneration } from '../support/browser/stubGeneration.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import {
  ARABIC_TEXT,
  EMOJI_TEXT,
  JAPANESE_TEXT,
  LONG_TEXT_ACCOUNT,
} from './accounts/longTextAccount.ts';

async function openLab(app, name, account = LIVED_IN_ACCOUNT) {
  await app.launch(account);
  await app.openTab('Create');
  await app.pressButton(name);
}

test('instagram lab', async ({ app, server, captureState }) => {
  await openLab(app, 'Instagram Lab');
  await app.enterText('Topic', '5-minute desk stretches');
  await captureState('instagram-lab-inputs');

  server.generator.pauseNextCall();
  await app.pressButton('Generate');
  await app.findText('Writing').waitFor();
  await captureState('instagram-lab-streaming');

  server.generator.resumeCall();
  await app.findControl('button', 'Report').scrollIntoViewIfNeeded();
  await captureState('instagram-lab-reel');

  await app.pressControl('checkbox', '#chairyoga');
  await app.findControl('button', 'Copy caption').scrollIntoViewIfNeeded();
  await app.findControl('button', 'Copy hashtags').scrollIntoViewIfNeeded();
  await captureState('instagram-lab-too-many-hashtags');

  await app.pressButton('Change topic and options');
  await app.pressControl('radio', 'Carousel');
  await app.pressButton('Generate');
  await app.findControl('button', 'Report').scrollIntoViewIfNeeded();
  await captureState('instagram-lab-carousel');
});

test('youtube lab', async ({ app, server, captureState }) => {
  await openLab(app, 'YouTube Lab');
  await captureState('youtube-lab-first-use');

  await app.enterText('Topic', '30 days of push-ups');
  server.generator.pauseNextCall();
  await app.pressButton('Generate');
  await app.findText('Writing').waitFor();
  await captureState('youtube-lab-streaming');

  server.generator.resumeCall();
  await app.findControl('button', 'Report').waitFor();
  await captureState('youtube-lab-results');

  await app.pressControl('checkbox', /^Star I Did 100/);
  await app.pressControl('checkbox', /^Star “I almost quit”/);
  await captureState('youtube-lab-starred');

  await app.pressButton(/^What 3,000 Push-Ups/);
  await captureState('youtube-lab-title-menu');
});

test('youtube lab long text', async ({ app, page, captureState }) => {
  await openLab(app, 'YouTube Lab', LONG_TEXT_ACCOUNT);
  const titles = ['W'.repeat(70), JAPANESE_TEXT, ARABIC_TEXT, 'Stretch 🧘🏽‍♀️ breathe', 'Why?'];
  const thumbnails = [
    { subject: EMOJI_TEXT, overlayText: 'Muskelkatervermeidung, wow 😮', emotion: 'joy' },
    { subject: JAPANESE_TEXT, overlayText: '毎日五分で変わる', emotion: 'determination' },
    { subject: ARABIC_TEXT, overlayText: 'خمس دقائق فقط يوميا', emotion: 'worry' },
    { subject: 'You, eyes closed', overlayText: 'Détends-toi à côté', emotion: 'calm' },
  ];

  for (const concept of thumbnails) {
    const otherConcepts = thumbnails.filter((other) => other !== concept);
    await stubGeneration(page, { titles, thumbnails: [concept, ...otherConcepts] });
    await app.enterText('Topic', concept.subject);
    await app.pressButton('Generate');
    await app.findControl('button', 'Report').waitFor();
    await captureState(`youtube-lab-${concept.emotion}`);
    await app.pressButton('Change topic and options');
  }
});
