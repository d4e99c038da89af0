import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';
import { buildLibraryItem } from '../support/builders.ts';

test('an item that is cleared and retyped offline syncs after reconnecting', async ({
  app,
  page,
  context,
}) => {
  const item = buildLibraryItem({ text: 'Before take-off', tags: ['travel'] });
  const otherDevice = await app.launch({ library: [item] });
  await context.setOffline(true);
  await app.openTab('Library');
  await app.pressButton(/Before take-off/);
  await app.pressButton('Edit');

  await app.findControl('textbox', 'Text').clear();
  await page.keyboard.type('Edited in airplane mode');
  await app.pressButton('Done');
  await context.setOffline(false);

  await expect
    .poll(() => otherDevice.listRecords('library'))
    .toMatchObject([{ id: item.id, text: 'Edited in airplane mode', tags: ['travel'] }]);
});
