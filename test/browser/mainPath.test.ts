import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { test } from '../support/browser/fixtures.ts';

const IMPORTED_TREND = {
  platform: 'tiktok',
  format: 'short',
  title: 'Day-in-my-life in 7 cuts',
  tags: ['routine', 'vlog'],
  momentum: 82,
  observedAt: '2025-05-02T09:00:00Z',
  expiresAt: '2037-05-16T00:00:00Z',
};

async function importTrend(server, file) {
  await writeFile(file, JSON.stringify(IMPORTED_TREND));
  await promisify(execFile)('npm', ['run', 'trends:import', '--', file], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

async function completeOnboarding(app, platformNames) {
  await app.start();
  await app.signIn();
  await app.enterText('Your niche', 'home fitness');
  await app.pressButton('Continue');
  for (const name of platformNames) await app.pressControl('checkbox', name);
  await app.pressButton('Continue');
  await app.pressButton('Agree and start');
}

function selectDrafts(server, columns) {
  return server.database.selectFrom('drafts').select(columns).orderBy('platform').execute();
}

test('an imported trend becomes an audited, scheduled post in at most 8 taps', async ({
  app,
  server,
}, testInfo) => {
  await importTrend(server, testInfo.outputPath('trend.json'));
  await completeOnboarding(app, ['TikTok']);
  app.tapCount = 0;

  await app.pressButton(/^Day-in-my-life in 7 cuts/);
  await app.pressButton('Build post');
  await app.pressButton('Generate');
  await app.pressButton('Save as draft');
  await app.pressButton('Audit');
  await app
    .findControl('button', /^Apply/)
    .first()
    .click();
  await app.pressButton('Schedule');
  await app.pressButton(/^Schedule for/);
  expect(app.tapCount).toBeLessThanOrEqual(8);

  await app.start();
  await app.openTab('Planner');

  await expect(app.findText('Your back isn’t tired. It’s bored.')).toBeVisible();
  await expect
    .poll(() => selectDrafts(server, ['status', 'lastScore', 'cta']))
    .toEqual([{ status: 'scheduled', lastScore: 65, cta: 'Which stretch will you try first?' }]);
});

test('one idea becomes scheduled posts on three platforms in at most 15 taps', async ({
  app,
  server,
}) => {
  const platformNames = ['Instagram', 'TikTok', 'LinkedIn'];
  await completeOnboarding(app, platformNames);
  await app.openTab('Create');
  await app.pressButton('Pipeline');
  await app.enterText('New idea', 'A workout that fits in a hallway');
  app.tapCount = 0;

  await app.pressButton('Add idea');
  await app.pressButton('Structure');
  await app.pressButton('Make draft');
  await app.pressButton('Draft options');
  await app.pressButton('Adapt for another platform');
  await app.pressButton('Write 2 new drafts');
  for (const name of platformNames) {
    await app.pressButton(`Schedule ${name} draft`);
    await app.pressButton(/^Schedule for/);
  }

  expect(app.tapCount).toBeLessThanOrEqual(15);
  await expect
    .poll(() => selectDrafts(server, ['platform', 'status']))
    .toEqual(
      ['instagram', 'linkedin', 'tiktok'].map((platform) => ({ platform, status: 'scheduled' })),
    );
});
