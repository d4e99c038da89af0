import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';
import { buildDraft } from '../support/builders.ts';

const BODY = 'Written on a plane ✈️\n\nSecond paragraph, café included.';

test('a draft edited offline survives a restart and syncs on reconnect', async ({
  app,
  context,
}) => {
  const draft = buildDraft({ body: '' });
  const otherDevice = await app.launch({ drafts: [draft] });
  await app.openTab('Create');
  await app.pressButton(/Your back/);

  await context.setOffline(true);
  await app.findControl('textbox', 'Caption').pressSequentially(BODY);
  await app.start();
  await app.openTab('Create');
  await app.pressButton(/Your back/);

  await expect(app.findControl('textbox', 'Caption')).toHaveValue(BODY);
  await expect(app.findText('Saved on this phone only')).toBeVisible();
  expect(await otherDevice.listRecords('drafts')).toMatchObject([{ body: '' }]);

  await context.setOffline(false);

  await expect.poll(() => otherDevice.listRecords('drafts')).toMatchObject([{ body: BODY }]);
  await expect(app.findText('Saved')).toBeVisible();
});
