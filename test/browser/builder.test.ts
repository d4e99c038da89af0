import { expect } from '@playwright/test';

import { SAMPLE_POST } from '../../dev/server/sampleOutputs.ts';
import { test } from '../support/browser/fixtures.ts';

test('typing at the start of a generated caption does not move the cursor', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Create');
  await app.pressButton('Post Builder');
  await app.enterText('Topic', '5-minute desk stretches');
  await app.pressButton('Generate');
  await app.pressButton('Edit caption');

  await app
    .findControl('textbox', 'Your caption')
    .evaluate((input) => input.setSelectionRange(0, 0));
  await page.keyboard.type('Honestly? ');

  await expect(app.findControl('textbox', 'Your caption')).toHaveValue(
    `Honestly? ${SAMPLE_POST.caption}`,
  );
});
