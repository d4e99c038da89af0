import { test } from '../support/browser/screenshotFixtures.ts';
import { buildTrend } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

const trends = [
  buildTrend({ title: 'Five-minute desk resets', momentum: 94 }),
  buildTrend({ title: 'Myth or fact?', platform: 'instagram', format: 'reel', momentum: 84 }),
  buildTrend({ title: 'Day-in-my-life in 7 cuts', momentum: 82 }),
];

async function openFillWeek(app, account) {
  await app.launch(account);
  await app.openTab('Planner');
  await app.pressButton('Fill my week');
}

test('fill week', async ({ app, captureState }) => {
  await openFillWeek(app, { ...LIVED_IN_ACCOUNT, profile: { weeklyTarget: 5, remindersOn: true } });
  await captureState('fill-week');

  await app.pressButton(/^Friday 15/);
  await captureState('fill-week-change-time');

  await app.pressButton(/^Use /);
  await app.pressControl('checkbox', /30 Days, No Gym/);
  await captureState('fill-week-excluded-draft');

  await app.pressButton('Schedule 2 posts');
  await captureState('fill-week-scheduled');
});

test('fill week suggestions', async ({ app, context, captureState }) => {
  const { drafts, ideas } = LIVED_IN_ACCOUNT;
  await openFillWeek(app, { drafts: drafts.slice(0, 1), ideas, trends });
  await captureState('fill-week-too-few-drafts');

  await app.pressControl('checkbox', /Your back/);
  await captureState('fill-week-nothing-included');

  await app.pressControl('checkbox', /Your back/);
  await app.pressButton('Schedule 1 post');
  await app.findControl('button', 'Undo').waitFor({ state: 'hidden' });
  await app.pressButton('Fill my week');
  await context.setOffline(true);
  await captureState('fill-week-no-drafts-offline');
});

test('fill week long text', async ({ app, server, captureState }) => {
  await openFillWeek(app, LONG_TEXT_ACCOUNT);
  await captureState('fill-week-long-text');

  server.advanceTime({ days: 5, hours: 12 });
  await app.start();
  await app.openTab('Planner');
  await app.pressButton('Fill my week');
  await captureState('fill-week-no-time-left');
});
